from uuid import UUID

from crewday.assistant import history, service
from crewday.assistant.schemas import AssistantMessageCreate, AssistantMessageRead, ProposedActionRead
from crewday.auth.dependencies import MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router

router = create_router("assistant")


@router.get("/assistant/messages")
async def list_assistant_messages(
    session: Session, caller: MemberCaller, page: PageParameters
) -> Page[AssistantMessageRead]:
    return await history.list_messages(session, caller, page)


@router.post("/assistant/messages")
async def send_assistant_message(
    session: Session, caller: MemberCaller, body: AssistantMessageCreate
) -> AssistantMessageRead:
    """Return the assistant's reply. Nothing in the workspace changes."""
    return await service.answer_message(session, caller, body)


@router.delete("/assistant/messages", status_code=204)
async def delete_assistant_messages(session: Session, caller: MemberCaller) -> None:
    await history.delete_conversation(session, caller.member_id)


@router.post("/assistant/actions/{action_id}/confirm")
async def confirm_assistant_action(
    session: Session, caller: MemberCaller, action_id: UUID
) -> ProposedActionRead:
    return await service.confirm_action(session, caller, action_id)


@router.post("/assistant/actions/{action_id}/dismiss")
async def dismiss_assistant_action(
    session: Session, caller: MemberCaller, action_id: UUID
) -> ProposedActionRead:
    return await service.dismiss_action(session, caller, action_id)
