from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant.dialog import DialogState
from crewday.assistant.models import AssistantMessage
from crewday.assistant.schemas import AssistantMessageRead, ProposedActionRead
from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.pagination import Page, PageRequest, fetch_page
from crewday.core.schemas import Schema

ACTION_LIFETIME = timedelta(minutes=30)
# An older message is no longer context for a new one.
DIALOG_LIFETIME = timedelta(hours=1)
MAX_DIALOG_LENGTH = 6


class MessageKey(Schema):
    id: UUID


def build_action_read(message: AssistantMessage) -> ProposedActionRead | None:
    if message.proposed_action is None:
        return None
    return ProposedActionRead.model_validate(
        {
            "id": message.id,
            "kind": message.proposed_action["kind"],
            "parameters": message.proposed_action,
            "status": message.action_status,
            "expires_at": message.created_at + ACTION_LIFETIME,
            "result": message.action_result,
        }
    )


def build_message_read(message: AssistantMessage) -> AssistantMessageRead:
    is_in_dialog = message.created_at > get_now() - DIALOG_LIFETIME
    question = DialogState.model_validate(message.dialog_state).question if is_in_dialog else None
    return AssistantMessageRead.model_validate(
        {
            "id": message.id,
            "role": message.role,
            "text": message.text,
            "links": message.links,
            "expects_answer": question is not None,
            "choices": [choice.label for choice in question.choices] if question else [],
            "proposed_action": build_action_read(message),
            "created_at": message.created_at,
        }
    )


async def list_messages(
    session: AsyncSession, caller: Caller, page: PageRequest
) -> Page[AssistantMessageRead]:
    """List the caller's conversation, newest first."""
    keys = await fetch_page(
        session,
        select(AssistantMessage.id).where(AssistantMessage.member_id == caller.member_id),
        MessageKey,
        page=page,
        sort_keys=[AssistantMessage.sequence],
        descending=True,
    )
    messages = await session.scalars(
        select(AssistantMessage)
        .where(AssistantMessage.id.in_([key.id for key in keys.items]))
        .order_by(AssistantMessage.sequence.desc())
    )
    return Page(items=[build_message_read(message) for message in messages], next_cursor=keys.next_cursor)


async def list_dialog_messages(session: AsyncSession, caller: Caller) -> list[AssistantMessage]:
    """List the recent messages that a new one may refer to, oldest first."""
    messages = await session.scalars(
        select(AssistantMessage)
        .where(AssistantMessage.member_id == caller.member_id)
        .where(AssistantMessage.created_at > get_now() - DIALOG_LIFETIME)
        .order_by(AssistantMessage.sequence.desc())
        .limit(MAX_DIALOG_LENGTH)
    )
    return list(reversed(messages.all()))


async def delete_conversation(session: AsyncSession, member_id: UUID) -> None:
    await session.execute(delete(AssistantMessage).where(AssistantMessage.member_id == member_id))
