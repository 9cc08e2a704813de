from datetime import date
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now, get_today
from crewday.core.errors import build_conflict_error
from crewday.core.models import assign_attributes
from crewday.core.records import insert_once
from crewday.goals.access import validate_goal_department
from crewday.kpis.access import lock_kpi
from crewday.kpis.errors import KpiComputedError, KpiDateInFutureError
from crewday.kpis.models import Kpi, KpiSource, KpiValue
from crewday.kpis.queries import read_kpi
from crewday.kpis.schemas import KpiCreate, KpiRead, KpiUpdate, KpiValueInput


async def store_value(session: AsyncSession, kpi: Kpi, day: date, value: float) -> None:
    if kpi.source is not KpiSource.MANUAL:
        raise KpiComputedError(f"KPI {kpi.id} is computed from {kpi.source} and takes no values")
    await session.execute(
        insert(KpiValue)
        .values(kpi_id=kpi.id, date=day, value=value)
        .on_conflict_do_update(index_elements=["kpi_id", "date"], set_={"value": value})
    )


async def create_kpi(session: AsyncSession, caller: Caller, body: KpiCreate) -> KpiRead:
    await validate_goal_department(session, caller, body.department_id)
    values = body.model_dump(exclude={"current"}, by_alias=False)
    kpi = await insert_once(session, Kpi, values | {"workspace_id": caller.workspace_id})
    if kpi and body.current is not None:
        await store_value(session, kpi, get_today(caller.time_zone), body.current)
    return await read_kpi(session, caller, body.id)


async def update_kpi(session: AsyncSession, caller: Caller, kpi_id: UUID, body: KpiUpdate) -> KpiRead:
    kpi = await lock_kpi(session, caller, kpi_id)
    if body.updated_at != kpi.updated_at:
        raise build_conflict_error(await read_kpi(session, caller, kpi_id))
    changes = body.get_changes()
    if "current" in changes:
        await store_value(session, kpi, get_today(caller.time_zone), changes.pop("current"))
    assign_attributes(kpi, changes | {"updated_at": get_now()})
    return await read_kpi(session, caller, kpi_id)


async def delete_kpi(session: AsyncSession, caller: Caller, kpi_id: UUID) -> None:
    await session.delete(await lock_kpi(session, caller, kpi_id))


async def set_kpi_value(
    session: AsyncSession, caller: Caller, kpi_id: UUID, day: date, body: KpiValueInput
) -> KpiRead:
    kpi = await lock_kpi(session, caller, kpi_id)
    if day > get_today(caller.time_zone):
        raise KpiDateInFutureError(f"date {day} is after today", fields={"date": KpiDateInFutureError.code})
    if body.previous_date:
        await session.execute(delete(KpiValue).filter_by(kpi_id=kpi_id, date=body.previous_date))
    await store_value(session, kpi, day, body.value)
    return await read_kpi(session, caller, kpi_id)


async def delete_kpi_value(session: AsyncSession, caller: Caller, kpi_id: UUID, day: date) -> None:
    await lock_kpi(session, caller, kpi_id)
    await session.execute(delete(KpiValue).where(KpiValue.kpi_id == kpi_id, KpiValue.date == day))
