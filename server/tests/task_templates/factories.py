async def create_template(client, **fields):
    return await client.fetch_json("POST", "/task-templates", {"title": "Release checklist", **fields})
