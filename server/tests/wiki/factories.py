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
