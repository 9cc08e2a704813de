from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.text_search import collate_for_locale, match_query
from crewday.members.access import get_member
from crewday.members.models import Member
from crewday.members.schemas import MemberDetail, MemberFilter, MemberRead
from crewday.tasks.models import Task


def match_open_tasks(performer_id: UUID) -> ColumnElement[bool]:
    return and_(Task.performer_id == performer_id, Task.done_at.is_(None), Task.deleted_at.is_(None))


async def list_members(
    session: AsyncSession, caller: Caller, member_filter: MemberFilter, page: PageRequest
) -> Page[MemberRead]:
    statement = select(Member.__table__).where(
        Member.workspace_id == caller.workspace_id,
        Member.account_id.is_not(None),
        Member.active == member_filter.active,
        match_query(member_filter.query, Member.name, Member.position, Member.email),
    )
    if member_filter.department_id:
        statement = statement.where(Member.department_id == member_filter.department_id)
    sort_keys = [collate_for_locale(Member.name, caller.locale), Member.id]
    return await fetch_page(session, statement, MemberRead, page=page, sort_keys=sort_keys)


async def read_member(session: AsyncSession, caller: Caller, member_id: UUID) -> MemberDetail:
    member = await get_member(session, caller, member_id)
    open_task_count = await session.execute(select(func.count()).where(match_open_tasks(member_id)))
    return MemberDetail(
        **dict(MemberRead.model_validate(member)),
        open_task_count=open_task_count.scalar_one(),
        can_edit=member_id == caller.member_id,
        can_administer=caller.is_admin and member.account_id is not None,
    )
