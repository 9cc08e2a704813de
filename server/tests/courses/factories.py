async def create_lesson(client, course, **fields):
    body = {"title": "Your first week", "body": "Say **hello** to the team.", **fields}
    return await client.fetch_json("POST", f"/courses/{course['id']}/lessons", body)


async def reload_course(client, course):
    return await client.fetch_json("GET", f"/courses/{course['id']}")


async def create_course(client, lesson_count=0, **fields):
    course = await client.fetch_json("POST", "/courses", {"title": "Welcome", **fields})
    for _ in range(lesson_count):
        await create_lesson(client, course)
    return await reload_course(client, course)


async def complete_lesson(client, lesson):
    return await client.fetch_json("PUT", f"/lessons/{lesson['id']}/completion")
