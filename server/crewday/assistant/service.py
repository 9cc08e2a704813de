import logging
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import UUID, uuid5

from sqlalchemy import select, text
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.assistant.actions import apply_action
from crewday.assistant.builtin.engine import answer_with_rules
from crewday.assistant.dialog import DialogState, Reply
from crewday.assistant.errors import ActionClosedError, ActionExpiredError
from crewday.assistant.history import build_action_read, build_message_read, list_dialog_messages
from crewday.assistant.links import list_linked_task_ids
from crewday.assistant.model_client import ModelError
from crewday.assistant.model_engine import answer_with_model
from crewday.assistant.models import ActionStatus, AssistantMessage, AssistantRole
from crewday.assistant.schemas import AssistantMessageCreate, AssistantMessageRead, ProposedActionRead
from crewday.assistant.settings import get_assistant_settings
from crewday.assistant.tools.context import ToolContext
from crewday.assistant.tools.registry import run_tool
from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import ConflictError
from crewday.core.records import build_not_found_error, insert_once

logger = logging.getLogger(__name__)


@asynccontextmanager
async def forbid_writes(session: AsyncSession) -> AsyncIterator[None]:
    """Make PostgreSQL refuse every write in the block. Rolling the savepoint back lifts the restriction."""
    savepoint = await session.begin_nested()
    try:
        await session.execute(text("SET TRANSACTION READ ONLY"))
        yield
    finally:
        await savepoint.rollback()


async def compose_reply(
    context: ToolContext, request_text: str, dialog: list[AssistantMessageRead], state: DialogState
) -> Reply:
    if state.question and (choice := state.question.find_choice(request_text)):
        return await run_tool(context, state.question.answer_with(choice.value))
    if get_assistant_settings().assistant_model_url:
        try:
            return await answer_with_model(context, request_text, dialog)
        except ModelError as error:
            logger.warning("The model engine failed, so the built-in engine answers: %s", error)
    return await answer_with_rules(context, request_text, state.question)


async def answer_message(
    session: AsyncSession, caller: Caller, body: AssistantMessageCreate
) -> AssistantMessageRead:
    """Store the member's message and the reply to it. Repeating `body.id` returns the stored reply."""
    previous_messages = await list_dialog_messages(session, caller)
    dialog = [build_message_read(message) for message in previous_messages]
    state = DialogState.model_validate(previous_messages[-1].dialog_state if previous_messages else {})

    owner = {"workspace_id": caller.workspace_id, "member_id": caller.member_id}
    reply_id = uuid5(body.id, str(caller.member_id))
    request_values = owner | {"id": body.id, "role": AssistantRole.USER, "text": body.text}
    if not await insert_once(session, AssistantMessage, request_values):
        if stored_reply := await session.get(AssistantMessage, reply_id):
            return build_message_read(stored_reply)
        raise ConflictError(f"id {body.id} belongs to another message")

    async with forbid_writes(session):
        reply = await compose_reply(ToolContext(session, caller, state.task_ids), body.text, dialog, state)

    # A proposed task has no id until it is confirmed, but "it" must no longer mean an earlier task.
    previous_task_ids = [] if reply.action and reply.action.kind == "create_task" else state.task_ids
    new_state = DialogState(
        task_ids=list_linked_task_ids(reply.links) or previous_task_ids, question=reply.question
    )
    message = AssistantMessage(
        **owner,
        id=reply_id,
        role=AssistantRole.ASSISTANT,
        text=reply.text,
        links=[link.model_dump(mode="json") for link in reply.links],
        dialog_state=new_state.model_dump(mode="json"),
        proposed_action=reply.action.model_dump(mode="json") if reply.action else None,
        action_status=ActionStatus.PENDING if reply.action else None,
    )
    session.add(message)
    await session.flush()
    return build_message_read(message)


async def lock_action(
    session: AsyncSession, caller: Caller, action_id: UUID
) -> tuple[AssistantMessage, ProposedActionRead]:
    message = await session.scalar(
        select(AssistantMessage).filter_by(id=action_id, member_id=caller.member_id).with_for_update()
    )
    action = build_action_read(message) if message else None
    if message is None or action is None:
        raise build_not_found_error(AssistantMessage, action_id)
    return message, action


async def confirm_action(session: AsyncSession, caller: Caller, action_id: UUID) -> ProposedActionRead:
    """Apply the action once. Confirming it again returns the same result."""
    message, action = await lock_action(session, caller, action_id)
    if action.status is ActionStatus.CONFIRMED:
        return action
    if action.status is ActionStatus.DISMISSED:
        raise ActionClosedError(f"Action {action_id} is dismissed")
    if action.expires_at <= get_now():
        raise ActionExpiredError(f"Action {action_id} expired at {action.expires_at.isoformat()}")

    action.result = await apply_action(session, caller, action.parameters)
    action.status = message.action_status = ActionStatus.CONFIRMED
    message.action_result = action.result.model_dump(mode="json")
    if task_ids := list_linked_task_ids([action.result]):
        message.dialog_state = DialogState(task_ids=task_ids).model_dump(mode="json")
    return action


async def dismiss_action(session: AsyncSession, caller: Caller, action_id: UUID) -> ProposedActionRead:
    message, action = await lock_action(session, caller, action_id)
    if action.status is ActionStatus.CONFIRMED:
        raise ActionClosedError(f"Action {action_id} is confirmed")
    action.status = message.action_status = ActionStatus.DISMISSED
    return action
