import pytest

from tests.support.queries import capture_queries


async def list_names(client, **parameters):
    return [
        member["name"] for member in (await client.fetch_json("GET", "/members", params=parameters))["items"]
    ]


@pytest.mark.parametrize(
    ("query", "name"), [("ірина", "Ірина"), ("lucja", "Łucja"), ("ŻAN", "Żaneta"), ("100%", "Ola 100%")]
)
async def test_search_ignores_case_and_polish_diacritics(workspace, query, name):
    await workspace.add_member(name=name)

    assert await list_names(workspace.member, query=query) == [name]


async def test_search_matches_the_position(workspace):
    await workspace.add_member(name="Lena", position="Illustrator")

    assert await list_names(workspace.member, query="illus") == ["Lena"]


@pytest.mark.parametrize(
    ("locale", "expected_names"),
    [("uk", ["Андрій", "Ґалина", "Дарина", "Євген", "Іван"]), ("pl", ["Lena", "Łucja", "Marek", "Żaneta"])],
)
async def test_pages_of_a_department_sort_in_the_readers_alphabet(workspace, locale, expected_names):
    reader = await workspace.add_member(locale=locale)
    department_id = await workspace.add_department()
    for name in reversed(expected_names):
        await workspace.add_member(name=name, department_id=department_id)

    first_page = await reader.fetch_json(
        "GET", "/members", params={"departmentId": department_id, "limit": 2}
    )
    later_names = await list_names(reader, departmentId=department_id, cursor=first_page["nextCursor"])

    assert [member["name"] for member in first_page["items"]] + later_names == expected_names


async def test_deactivated_members_are_listed_separately(workspace):
    await workspace.add_member(name="Former Colleague", active=False)

    assert "Former Colleague" not in await list_names(workspace.admin)
    assert await list_names(workspace.admin, active=False) == ["Former Colleague"]


async def test_list_takes_two_queries(workspace):
    with capture_queries() as statements:
        await list_names(workspace.member)

    assert len(statements) == 2
