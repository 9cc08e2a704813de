from crewday.auth.dependencies import MemberCaller
from crewday.core.routing import Session, create_router
from crewday.profile_photos import service
from crewday.profile_photos.schemas import ProfilePhotoUpdate

router = create_router("profile-photos")


@router.put("/me/photo", status_code=204)
async def set_profile_photo(session: Session, caller: MemberCaller, body: ProfilePhotoUpdate) -> None:
    await service.set_profile_photo(session, caller, body.file_key)


@router.delete("/me/photo", status_code=204)
async def delete_profile_photo(session: Session, caller: MemberCaller) -> None:
    await service.delete_profile_photo(session, caller.workspace_id, caller.member_id)
