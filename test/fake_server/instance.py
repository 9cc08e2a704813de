"""The in-memory data of one test. It has one account, so records are not separated by member."""

from asyncio import Lock
from dataclasses import dataclass, field
from datetime import date
from typing import Any
from uuid import UUID, uuid4

from fastapi import Response

from crewday.auth.schemas import MembershipRead
from crewday.boards.columns import build_default_columns
from crewday.comments.schemas import CommentRead
from crewday.core.clock import get_now
from crewday.core.schemas import Locale, Schema
from crewday.day_plan.rules import PlanItem
from crewday.members.models import Role
from crewday.tasks.schemas import TaskRead
from crewday.time_entries.schemas import TimeEntryRead

WORKSPACE_NAMES = ["Northlight Studio", "Wisła Architekci"]


class Script(Schema):
    pattern: str
    status: int
    body: Any
    count: int | None
    is_applied: bool


@dataclass
class Instance:
    memberships: list[MembershipRead]
    directory: dict[str, list[dict[str, Any]]]
    tasks: dict[UUID, TaskRead] = field(default_factory=dict)
    deleted_tasks: dict[UUID, TaskRead] = field(default_factory=dict)
    comments: dict[UUID, CommentRead] = field(default_factory=dict)
    entries: dict[UUID, TimeEntryRead] = field(default_factory=dict)
    plan_items: dict[tuple[date, UUID], PlanItem] = field(default_factory=dict)
    stored_responses: dict[str, Response] = field(default_factory=dict)
    # The bodies of the writes that took effect, without replays.
    applied_bodies: list[str] = field(default_factory=list)
    write_lock: Lock = field(default_factory=Lock)
    scripts: list[Script] = field(default_factory=list)
    requests: list[dict[str, Any]] = field(default_factory=list)
    token_generation: int = 0
    is_reachable: bool = True


def create_instance(role: Role, workspace_count: int) -> Instance:
    department_id, member_id = uuid4(), uuid4()
    memberships = [
        MembershipRead(
            id=uuid4(),
            name=name,
            member_id=uuid4() if index else member_id,
            member_name="Anna Shevchuk",
            department_id=department_id,
            role=role,
            locale=Locale.EN,
            time_zone="Europe/Warsaw",
        )
        for index, name in enumerate(WORKSPACE_NAMES[:workspace_count])
    ]
    member = {"position": None, "departmentId": department_id, "active": True}
    board = {"departmentId": department_id, "archivedAt": None, "updatedAt": get_now()}
    directory = {
        "members": [
            member | {"id": member_id, "name": "Anna Shevchuk", "role": role},
            member | {"id": uuid4(), "name": "Piotr Nowak", "role": Role.MANAGER},
        ],
        "departments": [{"id": department_id, "name": "Design"}],
        "boards": [board | {"id": uuid4(), "name": "Website", "columns": build_default_columns(Locale.EN)}],
        "clients": [],
        "projects": [],
    }
    return Instance(memberships, directory)
