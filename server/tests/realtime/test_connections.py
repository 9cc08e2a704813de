from datetime import timedelta

import pytest
import socketio

from crewday.auth import tokens
from tests.tasks.factories import create_task


async def test_invalid_token_is_refused(connect_socket):
    with pytest.raises(socketio.exceptions.ConnectionError):
        await connect_socket("invalid")


async def test_task_event_reaches_only_its_workspace(connect_socket, workspace, other_workspace):
    socket = await connect_socket(workspace.colleague.access_token)

    await create_task(other_workspace.member)
    task = await create_task(workspace.member)

    assert await socket.receive_event("task:changed") == {"taskId": task["id"], "boardId": task["boardId"]}


async def test_sign_out_closes_the_socket(connect_socket, workspace):
    socket = await connect_socket(workspace.member.access_token)

    await workspace.member.fetch_json(
        "POST", "/auth/logout", {"refreshToken": workspace.member.refresh_token}
    )

    assert await socket.receive_event("disconnect") == socket.reason.SERVER_DISCONNECT


async def test_socket_closes_when_its_token_expires(connect_socket, workspace, monkeypatch):
    monkeypatch.setattr(tokens, "ACCESS_TOKEN_LIFETIME", timedelta(seconds=3))
    member = await workspace.add_member()

    socket = await connect_socket(member.access_token)

    assert await socket.receive_event("disconnect") == socket.reason.SERVER_DISCONNECT
