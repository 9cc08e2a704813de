from datetime import UTC, date, datetime, timedelta
from uuid import uuid4

from crewday.calendar.models import Absence, AbsenceStatus, AbsenceType, Meeting, Repeat
from crewday.core.database import begin_transaction
from crewday.core.schemas import Locale
from crewday.members.models import Member, Role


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


async def review_absence(client, absence, action="approve", **body):
    return await client.post(f"/calendar-events/{absence['id']}/{action}", json=body)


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


async def insert_members_with_events(workspace, member_count):
    """Give each new member a weekly meeting and an approved absence in May 2047."""
    start = datetime(2047, 5, 6, 9, tzinfo=UTC)
    member_ids = [uuid4() for _ in range(member_count)]
    async with begin_transaction() as session:
        session.add_all(
            Member(
                id=member_id,
                workspace_id=workspace.id,
                name="Test Member",
                email=f"{member_id}@example.com",
                role=Role.MEMBER,
                locale=Locale.EN,
                time_zone="UTC",
            )
            for member_id in member_ids
        )
        await session.flush()
        for member_id in member_ids:
            columns = {
                "workspace_id": workspace.id,
                "creator_id": member_id,
                "attendee_ids": [member_id],
                "start": start,
                "end": start + timedelta(hours=1),
            }
            session.add(Meeting(**columns, repeat=Repeat.WEEKLY, time_zone="UTC", cancelled_dates=[]))
            session.add(
                Absence(
                    **columns,
                    start_date=date(2047, 5, 6),
                    end_date=date(2047, 5, 6),
                    absence_type=AbsenceType.DAY_OFF,
                    absence_status=AbsenceStatus.APPROVED,
                )
            )
