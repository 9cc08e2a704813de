from datetime import timedelta
from typing import Any

from sqlalchemy import ColumnElement, Select, SQLColumnExpression, and_, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.members.models import Member
from crewday.trees.access import match_owned_nodes, validate_ownership
from crewday.trees.hierarchy import match_subtree, validate_subtree_ownership
from crewday.trees.models import TreeNode

RETENTION_PERIOD = timedelta(days=30)


def match_expired_nodes(model: type[TreeNode]) -> ColumnElement[bool]:
    return model.deleted_at <= get_now() - RETENTION_PERIOD


def match_restorable_nodes(model: type[TreeNode]) -> ColumnElement[bool]:
    """Match the nodes that were deleted themselves, not with an ancestor, and have not expired."""
    return and_(model.trash_root_id == model.id, ~match_expired_nodes(model))


def select_trash_entries(
    model: type[TreeNode], name_column: SQLColumnExpression[str], caller: Caller
) -> Select[*tuple[Any, ...]]:
    """Select the columns of `TrashEntry` for the nodes that `caller` may restore."""
    return (
        select(
            model.id,
            name_column.label("name"),
            model.deleted_at,
            Member.name.label("deleter_name"),
            (model.deleted_at + RETENTION_PERIOD).label("expires_at"),
        )
        .join(Member, Member.id == model.deleter_id)
        .where(model.workspace_id == caller.workspace_id)
        .where(match_restorable_nodes(model), match_owned_nodes(model, caller))
    )


async def trash_node(session: AsyncSession, caller: Caller, node: TreeNode) -> None:
    """Move `node` and its descendants to the trash. Requires `lock_tree`."""
    model = type(node)
    validate_ownership(caller, node)
    await validate_subtree_ownership(session, caller, node)
    await session.execute(
        update(model)
        .where(match_subtree(node), model.deleted_at.is_(None))
        .values(deleted_at=get_now(), deleter_id=caller.member_id, trash_root_id=node.id)
    )


async def detach_trashed_descendants(session: AsyncSession, node: TreeNode) -> None:
    """Move the trash entries below `node` to the top level, so that they stay behind when it moves."""
    model = type(node)
    await session.execute(
        update(model).where(match_subtree(node), model.trash_root_id == model.id).values(parent_id=None)
    )


async def restore_node(session: AsyncSession, caller: Caller, node: TreeNode) -> None:
    """Restore `node` and what was deleted with it. Requires `lock_tree`.

    A node whose parent is still in the trash goes to the top level.
    """
    model = type(node)
    validate_ownership(caller, node)
    if await session.scalar(select(model.deleted_at).where(model.id == node.parent_id)):
        node.parent_id = None
    await session.execute(
        update(model)
        .where(model.trash_root_id == node.id)
        .values(deleted_at=None, deleter_id=None, trash_root_id=None)
    )
