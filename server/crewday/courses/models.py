from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp, WorkspaceId


class Course(Model):
    __tablename__ = "courses"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    is_onboarding: Mapped[bool] = mapped_column(default=False)
    order: Mapped[int]
    updated_at: Mapped[Timestamp]


class Lesson(Model):
    __tablename__ = "lessons"

    id: Mapped[PrimaryKey]
    workspace_id: Mapped[WorkspaceId]
    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"), index=True)
    title: Mapped[str]
    body: Mapped[str]
    order: Mapped[int]
    updated_at: Mapped[Timestamp]


class LessonProgress(Model):
    """Course progress is counted from these rows on every read, so it follows added and deleted lessons."""

    __tablename__ = "lesson_progress"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), primary_key=True)
    lesson_id: Mapped[UUID] = mapped_column(
        ForeignKey("lessons.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    completed_at: Mapped[Timestamp]


class CourseBookmark(Model):
    """The lesson that a member last opened in a course."""

    __tablename__ = "course_bookmarks"

    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"), primary_key=True)
    course_id: Mapped[UUID] = mapped_column(ForeignKey("courses.id", ondelete="CASCADE"), primary_key=True)
    lesson_id: Mapped[UUID | None] = mapped_column(ForeignKey("lessons.id", ondelete="SET NULL"))
    opened_at: Mapped[Timestamp]
