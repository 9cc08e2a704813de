from tests.tasks.factories import create_task


def format_instant(time, day="2027-05-03"):
    """Return a UTC timestamp as the API writes it, from a time such as "09:30"."""
    return f"{day}T{time}:00Z"


async def create_entry(client, started_at, stopped_at=None, *, task=None, **fields):
    task = task or await create_task(client)
    body = {"taskId": task["id"], "startedAt": started_at, "stoppedAt": stopped_at, **fields}
    return await client.fetch_json("POST", "/time-entries", body)
