from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.schemas import Schema
from crewday.realtime.events import emit_to_workspace


def emit_directory_changed(session: AsyncSession, workspace_id: UUID) -> None:
    """Tell the workspace's phones to refetch GET /directory."""
    emit_to_workspace(session, workspace_id, "directory:changed", Schema())
