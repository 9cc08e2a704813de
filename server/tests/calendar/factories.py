async def create_meeting(client, **fields):
    body = {
        "kind": "meeting",
        "title": "Sprint planning",
        "start": "2047-05-06T09:00:00Z",
        "end": "2047-05-06T10:00:00Z",
        **fields,
    }
    return await client.fetch_json("POST", "/calendar-events", body)


async def patch_meeting(client, meeting, **fields):
    body = {"updatedAt": meeting["updatedAt"], **fields}
    return await client.patch(f"/calendar-events/{meeting['id']}", json=body)


async def post_absence(client, start_date="2047-05-03", end_date="2047-05-05", **fields):
    """Send an absence request, and return the response whatever its status."""
    body = {"kind": "absence", "startDate": start_date, "endDate": end_date, **fields}
    return await client.post("/calendar-events", json=body)


async def create_absence(client, *dates, **fields):
    response = await post_absence(client, *dates, **fields)
    assert response.status_code == 201, response.text
    return response.json()


async def create_approved_absence(client, *dates, **fields):
    absence = await create_absence(client, *dates, **fields)
    return await client.workspace.admin.fetch_json("POST", f"/calendar-events/{absence['id']}/approve")


async def fetch_calendar(client, from_date="2047-05-01", to_date="2047-05-31", scope="mine"):
    return await client.fetch_json(
        "GET", "/calendar", params={"from": from_date, "to": to_date, "scope": scope}
    )


async def list_meeting_starts(client, *dates):
    calendar = await fetch_calendar(client, *dates)
    return [occurrence["start"] for occurrence in calendar["meetings"]]
