from tests.courses import factories
from tests.support.route_example import RouteExample


async def build_course_example(workspace, suffix="", body=None):
    course = await factories.create_course(workspace.admin, 1)
    return RouteExample(f"/courses/{course['id']}{suffix}", body)


async def build_lesson_example(workspace, suffix=""):
    course = await factories.create_course(workspace.admin, 1)
    return RouteExample(f"/lessons/{course['lessons'][0]['id']}{suffix}")


async def list_courses(workspace):
    await factories.create_course(workspace.admin, 1)
    return RouteExample("/courses")


async def create_course(workspace):
    return RouteExample("/courses", {"title": "Welcome"})


async def reorder_courses(workspace):
    course = await factories.create_course(workspace.admin)
    return RouteExample("/course-order", {"ids": [course["id"]]})


async def update_course(workspace):
    course = await factories.create_course(workspace.admin)
    return RouteExample(f"/courses/{course['id']}", {"title": "Safety", "updatedAt": course["updatedAt"]})


async def list_course_team_progress(workspace):
    return await build_course_example(workspace, "/team-progress")


async def create_lesson(workspace):
    return await build_course_example(workspace, "/lessons", {"title": "Tools"})


async def reorder_lessons(workspace):
    return await build_course_example(workspace, "/lesson-order", {"ids": []})


async def update_lesson(workspace):
    lesson = await factories.create_lesson(workspace.admin, await factories.create_course(workspace.admin))
    return RouteExample(f"/lessons/{lesson['id']}", {"title": "Tools", "updatedAt": lesson["updatedAt"]})


async def bookmark_lesson(workspace):
    return await build_lesson_example(workspace, "/bookmark")


async def complete_lesson(workspace):
    return await build_lesson_example(workspace, "/completion")


get_course = delete_course = build_course_example
get_lesson = delete_lesson = build_lesson_example
undo_lesson_completion = complete_lesson
