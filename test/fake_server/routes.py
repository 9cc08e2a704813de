from dataclasses import asdict, replace
from datetime import date, datetime
from typing import Annotated, Any
from uuid import NAMESPACE_URL, UUID, uuid4, uuid5

from fastapi import APIRouter, Depends, Header, Query, Request

from crewday.auth.errors import InvalidCredentialsError
from crewday.auth.schemas import LoginRequest, LoginResponse, MembershipRead, RefreshRequest, TokenPair
from crewday.core.clock import get_now
from crewday.core.errors import NotFoundError, UnauthorizedError
from crewday.day_plan.rules import PlanItem, build_carried_items
from crewday.day_plan.schemas import DayPlanItemRead, DayPlanItemUpdate
from crewday.time_entries.minutes import calculate_minutes
from crewday.time_entries.schemas import TimeEntryCreate, TimeEntryRead, TimeEntryStop
from fake_server.instance import Instance

router = APIRouter()


async def get_instance(request: Request) -> Instance:
    return request.state.instance


CurrentInstance = Annotated[Instance, Depends(get_instance)]


async def get_membership(
    instance: CurrentInstance, authorization: Annotated[str, Header()]
) -> MembershipRead | None:
    generation, workspace_id = authorization.removeprefix("Bearer ").split(":")
    if generation not in ("control", str(instance.token_generation)):
        raise UnauthorizedError("The access token is expired")
    return next((item for item in instance.memberships if str(item.id) == workspace_id), None)


Membership = Annotated[MembershipRead | None, Depends(get_membership)]


def create_tokens(instance: Instance, workspace_id: UUID | None) -> TokenPair:
    return TokenPair(access_token=f"{instance.token_generation}:{workspace_id}", refresh_token=uuid4().hex)


def get_record(records: dict[UUID, Any], record_id: UUID) -> Any:
    if record_id not in records:
        raise NotFoundError(f"Record {record_id} does not exist")
    return records[record_id]


def read_plan_item(instance: Instance, item: PlanItem) -> DayPlanItemRead:
    return DayPlanItemRead(id=uuid4(), **asdict(item), task=get_record(instance.tasks, item.task_id))


def stop_entry(instance: Instance, entry: TimeEntryRead, stopped_at: datetime) -> TimeEntryRead:
    entry.stopped_at = min(stopped_at, entry.stopped_at or stopped_at)
    minutes = calculate_minutes(entry.started_at, entry.stopped_at)
    if task := instance.tasks.get(entry.task_id):
        task.logged_minutes += minutes - entry.minutes
    entry.minutes, entry.updated_at = minutes, get_now()
    return entry


@router.post("/auth/login")
async def sign_in(instance: CurrentInstance, body: LoginRequest) -> LoginResponse:
    if body.password != "correct password":
        raise InvalidCredentialsError("The email or password is incorrect")
    tokens = create_tokens(instance, instance.memberships[0].id if len(instance.memberships) == 1 else None)
    return LoginResponse(
        **dict(tokens), account_id=uuid5(NAMESPACE_URL, body.email), workspaces=instance.memberships
    )


@router.post("/auth/refresh")
async def refresh_tokens(instance: CurrentInstance, body: RefreshRequest) -> TokenPair:
    return create_tokens(instance, body.workspace_id)


@router.get("/auth/workspaces")
async def list_memberships(instance: CurrentInstance, _: Membership) -> dict[str, Any]:
    return {"items": instance.memberships}


@router.get("/directory")
async def get_directory(instance: CurrentInstance, _: Membership) -> dict[str, Any]:
    return instance.directory


@router.post("/day-plan/{plan_date}/carry-over")
async def carry_over_day_plan(instance: CurrentInstance, _: Membership, plan_date: date) -> dict[str, Any]:
    live_items = [item for item in instance.plan_items.values() if item.task_id in instance.tasks]
    carried_items = build_carried_items(
        [item for item in live_items if not instance.tasks[item.task_id].done_at], plan_date
    )
    instance.plan_items |= {(plan_date, item.task_id): item for item in carried_items}
    day_items = [
        item for item in live_items + carried_items if item.plan_date == plan_date and not item.is_removed
    ]
    items = [read_plan_item(instance, item) for item in day_items]
    return {"planDate": plan_date, "items": items, "timeEntries": list(instance.entries.values())}


@router.put("/day-plan/{plan_date}/tasks/{task_id}")
async def plan_task(
    instance: CurrentInstance, _: Membership, plan_date: date, task_id: UUID, body: DayPlanItemUpdate
) -> DayPlanItemRead:
    item = instance.plan_items.get((plan_date, task_id), PlanItem(task_id, plan_date, 0, None, False))
    item = instance.plan_items[plan_date, task_id] = replace(
        item, planned_min=body.planned_min, is_removed=False
    )
    return read_plan_item(instance, item)


@router.delete("/day-plan/{plan_date}/tasks/{task_id}", status_code=204)
async def remove_planned_task(
    instance: CurrentInstance, _: Membership, plan_date: date, task_id: UUID
) -> None:
    instance.plan_items[plan_date, task_id] = PlanItem(task_id, plan_date, 0, None, True)


@router.get("/time-entries")
async def list_entries(
    instance: CurrentInstance, _: Membership, task_id: Annotated[UUID | None, Query(alias="taskId")] = None
) -> dict[str, Any]:
    entries = [entry for entry in instance.entries.values() if task_id in (None, entry.task_id)]
    return {"items": entries, "nextCursor": None}


@router.post("/time-entries")
async def create_entry(
    instance: CurrentInstance, membership: Membership, body: TimeEntryCreate
) -> TimeEntryRead:
    task_title = get_record(instance.tasks | instance.deleted_tasks, body.task_id).title
    state = {
        "minutes": 0,
        "billed": False,
        "invoice_id": None,
        "corrected_by_id": None,
        "updated_at": get_now(),
        "can_edit": True,
    }
    entry = TimeEntryRead(**dict(body), **state, task_title=task_title, member_id=membership.member_id)
    instance.entries[entry.id] = entry
    return stop_entry(instance, entry, body.stopped_at) if body.stopped_at else entry


@router.post("/time-entries/{entry_id}/stop")
async def stop_timer(
    instance: CurrentInstance, _: Membership, entry_id: UUID, body: TimeEntryStop
) -> TimeEntryRead:
    return stop_entry(instance, get_record(instance.entries, entry_id), body.stopped_at)
