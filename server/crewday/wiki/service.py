from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.clock import get_now
from crewday.core.errors import build_conflict_error
from crewday.core.records import insert_once
from crewday.trees.hierarchy import lock_tree, move_node
from crewday.trees.trash import restore_node, trash_node
from crewday.wiki.access import get_page, get_trashed_page
from crewday.wiki.content import Node, extract_plain_text, validate_content
from crewday.wiki.models import WikiPage, WikiVersion
from crewday.wiki.queries import read_page, read_version
from crewday.wiki.schemas import WikiPageCreate, WikiPageRead, WikiPageUpdate, WikiVersionRestore

MAX_VERSION_COUNT = 100


def build_version(page: WikiPage) -> WikiVersion:
    return WikiVersion(
        page_id=page.id,
        number=page.version_number,
        title=page.title,
        content=page.content,
        author_id=page.updated_by,
        created_at=page.updated_at,
    )


async def save_version(
    session: AsyncSession, caller: Caller, page: WikiPage, *, title: str, content: Node
) -> None:
    validate_content(content)
    page.title = title
    page.content = content
    page.plain_text = extract_plain_text(content)
    page.version_number += 1
    page.updated_by = caller.member_id
    page.updated_at = get_now()
    session.add(build_version(page))
    await session.execute(
        delete(WikiVersion).where(
            WikiVersion.page_id == page.id, WikiVersion.number <= page.version_number - MAX_VERSION_COUNT
        )
    )


async def create_page(session: AsyncSession, caller: Caller, body: WikiPageCreate) -> WikiPageRead:
    validate_content(body.content)
    await lock_tree(session, WikiPage, caller.workspace_id)
    if body.parent_id:
        await get_page(session, caller, body.parent_id, field="parentId")
    values = body.model_dump(by_alias=False) | {
        "workspace_id": caller.workspace_id,
        "plain_text": extract_plain_text(body.content),
        "creator_id": caller.member_id,
        "updated_by": caller.member_id,
    }
    if page := await insert_once(session, WikiPage, values):
        session.add(build_version(page))
    return await read_page(session, caller, body.id)


async def update_page(
    session: AsyncSession, caller: Caller, page_id: UUID, body: WikiPageUpdate
) -> WikiPageRead:
    await lock_tree(session, WikiPage, caller.workspace_id)
    page = await get_page(session, caller, page_id)
    if body.updated_at != page.updated_at:
        raise build_conflict_error(await read_page(session, caller, page_id))
    changes = body.get_changes()

    # A move leaves `updated_at` alone, so that it causes no conflict for a member who is editing the text.
    if "parent_id" in changes:
        if body.parent_id:
            await get_page(session, caller, body.parent_id, field="parentId")
        await move_node(session, page, body.parent_id)

    title = changes.get("title", page.title)
    content = changes.get("content", page.content)
    if (title, content) != (page.title, page.content):
        await save_version(session, caller, page, title=title, content=content)
    return await read_page(session, caller, page_id)


async def restore_version(
    session: AsyncSession, caller: Caller, page_id: UUID, number: int, body: WikiVersionRestore
) -> WikiPageRead:
    """Save the title and content of version `number` as a new version."""
    version = await read_version(session, caller, page_id, number)
    update = WikiPageUpdate(updated_at=body.updated_at, title=version.title, content=version.content)
    return await update_page(session, caller, page_id, update)


async def delete_page(session: AsyncSession, caller: Caller, page_id: UUID) -> None:
    await lock_tree(session, WikiPage, caller.workspace_id)
    await trash_node(session, caller, await get_page(session, caller, page_id))


async def restore_page(session: AsyncSession, caller: Caller, page_id: UUID) -> WikiPageRead:
    await lock_tree(session, WikiPage, caller.workspace_id)
    await restore_node(session, caller, await get_trashed_page(session, caller, page_id))
    return await read_page(session, caller, page_id)


async def empty_trash(session: AsyncSession, caller: Caller) -> None:
    await lock_tree(session, WikiPage, caller.workspace_id)
    await session.execute(
        delete(WikiPage).where(WikiPage.workspace_id == caller.workspace_id, WikiPage.deleted_at.is_not(None))
    )
