from fastapi import Request, Response

from crewday.auth.dependencies import MemberCaller
from crewday.core.responses import build_cacheable_response
from crewday.core.routing import Session, create_router
from crewday.directory import service
from crewday.directory.schemas import DirectoryRead

router = create_router("directory")


@router.get("/directory", response_model=DirectoryRead)
async def get_directory(request: Request, session: Session, caller: MemberCaller) -> Response:
    return build_cacheable_response(request, await service.read_directory(session, caller))
