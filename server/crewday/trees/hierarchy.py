from uuid import UUID

from sqlalchemy import CTE, ColumnElement, exists, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import QueryableAttribute

from crewday.auth.caller import Caller
from crewday.trees.access import match_owned_nodes
from crewday.trees.errors import ForeignDescendantsError, MoveCycleError
from crewday.trees.models import TreeNode
from crewday.trees.schemas import Ancestor


async def lock_tree(session: AsyncSession, model: type[TreeNode], workspace_id: UUID) -> None:
    """Serialise the writes to one workspace's tree until commit. Call it before loading any node.

    Row locks are not enough: two moves that together form a cycle can write unrelated rows.
    """
    key = func.hashtextextended(f"{model.__tablename__}:{workspace_id}", 0)
    await session.execute(select(func.pg_advisory_xact_lock(key)))


def build_path_cte(model: type[TreeNode], node_id: UUID) -> CTE:
    """Select `node_id` and its ancestors, with each one's `distance` from it."""
    start = select(model.id, model.parent_id, literal(0).label("distance")).where(model.id == node_id)
    path = start.cte(recursive=True)
    parents = select(model.id, model.parent_id, path.c.distance + 1).where(model.id == path.c.parent_id)
    # Ends the recursion if `node_id` is part of a cycle, which only a write without `lock_tree` can cause.
    return path.union_all(parents.where(model.id != node_id))


def match_subtree(node: TreeNode) -> ColumnElement[bool]:
    """Match `node` and all its descendants, including those in the trash."""
    model = type(node)
    subtree = select(model.id).where(model.id == node.id).cte(recursive=True)
    subtree = subtree.union_all(select(model.id).where(model.parent_id == subtree.c.id))
    return model.id.in_(select(subtree.c.id))


async def list_ancestors(
    session: AsyncSession, model: type[TreeNode], name_column: QueryableAttribute[str], node_id: UUID
) -> list[Ancestor]:
    """List the ancestors of `node_id`, from the top level down to its parent."""
    path = build_path_cte(model, node_id)
    rows = await session.execute(
        select(model.id, name_column.label("name"))
        .join(path, path.c.id == model.id)
        .where(path.c.distance > 0)
        .order_by(path.c.distance.desc())
    )
    return [Ancestor.model_validate(row) for row in rows]


async def move_node(session: AsyncSession, node: TreeNode, parent_id: UUID | None) -> None:
    """Put `node` under `parent_id`, or at the top level for None. Requires `lock_tree`."""
    if parent_id is not None:
        path = build_path_cte(type(node), parent_id)
        if await session.scalar(select(exists().where(path.c.id == node.id))):
            raise MoveCycleError(
                f"parentId {parent_id} is {node.id} or one of its descendants",
                fields={"parentId": MoveCycleError.code},
            )
    node.parent_id = parent_id


async def validate_subtree_ownership(session: AsyncSession, caller: Caller, node: TreeNode) -> None:
    """Refuse to let a Member remove colleagues' nodes by removing an ancestor of their own."""
    model = type(node)
    is_foreign = ~match_owned_nodes(model, caller)
    if await session.scalar(
        select(exists().where(match_subtree(node), model.deleted_at.is_(None), is_foreign))
    ):
        raise ForeignDescendantsError(f"{model.__name__} {node.id} has descendants created by other members")
