from tests.tasks.factories import create_task

MONDAY = "2027-05-03"
TUESDAY = "2027-05-04"
WEDNESDAY = "2027-05-05"
THURSDAY = "2027-05-06"


async def create_planned_task(client, plan_date, planned_min=None, **task_fields):
    task = await create_task(client, **task_fields)
    await client.fetch_json("PUT", f"/day-plan/{plan_date}/tasks/{task['id']}", {"plannedMin": planned_min})
    return task
