import asyncio

from tests.calls.factories import advance_clock, get_state, read_last_message
from tests.chats.factories import create_personal_chat, delete_chat, read_chat
from tests.messages.factories import mark_read
from tests.notifications.factories import list_notifications


async def test_invite_rings_for_the_other_member(initiator, invitee, personal_chat):
    await initiator.start_call(personal_chat, "video")

    call = await invitee.socket.receive_event("call:invite")

    assert (call["kind"], call["startedBy"]) == ("video", initiator.client.id)
    assert get_state(call, invitee.client) == "ringing"


async def test_invite_sends_a_notification_with_buttons(initiator, invitee, personal_chat):
    await initiator.start_call(personal_chat, "video")

    notification = await invitee.socket.receive_event("notification:new")

    assert (notification["title"], notification["body"]) == ("Anna Shevchuk", "Incoming video call")
    assert notification["category"] == "incoming_call"


async def test_simultaneous_invites_make_one_call(initiator, invitee, personal_chat):
    await asyncio.gather(initiator.start_call(personal_chat), invitee.start_call(personal_chat))

    [call] = await initiator.client.fetch_json("GET", "/calls/ongoing")

    assert [participant["state"] for participant in call["participants"]] == ["joined", "joined"]


async def test_accepting_stops_the_other_device_ringing(initiator, invitee, personal_chat, connect_phone):
    other_device = await connect_phone(invitee.client)
    call = await initiator.start_call(personal_chat)
    notification = await other_device.socket.receive_event("notification:new")

    await invitee.accept_call(call)

    assert get_state(await other_device.socket.receive_event("call:accept"), invitee.client) == "joined"
    cleared_event = await other_device.socket.receive_event("notification:cleared")
    assert cleared_event["notificationIds"] == [notification["id"]]


async def test_late_decline_on_another_device_changes_nothing(
    initiator, invitee, personal_chat, connect_phone
):
    other_device = await connect_phone(invitee.client)
    accepted_call = await invitee.accept_call(await initiator.start_call(personal_chat))

    call = await other_device.decline_call(accepted_call)

    assert (call["revision"], call["endedAt"]) == (accepted_call["revision"], None)
    assert get_state(call, invitee.client) == "joined"


async def test_declining_ends_a_personal_call(initiator, invitee, personal_chat):
    await invitee.decline_call(await initiator.start_call(personal_chat))

    assert (await initiator.socket.receive_event("call:end"))["outcome"] == "declined"


async def test_call_still_rings_before_45_seconds(initiator, personal_chat):
    call = await initiator.start_call(personal_chat)

    with advance_clock(35):
        assert (await initiator.send_heartbeat(call))["endedAt"] is None


async def test_unanswered_call_ends_as_missed_after_45_seconds(initiator, invitee, personal_chat):
    call = await initiator.start_call(personal_chat)

    with advance_clock(45):
        await initiator.send_heartbeat(call)

    assert (await invitee.socket.receive_event("call:end"))["outcome"] == "missed"


async def test_accepting_an_ended_call_is_refused(initiator, invitee, personal_chat):
    call = await initiator.leave_call(await initiator.start_call(personal_chat))

    acknowledgement = await invitee.emit_event("call:accept", callId=call["id"])

    assert acknowledgement["error"]["code"] == "call_ended"


async def test_missed_call_leaves_an_unread_line(workspace, initiator, personal_chat):
    await initiator.leave_call(await initiator.start_call(personal_chat))

    chat = await read_chat(workspace.colleague, personal_chat)

    assert chat["unreadCount"] == 1
    assert chat["lastMessage"]["details"] == {"kind": "audio", "outcome": "missed", "durationSeconds": 0}


async def test_missed_call_is_in_the_notification_list(workspace, initiator, personal_chat):
    await initiator.leave_call(await initiator.start_call(personal_chat))

    notifications = await list_notifications(workspace.colleague)

    assert [notification["body"] for notification in notifications] == ["Missed audio call"]


async def test_reading_the_chat_reads_its_missed_call(workspace, initiator, personal_chat):
    await initiator.leave_call(await initiator.start_call(personal_chat))

    await mark_read(workspace.colleague, await read_last_message(workspace.colleague, personal_chat))

    [notification] = await list_notifications(workspace.colleague)
    assert notification["readAt"] is not None


async def test_deleting_the_chat_withdraws_its_ringing_notification(initiator, invitee, team_chat):
    await initiator.start_call(team_chat)
    notification = await invitee.socket.receive_event("notification:new")

    await delete_chat(initiator.client, team_chat)

    cleared_event = await invitee.socket.receive_event("notification:cleared")
    assert cleared_event["notificationIds"] == [notification["id"]]


async def test_member_in_another_call_is_busy(workspace, initiator, invitee, personal_chat):
    await invitee.start_call(await create_personal_chat(workspace.colleague, workspace.manager))

    call = await initiator.start_call(personal_chat)

    assert call["outcome"] == "busy"
    assert (await read_last_message(invitee.client, personal_chat))["details"]["outcome"] == "busy"
