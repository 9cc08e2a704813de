from datetime import datetime, timedelta

from tests.tasks.factories import create_task
from tests.time_entries.factories import create_entry

PROJECT_BODY = {"name": "Online shop", "hourlyRate": "40", "currency": "EUR"}


async def create_project(admin, **fields):
    return await admin.fetch_json("POST", "/projects", PROJECT_BODY | fields)


async def patch_project(member, project, **fields):
    return await member.patch(
        f"/projects/{project['id']}", json={"updatedAt": project["updatedAt"], **fields}
    )


async def create_project_task(admin, **project_fields):
    """Create a project with one task, and return the task."""
    project = await create_project(admin, **project_fields)
    return await create_task(admin, projectId=project["id"])


async def log_minutes(member, task, minutes, started_at="2027-05-03T09:00:00Z", **fields):
    stopped_at = datetime.fromisoformat(started_at) + timedelta(minutes=minutes)
    return await create_entry(member, started_at, stopped_at.isoformat(), task=task, **fields)
