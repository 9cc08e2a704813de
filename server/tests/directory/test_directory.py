async def test_names_sort_in_the_readers_alphabet(workspace):
    expected_names = ["Андрій", "Ґалина", "Дарина", "Євген", "Іван"]
    for name in reversed(expected_names):
        await workspace.add_member(name=name)
    await workspace.member.fetch_json("PATCH", "/me", {"locale": "uk"})

    directory = await workspace.member.fetch_json("GET", "/directory")

    assert [
        member["name"] for member in directory["members"] if member["name"] in expected_names
    ] == expected_names


async def test_unchanged_directory_gets_304(workspace):
    etag = (await workspace.member.get("/directory")).headers["ETag"]

    response = await workspace.member.get("/directory", headers={"If-None-Match": etag})

    assert response.status_code == 304
