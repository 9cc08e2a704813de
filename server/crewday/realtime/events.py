"""Socket events. They go out after commit, and are never replayed: the app refetches on reconnect."""

from collections.abc import Iterable
from functools import partial
from uuid import UUID

from sqlalchemy import ColumnElement, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.database import run_after_commit
from crewday.core.schemas import Schema
from crewday.realtime.models import SocketConnection
from crewday.realtime.server import get_socket_server


def get_workspace_room(workspace_id: UUID) -> str:
    return f"workspace:{workspace_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_account_room(account_id: UUID) -> str:
    return f"account:{account_id}"


def emit_to_rooms(session: AsyncSession, rooms: list[str], event: str, payload: Schema) -> None:
    # Socket.IO reads an empty recipient list as a broadcast to every client.
    if rooms:
        run_after_commit(
            session, partial(get_socket_server().emit, event, payload.model_dump(mode="json"), rooms)
        )


def emit_to_workspace(session: AsyncSession, workspace_id: UUID, event: str, payload: Schema) -> None:
    emit_to_rooms(session, [get_workspace_room(workspace_id)], event, payload)


def emit_to_members(session: AsyncSession, member_ids: Iterable[UUID], event: str, payload: Schema) -> None:
    emit_to_rooms(session, [get_member_room(member_id) for member_id in member_ids], event, payload)


def emit_to_account(session: AsyncSession, account_id: UUID | None, event: str, payload: Schema) -> None:
    """Reach the account's phones whichever workspace they have open. A deleted account has none."""
    emit_to_rooms(session, [get_account_room(account_id)] if account_id else [], event, payload)


async def disconnect_sockets(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """After commit, close the sockets whose `SocketConnection` matches `condition`, in any process."""
    for sid in await session.scalars(select(SocketConnection.sid).where(condition)):
        run_after_commit(session, partial(get_socket_server().disconnect, sid))
