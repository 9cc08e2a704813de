from crewday.wiki import service
from tests.wiki.factories import build_content, create_page, patch_page


async def list_versions(client, page):
    result = await client.fetch_json("GET", f"/wiki-pages/{page['id']}/versions")
    return [(version["number"], version["authorName"]) for version in result["items"]]


async def restore_first_version(client, page):
    path = f"/wiki-pages/{page['id']}/versions/1/restore"
    return await client.post(path, json={"updatedAt": page["updatedAt"]})


async def test_each_save_is_listed_newest_first(workspace):
    page = await create_page(workspace.member)

    await patch_page(workspace.colleague, page, title="Rules")

    assert await list_versions(workspace.member, page) == [(2, "Tomasz Baran"), (1, "Anna Shevchuk")]


async def test_save_without_a_change_adds_no_version(workspace):
    page = await create_page(workspace.member)

    await patch_page(workspace.colleague, page, title=page["title"], content=page["content"])

    assert await list_versions(workspace.member, page) == [(1, "Anna Shevchuk")]


async def test_restore_saves_the_old_text_as_a_new_version(workspace):
    page = await create_page(workspace.member, content=build_content("Old"))
    page = (await patch_page(workspace.colleague, page, content=build_content("New"))).json()

    restored_page = (await restore_first_version(workspace.member, page)).json()

    assert (restored_page["versionNumber"], restored_page["content"]) == (3, build_content("Old"))


async def test_restore_does_not_overwrite_an_unseen_save(workspace):
    page = await create_page(workspace.member)
    await patch_page(workspace.colleague, page, content=build_content("New"))

    response = await restore_first_version(workspace.member, page)

    assert response.status_code == 409


async def test_oldest_versions_are_dropped_past_the_limit(workspace, monkeypatch):
    monkeypatch.setattr(service, "MAX_VERSION_COUNT", 2)
    page = await create_page(workspace.member)

    for title in ["Second", "Third"]:
        page = (await patch_page(workspace.member, page, title=title)).json()

    assert [number for number, _ in await list_versions(workspace.member, page)] == [3, 2]


async def test_version_number_outside_the_integer_range_is_refused(workspace):
    page = await create_page(workspace.member)

    response = await workspace.member.get(f"/wiki-pages/{page['id']}/versions/{10**30}")

    assert response.status_code == 422
