from crewday.core.database import begin_transaction
from crewday.tasks.models import Task


async def create_board(client, **fields):
    body = {"departmentId": client.workspace.department_id, "name": "Campaigns", **fields}
    return await client.fetch_json("POST", "/boards", body)


async def patch_board(client, **fields):
    """Send a PATCH of the workspace's board at its current version, and return the response."""
    path = f"/boards/{client.workspace.board_id}"
    board = await client.fetch_json("GET", path)
    return await client.patch(path, json={"updatedAt": board["updatedAt"], **fields})


def build_columns(*keys):
    return [{"key": key, "title": key.title()} for key in keys]


async def list_column_tasks(client, status="new"):
    board_tasks = await client.fetch_json("GET", f"/boards/{client.workspace.board_id}/tasks")
    return [task for task in board_tasks["items"] if task["status"] == status]


async def list_column_titles(client, status="new"):
    return [task["title"] for task in await list_column_tasks(client, status)]


async def insert_tasks(workspace, task_count, **columns):
    defaults = {"workspace_id": workspace.id, "board_id": workspace.board_id, "status": "new"}
    async with begin_transaction() as session:
        session.add_all(
            Task(title=f"Task {index}", position=index, creator_id=workspace.member.id, **defaults | columns)
            for index in range(task_count)
        )
