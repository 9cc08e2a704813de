from typing import Any
from uuid import UUID

from sqlalchemy import Select, exists, func, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.models import Board
from crewday.core.clock import get_now
from crewday.core.errors import FieldCode, InvalidInputError, build_conflict_error
from crewday.core.models import Model
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.records import build_not_found_error, insert_once
from crewday.core.text_search import collate_for_locale, fold_text
from crewday.departments.access import get_department
from crewday.departments.errors import DepartmentInUseError
from crewday.departments.models import Department
from crewday.departments.schemas import DepartmentCreate, DepartmentRead, DepartmentUpdate
from crewday.directory.events import emit_directory_changed
from crewday.drives.service import delete_empty_drive
from crewday.invitations.models import Invitation
from crewday.members.models import Member
from crewday.workspaces.access import lock_workspace


def select_departments(caller: Caller) -> Select[*tuple[Any, ...]]:
    member_count = select(func.count()).where(Member.department_id == Department.id, Member.active)
    board_count = select(func.count()).where(Board.department_id == Department.id)
    return select(
        Department.__table__, member_count.label("member_count"), board_count.label("board_count")
    ).where(Department.workspace_id == caller.workspace_id)


async def list_departments(session: AsyncSession, caller: Caller, page: PageRequest) -> Page[DepartmentRead]:
    sort_keys = [collate_for_locale(Department.name, caller.locale), Department.id]
    return await fetch_page(
        session, select_departments(caller), DepartmentRead, page=page, sort_keys=sort_keys
    )


async def read_department(session: AsyncSession, caller: Caller, department_id: UUID) -> DepartmentRead:
    row = (await session.execute(select_departments(caller).where(Department.id == department_id))).first()
    if row is None:
        raise build_not_found_error(Department, department_id)
    return DepartmentRead.model_validate(row)


async def validate_unique_name(session: AsyncSession, caller: Caller, department_id: UUID, name: str) -> None:
    is_taken = exists().where(
        Department.workspace_id == caller.workspace_id,
        Department.id != department_id,
        fold_text(Department.name) == fold_text(name),
    )
    if await session.scalar(select(is_taken)):
        raise InvalidInputError(f"Another department is named {name!r}", fields={"name": FieldCode.DUPLICATE})


async def create_department(session: AsyncSession, caller: Caller, body: DepartmentCreate) -> DepartmentRead:
    await lock_workspace(session, caller.workspace_id)
    await validate_unique_name(session, caller, body.id, body.name)
    if await insert_once(session, Department, dict(body, workspace_id=caller.workspace_id)):
        emit_directory_changed(session, caller.workspace_id)
    return await read_department(session, caller, body.id)


async def update_department(
    session: AsyncSession, caller: Caller, department_id: UUID, body: DepartmentUpdate
) -> DepartmentRead:
    await lock_workspace(session, caller.workspace_id)
    department = await get_department(session, caller, department_id)
    if body.updated_at != department.updated_at:
        raise build_conflict_error(await read_department(session, caller, department_id))
    if body.name:
        await validate_unique_name(session, caller, department_id, body.name)
        department.name = body.name
        department.updated_at = get_now()
        emit_directory_changed(session, caller.workspace_id)
    return await read_department(session, caller, department_id)


async def list_referring_tables(session: AsyncSession, department_id: UUID) -> list[str]:
    """Check every foreign key to `departments`, so that a new one neither fails nor cascades a deletion."""
    columns = [
        foreign_key.parent
        for table in Model.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is Department.__table__
    ]
    result = await session.execute(select(*(exists().where(column == department_id) for column in columns)))
    return [column.table.name for column, has_rows in zip(columns, result.one(), strict=True) if has_rows]


async def delete_department(session: AsyncSession, caller: Caller, department_id: UUID) -> None:
    await lock_workspace(session, caller.workspace_id)
    department = await get_department(session, caller, department_id)
    # FOR UPDATE waits for transactions that are adding a reference, and blocks new ones.
    await session.refresh(department, with_for_update=True)
    await session.execute(
        update(Invitation).filter_by(department_id=department_id).values(department_id=None)
    )
    await session.execute(
        update(Member).filter_by(department_id=department_id, active=False).values(department_id=None)
    )
    await delete_empty_drive(session, caller.workspace_id, department_id)
    if table_names := await list_referring_tables(session, department_id):
        raise DepartmentInUseError(f"Department {department_id} is referenced by {', '.join(table_names)}")
    await session.delete(department)
    emit_directory_changed(session, caller.workspace_id)
