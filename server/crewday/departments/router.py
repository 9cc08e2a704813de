from uuid import UUID

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.departments import service
from crewday.departments.schemas import DepartmentCreate, DepartmentRead, DepartmentUpdate

router = create_router("departments")


@router.get("/departments")
async def list_departments(
    session: Session, caller: MemberCaller, page: PageParameters
) -> Page[DepartmentRead]:
    return await service.list_departments(session, caller, page)


@router.post("/departments", status_code=201)
async def create_department(session: Session, caller: AdminCaller, body: DepartmentCreate) -> DepartmentRead:
    return await service.create_department(session, caller, body)


@router.get("/departments/{department_id}")
async def get_department(session: Session, caller: MemberCaller, department_id: UUID) -> DepartmentRead:
    return await service.read_department(session, caller, department_id)


@router.patch("/departments/{department_id}")
async def update_department(
    session: Session, caller: AdminCaller, department_id: UUID, body: DepartmentUpdate
) -> DepartmentRead:
    return await service.update_department(session, caller, department_id, body)


@router.delete("/departments/{department_id}", status_code=204)
async def delete_department(session: Session, caller: AdminCaller, department_id: UUID) -> None:
    await service.delete_department(session, caller, department_id)
