import asyncio
from datetime import timedelta

import pytest
from sqlalchemy import delete

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.courses.models import Lesson
from tests.courses import route_examples
from tests.courses.factories import create_course, create_lesson, reload_course
from tests.support.queries import capture_queries


async def list_titles(client):
    return [course["title"] for course in (await client.fetch_json("GET", "/courses"))["items"]]


@pytest.mark.parametrize(
    ("method", "operation_id"),
    [
        ("POST", "create_course"),
        ("PATCH", "update_course"),
        ("DELETE", "delete_course"),
        ("PUT", "reorder_courses"),
        ("POST", "create_lesson"),
        ("PATCH", "update_lesson"),
        ("DELETE", "delete_lesson"),
        ("PUT", "reorder_lessons"),
    ],
)
async def test_manager_cannot_author(workspace, method, operation_id):
    example = await getattr(route_examples, operation_id)(workspace)

    response = await example.send_request(workspace.manager, method)

    assert response.status_code == 403


@pytest.mark.parametrize(
    ("days_since_joining", "expected_titles"), [(89, ["Welcome", "Safety"]), (91, ["Safety", "Welcome"])]
)
async def test_onboarding_comes_first_only_for_new_members(workspace, days_since_joining, expected_titles):
    await create_course(workspace.admin, title="Safety")
    await create_course(workspace.admin, title="Welcome", isOnboarding=True)
    member = await workspace.add_member(created_at=get_now() - timedelta(days=days_since_joining))

    assert await list_titles(member) == expected_titles


async def test_cursor_continues_after_the_onboarding_course(workspace):
    await create_course(workspace.admin, title="Safety")
    await create_course(workspace.admin, title="Welcome", isOnboarding=True)
    cursor = (await workspace.member.fetch_json("GET", "/courses?limit=1"))["nextCursor"]

    page = await workspace.member.fetch_json("GET", "/courses", params={"cursor": cursor})

    assert [course["title"] for course in page["items"]] == ["Safety"]


async def test_course_left_out_of_a_new_order_goes_last(workspace):
    first, second, _third = [await create_course(workspace.admin, title=title) for title in "ABC"]

    await workspace.admin.fetch_json("PUT", "/course-order", {"ids": [second["id"], first["id"]]})

    assert await list_titles(workspace.member) == ["B", "A", "C"]


async def test_lessons_follow_the_new_order(workspace):
    course = await create_course(workspace.admin, lesson_count=3)
    expected_ids = [lesson["id"] for lesson in reversed(course["lessons"])]

    await workspace.admin.fetch_json("PUT", f"/courses/{course['id']}/lesson-order", {"ids": expected_ids})

    assert [
        lesson["id"] for lesson in (await reload_course(workspace.member, course))["lessons"]
    ] == expected_ids


async def test_order_refuses_a_lesson_of_another_course(workspace):
    course = await create_course(workspace.admin)
    lesson = await create_lesson(workspace.admin, await create_course(workspace.admin))

    response = await workspace.admin.put(
        f"/courses/{course['id']}/lesson-order", json={"ids": [lesson["id"]]}
    )

    assert response.json()["fields"] == {"ids": "not_found"}


async def test_order_that_races_with_a_deletion_is_refused(workspace):
    course = await create_course(workspace.admin, lesson_count=2)
    ids = [lesson["id"] for lesson in reversed(course["lessons"])]

    async with begin_transaction() as session:
        await session.execute(delete(Lesson).filter_by(id=ids[0]))
        # The request runs, or blocks, while the deletion is still uncommitted.
        request = asyncio.create_task(
            workspace.admin.put(f"/courses/{course['id']}/lesson-order", json={"ids": ids})
        )
        await asyncio.wait([request], timeout=1)

    assert (await request).json()["fields"] == {"ids": "not_found"}


async def test_course_update_returns_the_new_values(workspace):
    course = await create_course(workspace.admin)
    body = {"isOnboarding": True, "updatedAt": course["updatedAt"]}

    updated_course = await workspace.admin.fetch_json("PATCH", f"/courses/{course['id']}", body)

    assert updated_course["isOnboarding"] is True


async def test_second_save_of_one_lesson_version_gets_the_first(workspace):
    lesson = await create_lesson(workspace.admin, await create_course(workspace.admin))
    path = f"/lessons/{lesson['id']}"
    await workspace.admin.fetch_json("PATCH", path, {"body": "First", "updatedAt": lesson["updatedAt"]})

    response = await workspace.admin.patch(path, json={"body": "Second", "updatedAt": lesson["updatedAt"]})

    assert (response.status_code, response.json()["serverRecord"]["body"]) == (409, "First")


async def test_list_takes_two_queries(workspace):
    for _ in range(3):
        await create_course(workspace.admin, lesson_count=2)

    with capture_queries() as statements:
        await workspace.member.fetch_json("GET", "/courses")

    assert len(statements) == 2
