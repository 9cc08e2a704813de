from tests.files.factories import upload_file
from tests.support.route_example import RouteExample
from tests.task_attachments.factories import attach_new_file
from tests.tasks.factories import create_task


async def list_task_attachments(workspace):
    task = await create_task(workspace.admin)
    return RouteExample(f"/tasks/{task['id']}/attachments")


async def create_task_attachment(workspace):
    task = await create_task(workspace.admin)
    file = await upload_file(workspace.admin)
    return RouteExample(f"/tasks/{task['id']}/attachments", {"fileKey": file["fileKey"]})


async def delete_task_attachment(workspace):
    attachment = await attach_new_file(workspace.admin, await create_task(workspace.admin))
    return RouteExample(f"/task-attachments/{attachment['id']}")
