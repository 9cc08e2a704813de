from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.courses.models import Course, Lesson


async def get_course(
    session: AsyncSession, caller: Caller, course_id: UUID, *, for_update: bool = False
) -> Course:
    return await get_workspace_record(session, Course, caller.workspace_id, course_id, for_update=for_update)


async def get_lesson(
    session: AsyncSession, caller: Caller, lesson_id: UUID, *, for_update: bool = False
) -> Lesson:
    return await get_workspace_record(session, Lesson, caller.workspace_id, lesson_id, for_update=for_update)
