from tests.files.factories import upload_file, upload_image
from tests.support.workspace import PASSWORD


async def set_photo(client):
    file_key = (await upload_image(client))["fileKey"]
    await client.fetch_json("PUT", "/me/photo", {"fileKey": file_key})
    return file_key


async def get_photo_key(client):
    directory = await client.workspace.admin.fetch_json("GET", "/directory")
    return next(member["photoKey"] for member in directory["members"] if member["id"] == client.id)


async def test_directory_has_the_latest_photo(workspace):
    await set_photo(workspace.member)

    file_key = await set_photo(workspace.member)

    assert await get_photo_key(workspace.member) == file_key


async def test_colleague_can_load_the_photo(workspace):
    file_key = await set_photo(workspace.member)

    response = await workspace.colleague.get(f"/files/{file_key}/thumbnail")

    assert response.status_code == 200


async def test_removed_photo_leaves_the_directory(workspace):
    await set_photo(workspace.member)

    await workspace.member.fetch_json("DELETE", "/me/photo")

    assert await get_photo_key(workspace.member) is None


async def test_document_is_refused_as_a_photo(workspace):
    file = await upload_file(workspace.member)

    response = await workspace.member.put("/me/photo", json={"fileKey": file["fileKey"]})

    assert response.json()["code"] == "not_an_image"


async def test_deleting_the_account_removes_the_photo(workspace):
    await set_photo(workspace.member)

    await workspace.member.fetch_json("POST", "/account/delete", {"currentPassword": PASSWORD})

    assert await get_photo_key(workspace.member) is None
