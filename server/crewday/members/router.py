from crewday.auth.dependencies import MemberCaller
from crewday.core.routing import Session, create_router
from crewday.members import service
from crewday.members.schemas import MemberRead, ProfileUpdate

router = create_router("members")


@router.get("/me")
async def get_profile(session: Session, caller: MemberCaller) -> MemberRead:
    return await service.read_profile(session, caller)


@router.patch("/me")
async def update_profile(session: Session, caller: MemberCaller, body: ProfileUpdate) -> MemberRead:
    return await service.update_profile(session, caller, body)
