from tests.calendar import factories
from tests.support.route_example import RouteExample


async def get_calendar(workspace):
    await factories.create_meeting(workspace.admin)
    await factories.create_approved_absence(workspace.member)
    parameters = {"from": "2047-05-01", "to": "2047-05-31", "scope": "workspace"}
    return RouteExample("/calendar", options={"params": parameters})


async def get_availability(workspace):
    await factories.create_meeting(workspace.admin)
    await factories.create_approved_absence(workspace.member)
    parameters = {"start": "2047-05-01T00:00:00Z", "end": "2047-05-31T00:00:00Z"}
    return RouteExample("/calendar/availability", options={"params": parameters})


async def list_calendar_events(workspace):
    await factories.create_meeting(workspace.admin)
    await factories.create_absence(workspace.member)
    return RouteExample("/calendar-events")


async def create_calendar_event(workspace):
    body = {
        "kind": "meeting",
        "title": "Brief",
        "start": "2047-05-06T09:00:00Z",
        "end": "2047-05-06T10:00:00Z",
        "attendeeIds": [workspace.member.id],
    }
    return RouteExample("/calendar-events", body)


async def get_calendar_event(workspace):
    meeting = await factories.create_meeting(workspace.admin)
    return RouteExample(f"/calendar-events/{meeting['id']}")


async def update_meeting(workspace):
    meeting = await factories.create_meeting(workspace.admin)
    return RouteExample(
        f"/calendar-events/{meeting['id']}", {"title": "Brief", "updatedAt": meeting["updatedAt"]}
    )


async def cancel_occurrence(workspace):
    meeting = await factories.create_meeting(workspace.admin, repeat="daily")
    return RouteExample(f"/calendar-events/{meeting['id']}/occurrences/2047-05-07")


async def cancel_following_occurrences(workspace):
    return RouteExample(f"{(await cancel_occurrence(workspace)).path}/following")


async def update_occurrence(workspace):
    meeting = await factories.create_meeting(workspace.admin, repeat="daily")
    return RouteExample(
        f"/calendar-events/{meeting['id']}/occurrences/2047-05-07",
        {"title": "Brief", "updatedAt": meeting["updatedAt"]},
    )


async def update_following_occurrences(workspace):
    example = await update_occurrence(workspace)
    return RouteExample(f"{example.path}/following", example.body)


async def update_absence(workspace):
    absence = await factories.create_absence(workspace.admin)
    return RouteExample(
        f"/calendar-events/{absence['id']}/request", {"notes": "Moving", "updatedAt": absence["updatedAt"]}
    )


async def approve_absence(workspace):
    absence = await factories.create_absence(workspace.member)
    return RouteExample(f"/calendar-events/{absence['id']}/approve")


async def reject_absence(workspace):
    absence = await factories.create_absence(workspace.member)
    return RouteExample(f"/calendar-events/{absence['id']}/reject")


delete_calendar_event = get_calendar_event
