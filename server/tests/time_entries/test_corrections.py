import pytest
from sqlalchemy import update

from crewday.core.database import begin_transaction
from crewday.members.models import Role
from crewday.time_entries.models import TimeEntry
from tests.time_entries.factories import create_entry, format_instant


@pytest.fixture
async def entry(workspace):
    return await create_entry(workspace.member, format_instant("09:00"), format_instant("10:00"))


async def patch_entry(client, entry, **fields):
    return await client.patch(
        f"/time-entries/{entry['id']}", json={"updatedAt": entry["updatedAt"], **fields}
    )


async def test_editing_one_end_keeps_the_other_across_daylight_saving(workspace):
    entry = await create_entry(workspace.member, "2027-03-28T01:30:00+01:00", "2027-03-28T03:30:00+02:00")

    saved = (await patch_entry(workspace.member, entry, startedAt="2027-03-28T01:00:00+01:00")).json()

    assert (saved["stoppedAt"], saved["minutes"]) == (entry["stoppedAt"], 90)


async def test_own_edit_is_not_a_correction(workspace, entry):
    response = await patch_entry(workspace.member, entry, stoppedAt=format_instant("10:30"))

    assert response.json()["correctedById"] is None


@pytest.mark.parametrize("role", ["manager", "admin"])
async def test_correction_records_who_made_it(workspace, entry, role):
    corrector = getattr(workspace, role)

    response = await patch_entry(corrector, entry, stoppedAt=format_instant("10:30"))

    assert response.json()["correctedById"] == corrector.id


async def test_colleague_cannot_correct(workspace, entry):
    assert (await patch_entry(workspace.colleague, entry, billable=False)).status_code == 403


async def test_manager_of_another_department_cannot_correct(workspace, entry):
    other_manager = await workspace.add_member(Role.MANAGER, department_id=await workspace.add_department())

    assert (await patch_entry(other_manager, entry, billable=False)).status_code == 403


async def test_member_deletes_their_own_entry(workspace, entry):
    await workspace.member.fetch_json("DELETE", f"/time-entries/{entry['id']}")

    assert (await workspace.member.fetch_json("GET", "/time-entries"))["items"] == []


async def test_billed_entry_is_read_only(workspace, entry):
    async with begin_transaction() as session:
        await session.execute(update(TimeEntry).filter_by(id=entry["id"]).values(billed=True))
    path = f"/time-entries/{entry['id']}"

    responses = [
        await patch_entry(workspace.admin, entry, billable=False),
        await workspace.admin.post(f"{path}/stop", json={"stoppedAt": format_instant("09:30")}),
        await workspace.admin.delete(path),
    ]

    assert [response.json()["code"] for response in responses] == ["entry_billed"] * 3


async def test_stale_edit_gets_the_server_version(workspace, entry):
    await patch_entry(workspace.manager, entry, stoppedAt=format_instant("09:30"))

    response = await patch_entry(workspace.member, entry, billable=False)

    assert (response.status_code, response.json()["serverRecord"]["minutes"]) == (409, 30)


async def test_edit_that_moves_the_start_past_the_stop_is_refused(workspace, entry):
    response = await patch_entry(workspace.member, entry, startedAt=format_instant("10:01"))

    assert (response.status_code, response.json()["fields"]) == (422, {"stoppedAt": "before_start"})


async def test_colleague_can_neither_stop_nor_delete(workspace, entry):
    path = f"/time-entries/{entry['id']}"

    responses = [
        await workspace.colleague.post(f"{path}/stop", json={"stoppedAt": format_instant("09:30")}),
        await workspace.colleague.delete(path),
    ]

    assert [response.status_code for response in responses] == [403, 403]
