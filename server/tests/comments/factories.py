from tests.tasks.factories import create_task


async def create_comment(client, task=None, **fields):
    task = task or await create_task(client)
    return await client.fetch_json("POST", f"/tasks/{task['id']}/comments", {"text": "Looks good", **fields})
