from tests.support.route_example import RouteExample
from tests.wiki.factories import create_page


async def create_page_path(workspace):
    page = await create_page(workspace.admin)
    return f"/wiki-pages/{page['id']}"


async def list_wiki_pages(workspace):
    await create_page(workspace.admin)
    return RouteExample("/wiki-pages")


async def get_wiki_tree(workspace):
    await create_page(workspace.admin)
    return RouteExample("/wiki-pages/tree")


async def list_wiki_trash(workspace):
    await workspace.admin.fetch_json("DELETE", await create_page_path(workspace))
    return RouteExample("/wiki-pages/trash")


empty_wiki_trash = list_wiki_trash


async def create_wiki_page(workspace):
    parent = await create_page(workspace.admin)
    return RouteExample("/wiki-pages", {"title": "Holidays", "parentId": parent["id"]})


async def get_wiki_page(workspace):
    return RouteExample(await create_page_path(workspace))


delete_wiki_page = get_wiki_page


async def update_wiki_page(workspace):
    page = await create_page(workspace.admin)
    return RouteExample(f"/wiki-pages/{page['id']}", {"title": "Holidays", "updatedAt": page["updatedAt"]})


async def restore_wiki_page(workspace):
    path = await create_page_path(workspace)
    await workspace.admin.fetch_json("DELETE", path)
    return RouteExample(f"{path}/restore")


async def list_wiki_versions(workspace):
    return RouteExample(f"{await create_page_path(workspace)}/versions")


async def get_wiki_version(workspace):
    return RouteExample(f"{await create_page_path(workspace)}/versions/1")


async def restore_wiki_version(workspace):
    page = await create_page(workspace.admin)
    return RouteExample(f"/wiki-pages/{page['id']}/versions/1/restore", {"updatedAt": page["updatedAt"]})
