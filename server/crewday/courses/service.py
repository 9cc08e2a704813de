"""Authoring of courses and lessons. The routes restrict it to Admins."""

from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.courses.access import get_course, get_lesson
from crewday.courses.models import Course, Lesson
from crewday.courses.ordering import get_next_order, reorder_records
from crewday.courses.queries import read_course, read_lesson
from crewday.courses.schemas import (
    CourseCreate,
    CourseRead,
    CourseUpdate,
    LessonCreate,
    LessonRead,
    LessonUpdate,
)


async def create_course(session: AsyncSession, caller: Caller, body: CourseCreate) -> CourseRead:
    order = await get_next_order(session, Course, Course.workspace_id == caller.workspace_id)
    values = body.model_dump(by_alias=False) | {"workspace_id": caller.workspace_id, "order": order}
    await insert_once(session, Course, values)
    return await read_course(session, caller, body.id)


async def update_course(
    session: AsyncSession, caller: Caller, course_id: UUID, body: CourseUpdate
) -> CourseRead:
    course = await get_course(session, caller, course_id, for_update=True)
    if body.updated_at != course.updated_at:
        raise build_conflict_error(await read_course(session, caller, course_id))
    assign_attributes(course, body.get_changes() | {"updated_at": get_now()})
    return await read_course(session, caller, course_id)


async def delete_course(session: AsyncSession, caller: Caller, course_id: UUID) -> None:
    await session.delete(await get_course(session, caller, course_id, for_update=True))


async def reorder_courses(session: AsyncSession, caller: Caller, course_ids: list[UUID]) -> None:
    await reorder_records(session, Course, Course.workspace_id == caller.workspace_id, course_ids)


async def create_lesson(
    session: AsyncSession, caller: Caller, course_id: UUID, body: LessonCreate
) -> LessonRead:
    await get_course(session, caller, course_id, for_update=True)
    values = body.model_dump(by_alias=False) | {
        "workspace_id": caller.workspace_id,
        "course_id": course_id,
        "order": await get_next_order(session, Lesson, Lesson.course_id == course_id),
    }
    await insert_once(session, Lesson, values)
    return await read_lesson(session, caller, body.id)


async def update_lesson(
    session: AsyncSession, caller: Caller, lesson_id: UUID, body: LessonUpdate
) -> LessonRead:
    lesson = await get_lesson(session, caller, lesson_id, for_update=True)
    if body.updated_at != lesson.updated_at:
        raise build_conflict_error(await read_lesson(session, caller, lesson_id))
    assign_attributes(lesson, body.get_changes() | {"updated_at": get_now()})
    return await read_lesson(session, caller, lesson_id)


async def delete_lesson(session: AsyncSession, caller: Caller, lesson_id: UUID) -> None:
    await session.delete(await get_lesson(session, caller, lesson_id, for_update=True))


async def reorder_lessons(
    session: AsyncSession, caller: Caller, course_id: UUID, lesson_ids: list[UUID]
) -> None:
    await get_course(session, caller, course_id, for_update=True)
    await reorder_records(session, Lesson, Lesson.course_id == course_id, lesson_ids)
