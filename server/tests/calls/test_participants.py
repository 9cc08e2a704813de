from crewday.calls.jobs import end_abandoned_calls
from crewday.core.jobs import run_job
from tests.calls.factories import advance_clock, get_state, read_last_message
from tests.chats.factories import create_team_chat, delete_chat, read_chat


async def test_hanging_up_ends_a_personal_call_with_its_duration(initiator, invitee, personal_chat):
    call = await invitee.accept_call(await initiator.start_call(personal_chat))

    with advance_clock(240):
        await invitee.leave_call(call)

    details = (await read_last_message(initiator.client, personal_chat))["details"]
    assert (details["outcome"], details["durationSeconds"] // 60) == ("completed", 4)


async def test_answered_call_is_not_unread(initiator, invitee, personal_chat):
    call = await invitee.accept_call(await initiator.start_call(personal_chat))

    await initiator.leave_call(call)

    assert (await read_chat(invitee.client, personal_chat))["unreadCount"] == 0


async def test_group_call_lasts_until_it_is_empty(initiator, invitee, team_chat):
    call = await invitee.accept_call(await initiator.start_call(team_chat))

    assert (await initiator.leave_call(call))["endedAt"] is None
    assert (await invitee.leave_call(call))["outcome"] == "completed"


async def test_member_who_declined_can_join_later(initiator, invitee, team_chat):
    call = await invitee.decline_call(await initiator.start_call(team_chat))

    assert get_state(await invitee.accept_call(call), invitee.client) == "joined"


async def test_muted_group_chat_does_not_ring(workspace, initiator, team_chat):
    await workspace.manager.fetch_json("PUT", f"/chats/{team_chat['id']}/mute", {"isMuted": True})

    call = await initiator.start_call(team_chat)

    assert workspace.manager.id not in [participant["memberId"] for participant in call["participants"]]


async def test_answered_group_call_stops_ringing_after_45_seconds(workspace, initiator, invitee, team_chat):
    call = await invitee.accept_call(await initiator.start_call(team_chat))

    with advance_clock(45):
        call = await initiator.send_heartbeat(call)

    assert (get_state(call, workspace.manager), call["endedAt"]) == ("missed", None)


async def test_seventh_participant_is_refused(workspace, initiator, connect_phone):
    members = [await workspace.add_member() for _ in range(6)]
    *joining_phones, seventh_phone = [await connect_phone(member) for member in members]
    call = await initiator.start_call(await create_team_chat(initiator.client, *members))
    for phone in joining_phones:
        await phone.accept_call(call)

    acknowledgement = await seventh_phone.emit_event("call:accept", callId=call["id"])

    assert acknowledgement["error"]["code"] == "call_full"


async def test_participant_without_a_heartbeat_is_dropped(initiator, invitee, team_chat):
    call = await invitee.accept_call(await initiator.start_call(team_chat))

    with advance_clock(30):
        call = await initiator.send_heartbeat(call)

    assert (get_state(call, initiator.client), get_state(call, invitee.client)) == ("joined", "left")


async def test_member_removed_from_the_chat_is_dropped(initiator, invitee, team_chat):
    call = await invitee.accept_call(await initiator.start_call(team_chat))

    await initiator.client.fetch_json("DELETE", f"/chats/{team_chat['id']}/members/{invitee.client.id}")

    assert get_state(await initiator.send_heartbeat(call), invitee.client) == "left"


async def test_deleting_the_chat_ends_its_call(initiator, invitee, team_chat):
    await invitee.accept_call(await initiator.start_call(team_chat))

    await delete_chat(initiator.client, team_chat)

    assert (await invitee.socket.receive_event("call:end"))["outcome"] == "completed"
    assert await invitee.client.fetch_json("GET", "/calls/ongoing") == []


async def test_job_ends_an_abandoned_call_at_its_last_heartbeat(initiator, invitee, team_chat):
    await invitee.accept_call(await initiator.start_call(team_chat))

    with advance_clock(600):
        await run_job(end_abandoned_calls)

    details = (await read_last_message(initiator.client, team_chat))["details"]
    assert (details["outcome"], details["durationSeconds"]) == ("completed", 0)


async def test_invite_replaces_an_abandoned_call(initiator, invitee, personal_chat):
    abandoned_call = await initiator.start_call(personal_chat)

    with advance_clock(30):
        call = await invitee.start_call(personal_chat)

    assert call["id"] != abandoned_call["id"]
    assert get_state(call, initiator.client) == "ringing"


async def test_peer_stays_in_the_call_on_a_new_socket(initiator, invitee, personal_chat, connect_socket):
    call = await invitee.accept_call(await initiator.start_call(personal_chat))

    await invitee.socket.disconnect()
    invitee.socket = await connect_socket(invitee.client.access_token)

    assert get_state(await invitee.send_heartbeat(call), invitee.client) == "joined"


async def test_replaced_device_cannot_end_the_call(initiator, invitee, personal_chat, connect_phone):
    call = await invitee.accept_call(await initiator.start_call(personal_chat))
    other_device = await connect_phone(invitee.client)
    await other_device.accept_call(call)

    assert (await invitee.leave_call(call))["endedAt"] is None


async def test_muting_reaches_the_other_participants(initiator, invitee, personal_chat):
    call = await invitee.accept_call(await initiator.start_call(personal_chat))

    await invitee.send_heartbeat(call, isMuted=True)

    participants = (await initiator.socket.receive_event("call:update"))["participants"]
    assert [item["memberId"] for item in participants if item["isMuted"]] == [invitee.client.id]
