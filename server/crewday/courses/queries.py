from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, and_, case, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error
from crewday.courses.models import Course, CourseBookmark, Lesson, LessonProgress
from crewday.courses.schemas import CourseRead, CourseSummary, LessonRead, LessonSummary
from crewday.members.models import Member

NEW_MEMBER_PERIOD = timedelta(days=90)
CHARACTERS_READ_PER_MINUTE = 1000

BookmarkedLesson = aliased(Lesson)


def match_completed_lessons(caller: Caller) -> ColumnElement[bool]:
    return Lesson.id.in_(select(LessonProgress.lesson_id).where(LessonProgress.member_id == caller.member_id))


def select_resume_lesson_id(caller: Caller) -> ColumnElement[UUID]:
    """The first incomplete lesson from the bookmark on, or else the first incomplete one before it."""
    is_before_bookmark = Lesson.order < func.coalesce(BookmarkedLesson.order, 0)
    return (
        select(Lesson.id)
        .where(Lesson.course_id == Course.id, ~match_completed_lessons(caller))
        .order_by(is_before_bookmark, Lesson.order, Lesson.id)
        .limit(1)
        .correlate(Course, BookmarkedLesson)
        .scalar_subquery()
    )


def select_courses(caller: Caller) -> Select[*tuple[Any, ...]]:
    lesson_count = select(func.count()).where(Lesson.course_id == Course.id).correlate(Course)
    completed_lesson_count = lesson_count.where(match_completed_lessons(caller))
    return (
        select(
            Course.__table__,
            lesson_count.label("lesson_count"),
            completed_lesson_count.label("completed_lesson_count"),
            select_resume_lesson_id(caller).label("resume_lesson_id"),
            CourseBookmark.opened_at.label("last_opened_at"),
            literal(caller.is_admin).label("can_edit"),
        )
        .outerjoin_from(
            Course,
            CourseBookmark,
            and_(CourseBookmark.course_id == Course.id, CourseBookmark.member_id == caller.member_id),
        )
        .outerjoin(BookmarkedLesson, BookmarkedLesson.id == CourseBookmark.lesson_id)
        .where(Course.workspace_id == caller.workspace_id)
    )


def select_lessons(caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the columns of `LessonSummary`."""
    reading_minutes = func.char_length(Lesson.body) // CHARACTERS_READ_PER_MINUTE + 1
    return (
        select(
            Lesson.id,
            Lesson.title,
            Lesson.order,
            reading_minutes.label("reading_minutes"),
            LessonProgress.completed_at,
        )
        .outerjoin_from(
            Lesson,
            LessonProgress,
            and_(LessonProgress.lesson_id == Lesson.id, LessonProgress.member_id == caller.member_id),
        )
        .where(Lesson.workspace_id == caller.workspace_id)
    )


async def list_courses(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[CourseSummary]:
    """List courses in the Admins' order, with the onboarding ones first for a new member."""
    joined_at = select(Member.created_at).where(Member.id == caller.member_id).scalar_subquery()
    is_pinned = and_(Course.is_onboarding, joined_at > get_now() - NEW_MEMBER_PERIOD)
    return await fetch_page(
        session,
        select_courses(caller),
        CourseSummary,
        page=page,
        sort_keys=[case((is_pinned, 0), else_=1), Course.order, Course.id],
    )


async def read_course(session: AsyncSession, caller: Caller, course_id: UUID) -> CourseRead:
    row = (await session.execute(select_courses(caller).where(Course.id == course_id))).first()
    if row is None:
        raise build_not_found_error(Course, course_id)
    lessons = await session.execute(
        select_lessons(caller).where(Lesson.course_id == course_id).order_by(Lesson.order, Lesson.id)
    )
    return CourseRead(
        **dict(CourseSummary.model_validate(row)),
        lessons=[LessonSummary.model_validate(lesson) for lesson in lessons],
        can_view_team_progress=caller.is_manager,
    )


async def read_lesson(session: AsyncSession, caller: Caller, lesson_id: UUID) -> LessonRead:
    statement = select_lessons(caller).add_columns(
        Lesson.course_id, Lesson.body, Lesson.updated_at, literal(caller.is_admin).label("can_edit")
    )
    row = (await session.execute(statement.where(Lesson.id == lesson_id))).first()
    if row is None:
        raise build_not_found_error(Lesson, lesson_id)
    return LessonRead.model_validate(row)
