from uuid import uuid4

from sqlalchemy import insert

from crewday.core.database import begin_transaction
from crewday.wiki.models import WikiPage


def build_paragraph(text, marks=None):
    text_node = {"type": "text", "text": text} | ({"marks": marks} if marks else {})
    return {"type": "paragraph", "content": [text_node]}


def build_content(*blocks):
    """Build a document. A block given as a string becomes a paragraph."""
    return {
        "type": "doc",
        "content": [build_paragraph(block) if isinstance(block, str) else block for block in blocks],
    }


async def create_page(client, **fields):
    return await client.fetch_json("POST", "/wiki-pages", {"title": "Handbook", **fields})


async def patch_page(client, page, **fields):
    """Send a PATCH with the version in `page`, and return the response whatever its status."""
    return await client.patch(f"/wiki-pages/{page['id']}", json={"updatedAt": page["updatedAt"], **fields})


async def insert_pages(workspace, page_count):
    """Insert a tree in which each page has up to ten children and 2,000 characters of text."""
    text = "Plan the day before the stand-up meeting" * 50
    page_ids = [uuid4() for _ in range(page_count)]
    rows = [
        {
            "id": page_id,
            "workspace_id": workspace.id,
            "parent_id": page_ids[index // 10 - 1] if index >= 10 else None,
            "title": f"Page {index}",
            "content": build_content(text),
            "plain_text": text,
            "creator_id": workspace.member.id,
            "updated_by": workspace.member.id,
        }
        for index, page_id in enumerate(page_ids)
    ]
    async with begin_transaction() as session:
        await session.execute(insert(WikiPage), rows)
