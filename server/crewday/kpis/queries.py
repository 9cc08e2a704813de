from collections import defaultdict
from uuid import UUID

from sqlalchemy import select, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.goals.access import can_edit_goals, match_goal_filter
from crewday.goals.schemas import GoalFilter
from crewday.kpis.access import get_kpi
from crewday.kpis.attainment import calculate_attainment
from crewday.kpis.models import Kpi, KpiSource, KpiValue
from crewday.kpis.monthly_totals import load_monthly_totals
from crewday.kpis.schemas import KpiPoint, KpiRead, KpiSummary

LIST_POINT_COUNT = 12
DETAIL_POINT_COUNT = 100


async def load_manual_histories(
    session: AsyncSession, kpi_ids: list[UUID], point_count: int
) -> dict[UUID, list[KpiPoint]]:
    latest_values = (
        select(KpiValue.date, KpiValue.value)
        .where(KpiValue.kpi_id == Kpi.id)
        .order_by(KpiValue.date.desc())
        .limit(point_count)
        .lateral()
    )
    rows = await session.execute(
        select(Kpi.id, latest_values)
        .join_from(Kpi, latest_values, true())
        .where(Kpi.id.in_(kpi_ids))
        .order_by(latest_values.c.date)
    )
    histories = defaultdict(list)
    for row in rows:
        histories[row.id].append(KpiPoint.model_validate(row))
    return histories


def build_kpi(caller: Caller, kpi: KpiSummary, current: float | None, history: list[KpiPoint]) -> KpiRead:
    attainment = None
    if current is not None:
        attainment = calculate_attainment(
            current=current, target=kpi.target, is_lower_better=kpi.is_lower_better
        )
    return KpiRead(
        **dict(kpi),
        current=current,
        attainment=attainment,
        history=history,
        can_edit=can_edit_goals(caller, kpi.department_id),
    )


async def attach_values(
    session: AsyncSession, caller: Caller, kpis: list[KpiSummary], point_count: int
) -> list[KpiRead]:
    manual_histories = await load_manual_histories(session, [kpi.id for kpi in kpis], point_count)
    department_ids = {kpi.department_id for kpi in kpis if kpi.source is not KpiSource.MANUAL}
    totals = None
    results = []
    for kpi in kpis:
        if kpi.source is KpiSource.MANUAL:
            history = manual_histories[kpi.id]
            current = history[-1].value if history else None
        else:
            totals = totals or await load_monthly_totals(session, caller.workspace_id, department_ids)
            history = totals.build_history(kpi.source, kpi.department_id)
            current = totals.calculate_value(kpi.source, kpi.department_id, totals.months[-1])
        results.append(build_kpi(caller, kpi, current, history))
    return results


async def read_kpi(session: AsyncSession, caller: Caller, kpi_id: UUID) -> KpiRead:
    summary = KpiSummary.model_validate(await get_kpi(session, caller, kpi_id))
    [kpi] = await attach_values(session, caller, [summary], DETAIL_POINT_COUNT)
    return kpi


async def list_kpis(
    session: AsyncSession, caller: Caller, goal_filter: GoalFilter, page: PageRequest
) -> Page[KpiRead]:
    statement = select(Kpi.__table__).where(
        Kpi.workspace_id == caller.workspace_id, match_goal_filter(Kpi.department_id, goal_filter)
    )
    summaries = await fetch_page(
        session, statement, KpiSummary, page=page, sort_keys=[Kpi.created_at, Kpi.id]
    )
    items = await attach_values(session, caller, summaries.items, LIST_POINT_COUNT)
    return Page(items=items, next_cursor=summaries.next_cursor)
