import asyncio

from crewday.core.schemas import Locale
from tests.support.queries import capture_queries
from tests.wiki.factories import build_content, create_page, insert_pages, patch_page


async def list_titles(client, path, **params):
    return [page["title"] for page in (await client.fetch_json("GET", path, params=params))["items"]]


async def test_page_names_its_last_editor(workspace):
    page = await create_page(workspace.member)

    response = await patch_page(workspace.colleague, page, content=build_content("Welcome"))

    assert response.json()["updaterName"] == "Tomasz Baran"


async def test_second_save_of_one_version_gets_the_first(workspace):
    page = await create_page(workspace.member)
    await patch_page(workspace.colleague, page, content=build_content("First"))

    response = await patch_page(workspace.member, page, content=build_content("Second"))

    assert (response.status_code, response.json()["serverRecord"]["content"]) == (409, build_content("First"))


async def test_only_one_of_two_simultaneous_saves_succeeds(workspace):
    page = await create_page(workspace.member)

    responses = await asyncio.gather(
        patch_page(workspace.member, page, content=build_content("First")),
        patch_page(workspace.colleague, page, content=build_content("Second")),
    )

    assert sorted(response.status_code for response in responses) == [200, 409]


async def test_move_causes_no_conflict_for_an_editor(workspace):
    page = await create_page(workspace.member)
    parent = await create_page(workspace.member)
    await patch_page(workspace.colleague, page, parentId=parent["id"])

    response = await patch_page(workspace.member, page, content=build_content("Welcome"))

    assert (response.status_code, response.json()["parentId"]) == (200, parent["id"])


async def test_repeated_id_creates_one_page(workspace):
    page = await create_page(workspace.member)

    await create_page(workspace.member, id=page["id"])

    assert await list_titles(workspace.member, "/wiki-pages/tree") == ["Handbook"]


async def test_tree_is_sorted_in_the_readers_alphabet(workspace):
    reader = await workspace.add_member(locale=Locale.UK)
    for title in ["Іван", "Євген", "Дарина", "Ґалина", "Андрій"]:
        await create_page(reader, title=title)

    assert await list_titles(reader, "/wiki-pages/tree") == ["Андрій", "Ґалина", "Дарина", "Євген", "Іван"]


async def test_search_finds_text_without_case_or_diacritics(workspace):
    await create_page(workspace.member, title="Kontakty", content=build_content("Klucze ma Łucja"))
    await create_page(workspace.member, title="Urlopy")

    assert await list_titles(workspace.member, "/wiki-pages", query="lucja") == ["Kontakty"]


async def test_search_pages_through_title_matches_first(workspace):
    await create_page(workspace.member, title="Absences", content=build_content("Plan your travel"))
    await create_page(workspace.member, title="Travel")
    params = {"query": "travel", "limit": 1}

    first_page = await workspace.member.fetch_json("GET", "/wiki-pages", params=params)
    next_titles = await list_titles(
        workspace.member, "/wiki-pages", **params, cursor=first_page["nextCursor"]
    )

    assert [first_page["items"][0]["title"], *next_titles] == ["Travel", "Absences"]


async def test_excerpt_shows_a_match_deep_in_the_page(workspace):
    await create_page(workspace.member, content=build_content("word " * 200, "Ключі має Ірина"))

    result = await workspace.member.fetch_json("GET", "/wiki-pages", params={"query": "ірина"})

    assert result["items"][0]["excerpt"].endswith("Ключі має Ірина")


async def test_tree_of_2000_pages_takes_two_queries(workspace):
    await insert_pages(workspace, 2000)

    with capture_queries() as statements:
        titles = await list_titles(workspace.member, "/wiki-pages/tree")

    assert (len(titles), len(statements)) == (2000, 2)
