from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from crewday.core.models import Model, PrimaryKey, Timestamp


class DayPlanItem(Model):
    __tablename__ = "day_plan_items"
    __table_args__ = (
        UniqueConstraint("member_id", "task_id", "plan_date"),
        Index(None, "member_id", "plan_date"),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[UUID] = mapped_column(ForeignKey("members.id", ondelete="CASCADE"))
    task_id: Mapped[UUID] = mapped_column(ForeignKey("tasks.id", ondelete="CASCADE"))
    plan_date: Mapped[date]
    planned_min: Mapped[int]
    carried_from: Mapped[date | None]
    # A removed item keeps its row, which stops the task's earlier items from carrying over again.
    is_removed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[Timestamp]
