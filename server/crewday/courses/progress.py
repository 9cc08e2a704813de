from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.text_search import collate_for_locale
from crewday.courses.access import get_course, get_lesson
from crewday.courses.models import CourseBookmark, Lesson, LessonProgress
from crewday.courses.queries import read_course
from crewday.courses.schemas import CourseRead, MemberCourseProgress
from crewday.members.access import match_managed_members
from crewday.members.models import Member


async def bookmark_lesson(session: AsyncSession, caller: Caller, lesson_id: UUID) -> CourseRead:
    lesson = await get_lesson(session, caller, lesson_id, for_update=True)
    bookmark = {"lesson_id": lesson_id, "opened_at": get_now()}
    await session.execute(
        insert(CourseBookmark)
        .values(member_id=caller.member_id, course_id=lesson.course_id, **bookmark)
        .on_conflict_do_update(index_elements=["member_id", "course_id"], set_=bookmark)
    )
    return await read_course(session, caller, lesson.course_id)


async def complete_lesson(session: AsyncSession, caller: Caller, lesson_id: UUID) -> CourseRead:
    lesson = await get_lesson(session, caller, lesson_id, for_update=True)
    await session.execute(
        insert(LessonProgress)
        .values(member_id=caller.member_id, lesson_id=lesson_id)
        .on_conflict_do_nothing()
    )
    return await read_course(session, caller, lesson.course_id)


async def undo_lesson_completion(session: AsyncSession, caller: Caller, lesson_id: UUID) -> CourseRead:
    lesson = await get_lesson(session, caller, lesson_id)
    await session.execute(delete(LessonProgress).filter_by(member_id=caller.member_id, lesson_id=lesson_id))
    return await read_course(session, caller, lesson.course_id)


async def list_team_progress(
    session: AsyncSession, caller: Caller, course_id: UUID, page: PageRequest
) -> Page[MemberCourseProgress]:
    """List the active members that `caller` manages, including those who have not started."""
    await get_course(session, caller, course_id)
    completions = (
        select(
            LessonProgress.member_id,
            func.count().label("lesson_count"),
            func.max(LessonProgress.completed_at).label("last_completed_at"),
        )
        .join(Lesson)
        .where(Lesson.course_id == course_id)
        .group_by(LessonProgress.member_id)
        .subquery()
    )
    statement = (
        select(
            Member.id.label("member_id"),
            Member.name,
            func.coalesce(completions.c.lesson_count, 0).label("completed_lesson_count"),
            completions.c.last_completed_at,
        )
        .outerjoin_from(Member, completions, completions.c.member_id == Member.id)
        .where(Member.workspace_id == caller.workspace_id, Member.active, match_managed_members(caller))
    )
    sort_keys = [collate_for_locale(Member.name, caller.locale), Member.id]
    return await fetch_page(session, statement, MemberCourseProgress, page=page, sort_keys=sort_keys)
