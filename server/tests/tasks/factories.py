async def create_task(client, **fields):
    body = {"boardId": client.workspace.board_id, "title": "Checkout page layout", **fields}
    return await client.fetch_json("POST", "/tasks", body)


async def patch_task(client, task, **fields):
    """Send a PATCH with the version in `task`, and return the response whatever its status."""
    return await client.patch(f"/tasks/{task['id']}", json={"updatedAt": task["updatedAt"], **fields})
