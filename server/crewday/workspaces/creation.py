from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.boards.columns import build_default_columns
from crewday.boards.models import Board
from crewday.core.schemas import Locale
from crewday.departments.models import Department
from crewday.members.models import Member, Role
from crewday.workspaces.models import Workspace
from crewday.workspaces.schemas import WorkspaceCreate

FIRST_DEPARTMENT_NAMES = {Locale.EN: "General", Locale.UK: "Загальний", Locale.PL: "Ogólny"}
FIRST_BOARD_NAMES = {Locale.EN: "Team tasks", Locale.UK: "Завдання команди", Locale.PL: "Zadania zespołu"}


async def create_workspace(session: AsyncSession, body: WorkspaceCreate, account_id: UUID) -> Workspace:
    """Create a workspace with one department, one board, and the account as its Admin."""
    workspace = Workspace(name=body.workspace_name, default_locale=body.locale, time_zone=body.time_zone)
    session.add(workspace)
    await session.flush()
    department = Department(workspace_id=workspace.id, name=FIRST_DEPARTMENT_NAMES[body.locale])
    session.add(department)
    await session.flush()
    board = Board(
        workspace_id=workspace.id,
        department_id=department.id,
        name=FIRST_BOARD_NAMES[body.locale],
        columns=build_default_columns(body.locale),
    )
    admin = Member(
        workspace_id=workspace.id,
        account_id=account_id,
        department_id=department.id,
        name=body.admin_name,
        email=body.email,
        role=Role.ADMIN,
        locale=body.locale,
        time_zone=body.time_zone,
    )
    session.add_all([board, admin])
    return workspace
