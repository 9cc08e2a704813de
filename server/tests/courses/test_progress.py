import pytest

from tests.courses.factories import complete_lesson, create_course, create_lesson, reload_course


@pytest.fixture
async def course(workspace):
    return await create_course(workspace.admin, lesson_count=3)


async def get_counts(client, course):
    course = await reload_course(client, course)
    return course["completedLessonCount"], course["lessonCount"]


async def open_lesson(client, lesson):
    return await client.fetch_json("PUT", f"/lessons/{lesson['id']}/bookmark")


async def test_completing_a_lesson_twice_counts_once(workspace, course):
    await complete_lesson(workspace.member, course["lessons"][0])
    await complete_lesson(workspace.member, course["lessons"][0])

    assert await get_counts(workspace.member, course) == (1, 3)


async def test_undo_changes_only_the_callers_progress(workspace, course):
    lesson = course["lessons"][0]
    await complete_lesson(workspace.member, lesson)
    await complete_lesson(workspace.colleague, lesson)

    await workspace.member.fetch_json("DELETE", f"/lessons/{lesson['id']}/completion")

    assert await get_counts(workspace.member, course) == (0, 3)
    assert await get_counts(workspace.colleague, course) == (1, 3)


async def test_added_lesson_reopens_a_finished_course(workspace, course):
    for lesson in course["lessons"]:
        await complete_lesson(workspace.member, lesson)

    added_lesson = await create_lesson(workspace.admin, course)

    assert await get_counts(workspace.member, course) == (3, 4)
    assert (await reload_course(workspace.member, course))["resumeLessonId"] == added_lesson["id"]


@pytest.mark.parametrize(("deleted_index", "expected_counts"), [(0, (0, 2)), (1, (1, 2))])
async def test_deleted_lesson_leaves_the_counts(workspace, course, deleted_index, expected_counts):
    await complete_lesson(workspace.member, course["lessons"][0])

    await workspace.admin.fetch_json("DELETE", f"/lessons/{course['lessons'][deleted_index]['id']}")

    assert await get_counts(workspace.member, course) == expected_counts


async def test_course_resumes_at_the_last_opened_lesson(workspace, course):
    await open_lesson(workspace.member, course["lessons"][2])

    resumed = await open_lesson(workspace.member, course["lessons"][1])

    assert resumed["resumeLessonId"] == course["lessons"][1]["id"]


@pytest.mark.parametrize(("opened_index", "expected_index"), [(1, 2), (2, 0)])
async def test_completed_bookmark_resumes_at_the_next_incomplete_lesson(
    workspace, course, opened_index, expected_index
):
    await open_lesson(workspace.member, course["lessons"][opened_index])

    resumed = await complete_lesson(workspace.member, course["lessons"][opened_index])

    assert resumed["resumeLessonId"] == course["lessons"][expected_index]["id"]


async def test_deleted_bookmark_resumes_at_the_first_incomplete_lesson(workspace, course):
    await open_lesson(workspace.member, course["lessons"][1])

    await workspace.admin.fetch_json("DELETE", f"/lessons/{course['lessons'][1]['id']}")

    assert (await reload_course(workspace.member, course))["resumeLessonId"] == course["lessons"][0]["id"]


async def test_manager_sees_the_active_members_of_their_department(workspace, course):
    await workspace.add_member(name="Former Member", active=False)
    await complete_lesson(workspace.member, course["lessons"][0])
    await complete_lesson(workspace.member, (await create_course(workspace.admin, 1))["lessons"][0])

    page = await workspace.manager.fetch_json("GET", f"/courses/{course['id']}/team-progress")

    assert [(item["name"], item["completedLessonCount"]) for item in page["items"]] == [
        ("Anna Shevchuk", 1),
        ("Piotr Nowak", 0),
        ("Tomasz Baran", 0),
    ]


async def test_member_cannot_see_team_progress(workspace, course):
    response = await workspace.member.get(f"/courses/{course['id']}/team-progress")

    assert response.status_code == 403
