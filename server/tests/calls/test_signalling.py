import pytest

from crewday.chats.models import Chat
from crewday.core.database import begin_transaction
from tests.calls.factories import OFFER, get_state


@pytest.fixture
async def call(initiator, invitee, team_chat):
    return await invitee.accept_call(await initiator.start_call(team_chat))


async def test_signal_reaches_its_recipient(initiator, invitee, call):
    await initiator.send_offer(call, invitee)

    signal = await invitee.socket.receive_event("call:signal")

    assert (signal["peerId"], signal["message"]) == (initiator.peer_id, OFFER)


async def test_signal_does_not_reach_the_rest_of_the_chat(workspace, initiator, invitee, call, connect_phone):
    chat_member = await connect_phone(workspace.manager)

    await initiator.send_offer(call, invitee)
    await initiator.leave_call(call)

    await chat_member.socket.receive_event("call:update")
    assert chat_member.socket.events["call:signal"].empty()


async def test_event_queued_when_its_socket_closes_is_still_handled(initiator, invitee, call):
    payload = {"callId": call["id"], "peerId": invitee.peer_id}
    async with begin_transaction() as session:
        # The heartbeat waits for this lock, and the next event for the heartbeat.
        await session.get_one(Chat, call["chatId"], with_for_update=True)
        await invitee.socket.emit("call:heartbeat", payload)
        await invitee.socket.emit("call:end", payload)
        # An invalid payload is refused without queueing, which shows that both events have arrived.
        await invitee.socket.call("call:end", {})

        await invitee.socket.disconnect()

    assert get_state(await initiator.socket.receive_event("call:update"), invitee.client) == "left"


async def test_member_outside_the_chat_cannot_signal(workspace, initiator, invitee, call, connect_phone):
    outsider = await connect_phone(workspace.admin)

    acknowledgement = await outsider.send_offer(call, invitee, peerId=initiator.peer_id)

    assert acknowledgement["error"]["code"] == "not_found"


async def test_chat_member_who_has_not_joined_cannot_signal(
    workspace, initiator, invitee, call, connect_phone
):
    chat_member = await connect_phone(workspace.manager)

    acknowledgement = await chat_member.send_offer(call, invitee, peerId=initiator.peer_id)

    assert acknowledgement["error"]["code"] == "forbidden"


async def test_peer_who_left_gets_no_signal(initiator, invitee, call):
    await invitee.leave_call(call)

    acknowledgement = await initiator.send_offer(call, invitee)

    assert acknowledgement["error"]["code"] == "not_found"


async def test_peer_id_of_another_participant_is_refused(workspace, initiator, call, connect_phone):
    chat_member = await connect_phone(workspace.manager)

    acknowledgement = await chat_member.emit_event("call:accept", callId=call["id"], peerId=initiator.peer_id)

    assert acknowledgement["error"]["fields"] == {"peerId": "duplicate"}


@pytest.mark.parametrize(
    "event", ["call:invite", "call:accept", "call:decline", "call:end", "call:heartbeat"]
)
async def test_member_outside_the_chat_cannot_reach_the_call(workspace, call, connect_phone, event):
    outsider = await connect_phone(workspace.admin)

    acknowledgement = await outsider.emit_event(event, callId=call["id"], chatId=call["chatId"], kind="audio")

    assert acknowledgement["error"]["code"] == "not_found"


async def test_ongoing_call_is_listed_only_for_its_chat(workspace, call):
    listed_calls = await workspace.manager.fetch_json("GET", "/calls/ongoing")

    assert [listed_call["id"] for listed_call in listed_calls] == [call["id"]]
    assert await workspace.admin.fetch_json("GET", "/calls/ongoing") == []
