from crewday.auth.dependencies import MemberCaller
from crewday.calls import queries
from crewday.calls.ice import build_ice_configuration
from crewday.calls.schemas import CallRead, IceConfiguration
from crewday.core.routing import Session, create_router

router = create_router("calls")


@router.get("/calls/ongoing")
async def list_ongoing_calls(session: Session, caller: MemberCaller) -> list[CallRead]:
    """The calls in progress in the caller's chats. A chat has at most one."""
    return await queries.list_ongoing_calls(session, caller)


@router.get("/calls/ice-configuration")
async def get_ice_configuration(caller: MemberCaller) -> IceConfiguration:
    return build_ice_configuration(caller.member_id)
