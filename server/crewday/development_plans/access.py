from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.errors import ForbiddenError
from crewday.core.records import get_workspace_record
from crewday.development_plans.models import DevelopmentItem
from crewday.members.private_records import match_visible_owner


def can_edit_plan(caller: Caller, visible_member_id: UUID) -> bool:
    """Everyone else who may read a member's plan is their Manager or an Admin."""
    return caller.is_admin or visible_member_id != caller.member_id


def require_plan_editor(caller: Caller, visible_member_id: UUID) -> None:
    if not can_edit_plan(caller, visible_member_id):
        raise ForbiddenError(f"Member {caller.member_id} may change only `done` in their own plan")


async def get_development_item(
    session: AsyncSession, caller: Caller, item_id: UUID, *, for_update: bool = False
) -> DevelopmentItem:
    """A hidden item gets 404, which does not confirm that it exists."""
    return await get_workspace_record(
        session,
        DevelopmentItem,
        caller.workspace_id,
        item_id,
        match_visible_owner(caller, DevelopmentItem.member_id),
        for_update=for_update,
    )
