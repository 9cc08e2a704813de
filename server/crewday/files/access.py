from uuid import UUID

from sqlalchemy import and_, or_
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import get_workspace_record
from crewday.files.holders import match_files_of_visible_records, match_held_files
from crewday.files.models import StoredFile


async def get_file(
    session: AsyncSession, caller: Caller, file_key: UUID, *, field: str | None = None
) -> StoredFile:
    """Load a file that `caller` may read or attach: one on a record they see, or their unattached upload."""
    is_own_unattached_upload = and_(StoredFile.uploader_id == caller.member_id, ~match_held_files())
    is_readable = or_(match_files_of_visible_records(caller), is_own_unattached_upload)
    return await get_workspace_record(
        session, StoredFile, caller.workspace_id, file_key, is_readable, field=field
    )
