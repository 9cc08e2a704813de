import asyncio

import pytest

from tests.drives.factories import create_directory, create_file_item, list_names, patch_item


async def test_upload_with_a_taken_name_is_numbered(workspace):
    await create_file_item(workspace.member, name="Угода.pdf")

    item = await create_file_item(workspace.member, name="угода.pdf")

    assert item["name"] == "угода (2).pdf"


@pytest.mark.parametrize("name", ["Minutes 4.05 team", "Offer v1.2 for the spring campaign"])
async def test_text_after_a_full_stop_is_not_taken_for_an_extension(workspace, name):
    await create_file_item(workspace.member, name=name)

    item = await create_file_item(workspace.member, name=name)

    assert item["name"] == f"{name} (2)"


async def test_simultaneous_uploads_get_different_names(workspace):
    items = await asyncio.gather(*(create_file_item(workspace.member) for _ in range(3)))

    assert {item["name"] for item in items} == {"Terms.txt", "Terms (2).txt", "Terms (3).txt"}


async def test_numbered_name_stays_within_the_length_limit(workspace):
    await create_file_item(workspace.member, name="a" * 196 + ".pdf")

    item = await create_file_item(workspace.member, name="a" * 196 + ".pdf")

    assert item["name"] == "a" * 192 + " (2).pdf"


async def test_repeated_id_creates_one_item(workspace):
    item = await create_file_item(workspace.member)

    await create_file_item(workspace.member, id=item["id"])

    assert await list_names(workspace.member) == ["Terms.txt"]


async def test_directory_with_a_taken_name_is_refused(workspace):
    await create_directory(workspace.member)

    response = await workspace.member.post("/drive-items", json={"name": "contracts", "isFolder": True})

    assert (response.status_code, response.json()["fields"]) == (409, {"name": "name_taken"})


async def test_rename_to_a_taken_name_is_refused(workspace):
    await create_file_item(workspace.member)
    item = await create_file_item(workspace.member, name="Offer.txt")

    response = await patch_item(workspace.member, item, name="Terms.txt")

    assert response.json()["code"] == "name_taken"


async def test_rename_may_change_only_the_letter_case(workspace):
    item = await create_file_item(workspace.member)

    response = await patch_item(workspace.member, item, name="TERMS.txt")

    assert response.json()["name"] == "TERMS.txt"


async def test_move_onto_a_taken_name_is_numbered(workspace):
    directory = await create_directory(workspace.member)
    await create_file_item(workspace.member, parentId=directory["id"])
    item = await create_file_item(workspace.member)

    response = await patch_item(workspace.member, item, parentId=directory["id"])

    assert response.json()["name"] == "Terms (2).txt"


async def test_restore_onto_a_taken_name_is_numbered(workspace):
    item = await create_file_item(workspace.member)
    await workspace.member.fetch_json("DELETE", f"/drive-items/{item['id']}")
    await create_file_item(workspace.member)

    restored_item = await workspace.member.fetch_json("POST", f"/drive-items/{item['id']}/restore")

    assert restored_item["name"] == "Terms (2).txt"


async def test_path_separators_become_hyphens(workspace):
    directory = await create_directory(workspace.member, name="Q1/Q2")

    assert directory["name"] == "Q1-Q2"
