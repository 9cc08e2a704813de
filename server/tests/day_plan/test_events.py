from tests.day_plan.factories import MONDAY, create_planned_task
from tests.time_entries.factories import create_entry, format_instant


async def test_planning_reaches_the_members_other_devices(connect_socket, workspace):
    socket = await connect_socket(workspace.member.access_token)

    await create_planned_task(workspace.member, MONDAY)

    assert await socket.receive_event("day:changed") == {}


async def test_correction_of_an_entry_reaches_its_member(connect_socket, workspace):
    entry = await create_entry(workspace.member, format_instant("09:00"), format_instant("10:00"))
    socket = await connect_socket(workspace.member.access_token)

    await workspace.manager.fetch_json("DELETE", f"/time-entries/{entry['id']}")

    assert await socket.receive_event("day:changed") == {}


async def test_restoring_a_task_reaches_the_members_who_planned_it(connect_socket, workspace):
    task = await create_planned_task(workspace.member, MONDAY)
    await workspace.manager.fetch_json("DELETE", f"/tasks/{task['id']}")
    socket = await connect_socket(workspace.member.access_token)

    await workspace.manager.fetch_json("POST", f"/tasks/{task['id']}/restore")

    assert await socket.receive_event("day:changed") == {}
