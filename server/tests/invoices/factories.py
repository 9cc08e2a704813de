from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.workspaces.models import Workspace
from tests.projects.factories import create_project_task, log_minutes

MAY = {"periodFrom": "2027-05-01", "periodTo": "2027-05-31"}


async def post_draft(admin, task, **fields):
    """Request a draft for May of the project of `task`, and return the response whatever its status."""
    return await admin.post("/invoices", json={"projectId": task["projectId"], **MAY, **fields})


async def create_draft(admin, task, **fields):
    return await admin.fetch_json("POST", "/invoices", {"projectId": task["projectId"], **MAY, **fields})


async def create_draft_of_new_project(admin, **project_fields):
    task = await create_project_task(admin, **project_fields)
    await log_minutes(admin, task, 30)
    return await create_draft(admin, task)


async def run_action(admin, invoice, action):
    return await admin.fetch_json("POST", f"/invoices/{invoice['id']}/{action}")


async def create_issued_invoice(admin, **project_fields):
    return await run_action(admin, await create_draft_of_new_project(admin, **project_fields), "issue")


async def patch_entries(admin, invoice, **body):
    return await admin.patch(f"/invoices/{invoice['id']}/entries", json={"isExcluded": True, **body})


async def patch_settings(admin, **fields):
    settings = await admin.fetch_json("GET", "/billing-settings")
    return await admin.patch("/billing-settings", json={"updatedAt": settings["updatedAt"], **fields})


async def set_time_zone(workspace, time_zone):
    async with begin_transaction() as session:
        await session.execute(update(Workspace).filter_by(id=workspace.id).values(time_zone=time_zone))
