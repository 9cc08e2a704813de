import socketio
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.messages.schemas import MessageRead, MessageSend
from crewday.messages.service import send_message
from crewday.realtime.acknowledgements import register_event_handler


async def handle_message_send(session: AsyncSession, caller: Caller, payload: MessageSend) -> MessageRead:
    return await send_message(session, caller, payload.chat_id, payload)


def register_socket_handlers(server: socketio.AsyncServer) -> None:
    register_event_handler(server, "message:send", MessageSend, handle_message_send)
