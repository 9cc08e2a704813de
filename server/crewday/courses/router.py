from uuid import UUID

from crewday.auth.dependencies import AdminCaller, ManagerCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.courses import progress, queries, service
from crewday.courses.schemas import (
    CourseCreate,
    CourseRead,
    CourseSummary,
    CourseUpdate,
    LessonCreate,
    LessonRead,
    LessonUpdate,
    MemberCourseProgress,
    OrderInput,
)

router = create_router("courses")


@router.get("/courses")
async def list_courses(session: Session, caller: MemberCaller, page: PageParameters) -> Page[CourseSummary]:
    return await queries.list_courses(session, caller, page)


@router.post("/courses", status_code=201)
async def create_course(session: Session, caller: AdminCaller, body: CourseCreate) -> CourseRead:
    return await service.create_course(session, caller, body)


@router.put("/course-order", status_code=204)
async def reorder_courses(session: Session, caller: AdminCaller, body: OrderInput) -> None:
    await service.reorder_courses(session, caller, body.ids)


@router.get("/courses/{course_id}")
async def get_course(session: Session, caller: MemberCaller, course_id: UUID) -> CourseRead:
    return await queries.read_course(session, caller, course_id)


@router.patch("/courses/{course_id}")
async def update_course(
    session: Session, caller: AdminCaller, course_id: UUID, body: CourseUpdate
) -> CourseRead:
    return await service.update_course(session, caller, course_id, body)


@router.delete("/courses/{course_id}", status_code=204)
async def delete_course(session: Session, caller: AdminCaller, course_id: UUID) -> None:
    await service.delete_course(session, caller, course_id)


@router.get("/courses/{course_id}/team-progress")
async def list_course_team_progress(
    session: Session, caller: ManagerCaller, course_id: UUID, page: PageParameters
) -> Page[MemberCourseProgress]:
    return await progress.list_team_progress(session, caller, course_id, page)


@router.post("/courses/{course_id}/lessons", status_code=201)
async def create_lesson(
    session: Session, caller: AdminCaller, course_id: UUID, body: LessonCreate
) -> LessonRead:
    return await service.create_lesson(session, caller, course_id, body)


@router.put("/courses/{course_id}/lesson-order", status_code=204)
async def reorder_lessons(session: Session, caller: AdminCaller, course_id: UUID, body: OrderInput) -> None:
    await service.reorder_lessons(session, caller, course_id, body.ids)


@router.get("/lessons/{lesson_id}")
async def get_lesson(session: Session, caller: MemberCaller, lesson_id: UUID) -> LessonRead:
    return await queries.read_lesson(session, caller, lesson_id)


@router.patch("/lessons/{lesson_id}")
async def update_lesson(
    session: Session, caller: AdminCaller, lesson_id: UUID, body: LessonUpdate
) -> LessonRead:
    return await service.update_lesson(session, caller, lesson_id, body)


@router.delete("/lessons/{lesson_id}", status_code=204)
async def delete_lesson(session: Session, caller: AdminCaller, lesson_id: UUID) -> None:
    await service.delete_lesson(session, caller, lesson_id)


@router.put("/lessons/{lesson_id}/bookmark")
async def bookmark_lesson(session: Session, caller: MemberCaller, lesson_id: UUID) -> CourseRead:
    return await progress.bookmark_lesson(session, caller, lesson_id)


@router.put("/lessons/{lesson_id}/completion")
async def complete_lesson(session: Session, caller: MemberCaller, lesson_id: UUID) -> CourseRead:
    return await progress.complete_lesson(session, caller, lesson_id)


@router.delete("/lessons/{lesson_id}/completion")
async def undo_lesson_completion(session: Session, caller: MemberCaller, lesson_id: UUID) -> CourseRead:
    return await progress.undo_lesson_completion(session, caller, lesson_id)
