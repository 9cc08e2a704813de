from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.directory.events import emit_directory_changed
from crewday.files.access import get_file
from crewday.members.models import Member
from crewday.profile_photos.errors import NotAnImageError
from crewday.profile_photos.models import ProfilePhoto

# A column for selects from `Member`.
PHOTO_KEY = select(ProfilePhoto.file_key).where(ProfilePhoto.member_id == Member.id).label("photo_key")


async def set_profile_photo(session: AsyncSession, caller: Caller, file_key: UUID) -> None:
    file = await get_file(session, caller, file_key, field="fileKey")
    if not file.is_image:
        raise NotAnImageError(f"File {file_key} is not a picture", fields={"fileKey": NotAnImageError.code})
    await session.execute(
        insert(ProfilePhoto)
        .values(member_id=caller.member_id, file_key=file.id)
        .on_conflict_do_update(index_elements=[ProfilePhoto.member_id], set_={"file_key": file.id})
    )
    emit_directory_changed(session, caller.workspace_id)


async def delete_profile_photo(session: AsyncSession, workspace_id: UUID, member_id: UUID) -> None:
    await session.execute(delete(ProfilePhoto).where(ProfilePhoto.member_id == member_id))
    emit_directory_changed(session, workspace_id)
