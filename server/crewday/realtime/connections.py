"""Authenticates sockets, and closes each one when its access token expires."""

import asyncio
from typing import Any

import socketio
from sqlalchemy import delete
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError

from crewday.auth.caller import load_caller
from crewday.auth.tokens import parse_access_token
from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.errors import UnauthorizedError, UnavailableError
from crewday.realtime.events import get_account_room, get_member_room, get_workspace_room
from crewday.realtime.models import SocketConnection


def register_connection_handlers(server: socketio.AsyncServer) -> None:
    expiry_timers: dict[str, asyncio.TimerHandle] = {}

    async def accept_connection(sid: str, _environ: dict[str, Any], auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            claims = parse_access_token(str(token))
            async with begin_transaction() as session:
                caller = await load_caller(session, claims)
                session.add(
                    SocketConnection(
                        sid=sid,
                        member_id=caller.member_id,
                        auth_session_id=claims.auth_session_id,
                        expires_at=claims.expires_at,
                    )
                )
        except UnauthorizedError as error:
            raise socketio.exceptions.ConnectionRefusedError(error.code) from error
        except (OperationalError, PoolTimeoutError) as error:
            # Any other exception leaves the client without an answer, and it would never retry.
            raise socketio.exceptions.ConnectionRefusedError(UnavailableError.code) from error
        await server.save_session(sid, {"claims": claims})
        await server.enter_room(sid, get_workspace_room(caller.workspace_id))
        await server.enter_room(sid, get_member_room(caller.member_id))
        await server.enter_room(sid, get_account_room(caller.account_id))
        expiry_timers[sid] = asyncio.get_running_loop().call_later(
            (claims.expires_at - get_now()).total_seconds(),
            server.start_background_task,
            server.disconnect,
            sid,
        )

    async def remove_connection(sid: str, _reason: str) -> None:
        if timer := expiry_timers.pop(sid, None):
            timer.cancel()
        async with begin_transaction() as session:
            await session.execute(delete(SocketConnection).where(SocketConnection.sid == sid))

    server.on("connect", accept_connection)
    server.on("disconnect", remove_connection)
