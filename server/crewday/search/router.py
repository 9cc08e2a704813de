from crewday.auth.dependencies import MemberCaller
from crewday.core.pagination import Page, PageParameters
from crewday.core.routing import Session, create_router
from crewday.core.text_search import SearchQuery
from crewday.search import service
from crewday.search.schemas import SearchHit, SearchKind, SearchResults

router = create_router("search")


@router.get("/search")
async def search_workspace(session: Session, caller: MemberCaller, query: SearchQuery = "") -> SearchResults:
    """The first hits of each kind of record that the caller may see."""
    return await service.search_workspace(session, caller, query)


@router.get("/search/{kind}")
async def list_search_hits(
    session: Session, caller: MemberCaller, kind: SearchKind, page: PageParameters, query: SearchQuery = ""
) -> Page[SearchHit]:
    return await service.list_hits(session, caller, kind, query, page)
