import pytest

from crewday.core.schemas import Locale
from tests.drives.factories import (
    create_directory,
    create_file_item,
    insert_file_items,
    list_names,
    patch_item,
)
from tests.support.queries import capture_queries


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("name", ["Żaneta", "Lena", "Łucja", "Marek"]),
        ("newest", ["Żaneta", "Lena", "Marek", "Łucja"]),
        ("largest", ["Żaneta", "Marek", "Łucja", "Lena"]),
    ],
)
async def test_each_sort_pages_through_directories_first(workspace, sort, expected_names):
    reader = await workspace.add_member(locale=Locale.PL)
    await create_directory(reader, name="Żaneta")
    for name, content in [("Łucja", b"22"), ("Marek", b"333"), ("Lena", b"1")]:
        await create_file_item(reader, content, name=name)

    first_page = await reader.fetch_json("GET", "/drive-items", params={"sort": sort, "limit": 2})
    next_names = await list_names(reader, sort=sort, cursor=first_page["nextCursor"])

    assert [item["name"] for item in first_page["items"]] + next_names == expected_names


async def test_listing_leaves_out_nested_items(workspace):
    directory = await create_directory(workspace.member)
    await create_file_item(workspace.member, parentId=directory["id"])

    assert await list_names(workspace.member, driveId=directory["driveId"]) == ["Contracts"]


async def test_search_finds_nested_items_without_diacritics(workspace):
    directory = await create_directory(workspace.member)
    await create_file_item(workspace.member, name="Łucja.txt", parentId=directory["id"])

    assert await list_names(workspace.member, driveId=directory["driveId"], query="lucja") == ["Łucja.txt"]


async def test_file_cannot_be_a_parent(workspace):
    file_item = await create_file_item(workspace.member)
    directory = await create_directory(workspace.member)

    response = await patch_item(workspace.member, directory, parentId=file_item["id"])

    assert response.json()["fields"] == {"parentId": "not_found"}


async def test_file_needs_a_file_key(workspace):
    response = await workspace.member.post("/drive-items", json={"name": "Terms.txt"})

    assert response.json()["fields"] == {"fileKey": "invalid"}


async def test_stale_version_gets_the_server_record(workspace):
    item = await create_file_item(workspace.member)
    await patch_item(workspace.manager, item, name="Final.txt")

    response = await patch_item(workspace.member, item, name="Draft.txt")

    assert (response.status_code, response.json()["serverRecord"]["name"]) == (409, "Final.txt")


async def test_page_of_a_directory_of_5000_files_takes_three_queries(workspace):
    directory = await create_directory(workspace.member)
    await insert_file_items(workspace, directory, 5000)

    with capture_queries() as statements:
        names = await list_names(workspace.member, parentId=directory["id"], limit=200)

    assert (len(names), len(statements)) == (200, 3)
