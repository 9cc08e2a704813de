from statistics import mode
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.events import emit_board_changed
from crewday.boards.models import Board
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.departments.access import get_department
from crewday.directory.events import emit_directory_changed
from crewday.members.access import get_active_member, get_member
from crewday.members.errors import AccountDeletedError
from crewday.members.lifecycle import deactivate_member, revoke_sent_invitations, validate_not_last_admin
from crewday.members.models import Role
from crewday.members.notification_kinds import TASKS_REASSIGNED
from crewday.members.queries import match_open_tasks, read_member
from crewday.members.schemas import MemberDetail, MemberUpdate, TaskReassignment
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members
from crewday.tasks.models import Task
from crewday.workspaces.access import lock_workspace


async def update_member(
    session: AsyncSession, caller: Caller, member_id: UUID, body: MemberUpdate
) -> MemberDetail:
    # Without this lock, two Admins could demote each other at once and leave the workspace with none.
    await lock_workspace(session, caller.workspace_id)
    member = await get_member(session, caller, member_id, for_update=True)
    if body.updated_at != member.updated_at:
        raise build_conflict_error(await read_member(session, caller, member_id))
    if member.account_id is None:
        raise AccountDeletedError(f"The account of member {member_id} was deleted")
    if body.department_id:
        await get_department(session, caller, body.department_id, field="departmentId")

    if body.role in (Role.MEMBER, Role.MANAGER):
        await validate_not_last_admin(session, member)
        await revoke_sent_invitations(session, member)
    if body.active is False:
        await validate_not_last_admin(session, member)
        await deactivate_member(session, member)
    assign_attributes(member, body.get_changes() | {"updated_at": get_now()})
    emit_directory_changed(session, caller.workspace_id)
    return await read_member(session, caller, member_id)


async def reassign_open_tasks(
    session: AsyncSession, caller: Caller, member_id: UUID, body: TaskReassignment
) -> MemberDetail:
    member = await get_member(session, caller, member_id)
    if body.performer_id:
        await get_active_member(session, caller, body.performer_id, field="performerId")
    result = await session.scalars(
        update(Task)
        .where(match_open_tasks(member_id))
        .values(performer_id=body.performer_id, updated_at=get_now())
        .returning(Task.board_id)
    )
    board_ids = result.all()
    for board in await session.scalars(select(Board).where(Board.id.in_(set(board_ids)))):
        emit_board_changed(session, board)
    if board_ids:
        # The board that has most of the tasks.
        target = NotificationTarget(screen="Board", params={"boardId": mode(board_ids)})
        values = {"actor": caller.name, "member": member.name, "count": str(len(board_ids))}
        await notify_members(
            session,
            TASKS_REASSIGNED,
            [body.performer_id],
            target=target,
            values=values,
            actor_id=caller.member_id,
        )
    return await read_member(session, caller, member_id)
