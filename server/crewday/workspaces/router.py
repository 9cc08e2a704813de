from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.routing import Session, create_router
from crewday.workspaces import deletion, service, time_zones
from crewday.workspaces.schemas import TimeZoneList, WorkspaceDeletion, WorkspaceRead, WorkspaceUpdate

router = create_router("workspace")


@router.get("/workspace")
async def get_workspace(session: Session, caller: MemberCaller) -> WorkspaceRead:
    return await service.read_workspace(session, caller)


@router.patch("/workspace")
async def update_workspace(session: Session, caller: AdminCaller, body: WorkspaceUpdate) -> WorkspaceRead:
    return await service.update_workspace(session, caller, body)


@router.post("/workspace/delete", status_code=204)
async def delete_workspace(session: Session, caller: AdminCaller, body: WorkspaceDeletion) -> None:
    await deletion.delete_workspace(session, caller, body)


# Not async: the first call for a locale reads several hundred zone files.
@router.get("/time-zones")
def list_time_zones(caller: MemberCaller) -> TimeZoneList:
    return TimeZoneList(items=time_zones.list_time_zones(caller.locale))
