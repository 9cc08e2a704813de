from tests.support.route_example import RouteExample
from tests.task_templates.factories import create_template


async def list_task_templates(workspace):
    await create_template(workspace.admin)
    return RouteExample("/task-templates")


async def create_task_template(workspace):
    return RouteExample("/task-templates", {"title": "Bug report"})


async def get_task_template(workspace):
    template = await create_template(workspace.admin)
    return RouteExample(f"/task-templates/{template['id']}")


async def update_task_template(workspace):
    template = await create_template(workspace.admin)
    body = {"title": "Bug report", "updatedAt": template["updatedAt"]}
    return RouteExample(f"/task-templates/{template['id']}", body)


delete_task_template = get_task_template
