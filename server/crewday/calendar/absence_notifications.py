"""A push can be read on a locked screen, so none of these names an absence's type or notes."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.calendar import notification_kinds as templates
from crewday.calendar.models import Absence, AbsenceStatus
from crewday.core.schemas import Locale
from crewday.members.models import Member, Role
from crewday.notifications.kinds import NotificationTemplate
from crewday.notifications.rendering import format_value
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members

ABSENCE_LIST_TARGET = NotificationTarget(screen="Absences")


async def list_reviewer_ids(session: AsyncSession, requester: Caller) -> list[UUID]:
    """Return the other Managers of the requester's department, or the Admins if there is none."""
    colleagues = select(Member.id).where(
        Member.workspace_id == requester.workspace_id, Member.active, Member.id != requester.member_id
    )
    managers = colleagues.where(Member.role == Role.MANAGER, Member.department_id == requester.department_id)
    manager_ids = list(await session.scalars(managers)) if requester.department_id else []
    return manager_ids or list(await session.scalars(colleagues.where(Member.role == Role.ADMIN)))


async def notify_about_absence(
    session: AsyncSession,
    caller: Caller,
    template: NotificationTemplate,
    absence: Absence,
    member_ids: Iterable[UUID | None],
    target: NotificationTarget | None = None,
) -> None:
    def format_dates(locale: Locale, time_zone: str) -> str:
        dates = sorted({absence.start_date, absence.end_date})
        return " – ".join(format_value(day, locale, time_zone) for day in dates)

    await notify_members(
        session,
        template,
        member_ids,
        target=target or NotificationTarget(screen="Absence", params={"eventId": absence.id}),
        values={"dates": format_dates, "member": caller.name},
        actor_id=caller.member_id,
        topic=f"absence:{absence.id}",
    )


async def notify_absence_requested(session: AsyncSession, caller: Caller, absence: Absence) -> None:
    reviewer_ids = await list_reviewer_ids(session, caller)
    await notify_about_absence(session, caller, templates.ABSENCE_REQUESTED, absence, reviewer_ids)


async def notify_absence_reviewed(session: AsyncSession, caller: Caller, absence: Absence) -> None:
    is_approved = absence.absence_status is AbsenceStatus.APPROVED
    template = templates.ABSENCE_APPROVED if is_approved else templates.ABSENCE_REJECTED
    await notify_about_absence(session, caller, template, absence, [absence.creator_id])


async def notify_absence_withdrawn(session: AsyncSession, caller: Caller, absence: Absence) -> None:
    if absence.creator_id == caller.member_id:
        template = templates.ABSENCE_WITHDRAWN
        member_ids = [absence.reviewer_id, *await list_reviewer_ids(session, caller)]
    else:
        template = templates.ABSENCE_REMOVED
        member_ids = [absence.creator_id]
    await notify_about_absence(session, caller, template, absence, member_ids, ABSENCE_LIST_TARGET)
