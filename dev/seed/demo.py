from dataclasses import dataclass, field
from datetime import date, datetime, timedelta

from crewday.boards.models import Board
from crewday.clients.models import Client
from crewday.core.clock import get_day_start, get_today
from crewday.departments.models import Department
from crewday.members.models import Member
from crewday.projects.models import Project
from crewday.tasks.models import Task
from crewday.workspaces.models import Workspace


@dataclass
class Demo:
    """The demo workspace's records. Members are keyed by their email's local part, the rest by name."""

    workspace: Workspace
    departments: dict[str, Department] = field(default_factory=dict)
    members: dict[str, Member] = field(default_factory=dict)
    clients: dict[str, Client] = field(default_factory=dict)
    projects: dict[str, Project] = field(default_factory=dict)
    boards: dict[str, Board] = field(default_factory=dict)
    tasks: dict[str, Task] = field(default_factory=dict)

    def get_date(self, day_offset: int) -> date:
        return get_today(self.workspace.time_zone) + timedelta(days=day_offset)

    def get_instant(self, day_offset: int, hour: float) -> datetime:
        return get_day_start(self.get_date(day_offset), self.workspace.time_zone) + timedelta(hours=hour)
