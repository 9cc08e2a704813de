from sqlalchemy.ext.asyncio import AsyncSession

from crewday.calls.models import Call, CallKind, CallParticipant, ParticipantState
from crewday.calls.notification_kinds import INCOMING_CALL, MISSED_CALL
from crewday.chats.models import Chat
from crewday.clients.models import Client
from crewday.members.models import Member
from crewday.messages.notifications import get_topic
from crewday.notifications.kinds import NotificationTemplate, Translations
from crewday.notifications.schemas import NotificationTarget
from crewday.notifications.service import notify_members

KIND_NAMES = {
    CallKind.AUDIO: Translations(en="audio call", uk="аудіодзвінок", pl="połączenie głosowe"),
    CallKind.VIDEO: Translations(en="video call", uk="відеодзвінок", pl="połączenie wideo"),
}


async def describe_source(session: AsyncSession, chat: Chat, call: Call) -> str:
    """Return "Piotr Nowak" for a personal chat, and "Piotr Nowak · Design" for any other."""
    initiator = await session.get_one(Member, call.started_by)
    client = await session.get(Client, chat.client_id) if chat.client_id else None
    chat_title = client.name if client else chat.title
    return f"{initiator.name} · {chat_title}" if chat_title else initiator.name


async def notify_participants(
    session: AsyncSession,
    template: NotificationTemplate,
    chat: Chat,
    call: Call,
    participants: list[CallParticipant],
    *,
    topic: str,
    key: str | None = None,
) -> None:
    await notify_members(
        session,
        template,
        [participant.member_id for participant in participants],
        target=NotificationTarget(screen="Conversation", params={"chatId": chat.id}),
        values={"source": await describe_source(session, chat, call), "kind": KIND_NAMES[call.kind]},
        actor_id=call.started_by,
        key=key,
        topic=topic,
    )


async def notify_incoming_call(session: AsyncSession, chat: Chat, call: Call) -> None:
    participants = call.list_participants(ParticipantState.RINGING)
    await notify_participants(
        session, INCOMING_CALL, chat, call, participants, topic=call.room_name, key=call.room_name
    )


async def notify_missed_call(session: AsyncSession, chat: Chat, call: Call) -> None:
    participants = call.list_participants(ParticipantState.MISSED, ParticipantState.BUSY)
    await notify_participants(
        session, MISSED_CALL, chat, call, participants, topic=get_topic(MISSED_CALL, chat.id)
    )
