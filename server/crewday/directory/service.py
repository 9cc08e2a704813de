from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, SQLColumnExpression, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.models import Board
from crewday.calendar.agenda import select_away_until
from crewday.clients.models import Client
from crewday.core.clock import get_today
from crewday.core.responses import dump_rows
from crewday.core.text_search import collate_for_locale
from crewday.departments.models import Department
from crewday.members.models import Member
from crewday.profile_photos.service import PHOTO_KEY
from crewday.projects.models import Project


async def read_directory(session: AsyncSession, caller: Caller) -> dict[str, list[dict[str, Any]]]:
    async def list_rows(
        model: type[Member | Department | Board | Client | Project],
        *columns: SQLColumnExpression[Any],
        conditions: Sequence[ColumnElement[bool]] = (),
    ) -> list[dict[str, Any]]:
        statement = (
            select(model.id, model.name, *columns)
            .where(model.workspace_id == caller.workspace_id, *conditions)
            .order_by(collate_for_locale(model.name, caller.locale), model.id)
        )
        return dump_rows(await session.execute(statement))

    return {
        "members": await list_rows(
            Member,
            Member.position,
            Member.department_id,
            Member.role,
            Member.active,
            select_away_until(get_today(caller.time_zone)).label("away_until"),
            PHOTO_KEY,
        ),
        "departments": await list_rows(Department),
        "boards": await list_rows(
            Board,
            Board.department_id,
            Board.columns,
            Board.archived_at,
            Board.updated_at,
            conditions=[Board.deleted_at.is_(None)],
        ),
        "clients": await list_rows(Client, Client.archived_at.is_not(None).label("is_archived")),
        "projects": await list_rows(Project, Project.client_id, Project.status),
    }
