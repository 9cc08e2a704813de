"""Decides which project a time entry counts for, and whether it can be billed."""

from sqlalchemy import and_, select, union_all

from crewday.invoices.models import Invoice
from crewday.tasks.models import Task
from crewday.time_entries.models import TimeEntry

# A running entry has zero minutes, so this leaves it out too.
HAS_MINUTES = TimeEntry.minutes > 0
AWAITS_INVOICE = and_(HAS_MINUTES, TimeEntry.billable, ~TimeEntry.billed)

ENTRY_COLUMNS = (
    TimeEntry.task_id,
    TimeEntry.member_id,
    TimeEntry.started_at,
    TimeEntry.minutes,
    TimeEntry.billable,
)

# Unbilled time follows its task from project to project; billed time stays with its invoice's project.
PROJECT_ENTRIES = union_all(
    select(Task.project_id, *ENTRY_COLUMNS).join_from(TimeEntry, Task).where(HAS_MINUTES, ~TimeEntry.billed),
    select(Invoice.project_id, *ENTRY_COLUMNS).join_from(TimeEntry, Invoice),
).subquery("project_entries")
