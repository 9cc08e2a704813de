from uuid import UUID

from fastapi import Request, Response

from crewday.auth.dependencies import AdminCaller, MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.responses import build_cacheable_response
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery
from crewday.trees.schemas import TrashEntry
from crewday.wiki import queries, service
from crewday.wiki.schemas import (
    WikiPageCreate,
    WikiPageRead,
    WikiPageSummary,
    WikiPageUpdate,
    WikiTree,
    WikiVersionRead,
    WikiVersionRestore,
    WikiVersionSummary,
)

router = create_router("wiki")


@router.get("/wiki-pages")
async def list_wiki_pages(
    session: Session, caller: MemberCaller, page: PageParameters, query: SearchQuery = ""
) -> Page[WikiPageSummary]:
    return await queries.list_pages(session, caller, query, page)


@router.get("/wiki-pages/tree", response_model=WikiTree)
async def get_wiki_tree(request: Request, session: Session, caller: MemberCaller) -> Response:
    return build_cacheable_response(request, {"items": await queries.dump_tree(session, caller)})


@router.get("/wiki-pages/trash")
async def list_wiki_trash(session: Session, caller: MemberCaller, page: PageParameters) -> Page[TrashEntry]:
    return await queries.list_trash(session, caller, page)


@router.delete("/wiki-pages/trash", status_code=204)
async def empty_wiki_trash(session: Session, caller: AdminCaller) -> None:
    await service.empty_trash(session, caller)


@router.post("/wiki-pages", status_code=201)
async def create_wiki_page(session: Session, caller: MemberCaller, body: WikiPageCreate) -> WikiPageRead:
    return await service.create_page(session, caller, body)


@router.get("/wiki-pages/{page_id}")
async def get_wiki_page(session: Session, caller: MemberCaller, page_id: UUID) -> WikiPageRead:
    return await queries.read_page(session, caller, page_id)


@router.patch("/wiki-pages/{page_id}")
async def update_wiki_page(
    session: Session, caller: MemberCaller, page_id: UUID, body: WikiPageUpdate
) -> WikiPageRead:
    return await service.update_page(session, caller, page_id, body)


@router.delete("/wiki-pages/{page_id}", status_code=204)
async def delete_wiki_page(session: Session, caller: MemberCaller, page_id: UUID) -> None:
    await service.delete_page(session, caller, page_id)


@router.post("/wiki-pages/{page_id}/restore")
async def restore_wiki_page(session: Session, caller: MemberCaller, page_id: UUID) -> WikiPageRead:
    return await service.restore_page(session, caller, page_id)


@router.get("/wiki-pages/{page_id}/versions")
async def list_wiki_versions(
    session: Session, caller: MemberCaller, page_id: UUID, page: PageParameters
) -> Page[WikiVersionSummary]:
    return await queries.list_versions(session, caller, page_id, page)


@router.get("/wiki-pages/{page_id}/versions/{number}")
async def get_wiki_version(
    session: Session, caller: MemberCaller, page_id: UUID, number: int
) -> WikiVersionRead:
    return await queries.read_version(session, caller, page_id, number)


@router.post("/wiki-pages/{page_id}/versions/{number}/restore")
async def restore_wiki_version(
    session: Session, caller: MemberCaller, page_id: UUID, number: int, body: WikiVersionRestore
) -> WikiPageRead:
    return await service.restore_version(session, caller, page_id, number, body)
