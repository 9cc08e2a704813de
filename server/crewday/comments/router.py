from uuid import UUID

from crewday.auth.dependencies import MemberCaller
from crewday.comments import queries, service
from crewday.comments.schemas import CommentCreate, CommentRead, CommentUpdate
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router

router = create_router("comments")


@router.get("/tasks/{task_id}/comments")
async def list_comments(
    session: Session, caller: MemberCaller, task_id: UUID, page: PageParameters
) -> Page[CommentRead]:
    return await queries.list_comments(session, caller, task_id, page)


@router.post("/tasks/{task_id}/comments", status_code=201)
async def create_comment(
    session: Session, caller: MemberCaller, task_id: UUID, body: CommentCreate
) -> CommentRead:
    return await service.create_comment(session, caller, task_id, body)


@router.patch("/comments/{comment_id}")
async def update_comment(
    session: Session, caller: MemberCaller, comment_id: UUID, body: CommentUpdate
) -> CommentRead:
    return await service.update_comment(session, caller, comment_id, body)


@router.delete("/comments/{comment_id}", status_code=204)
async def delete_comment(session: Session, caller: MemberCaller, comment_id: UUID) -> None:
    await service.delete_comment(session, caller, comment_id)
