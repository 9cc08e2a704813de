from sqlalchemy import ColumnElement, true

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.trees.models import TreeNode


def match_owned_nodes(model: type[TreeNode], caller: Caller) -> ColumnElement[bool]:
    """Match the nodes that `caller` may delete and restore: their own, or all for Managers and Admins."""
    return true() if caller.is_manager else model.creator_id == caller.member_id


def validate_ownership(caller: Caller, node: TreeNode) -> None:
    if not caller.is_manager and node.creator_id != caller.member_id:
        raise ForbiddenError(f"Member {caller.member_id} did not create {type(node).__name__} {node.id}")
