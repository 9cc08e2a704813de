from uuid import UUID

import pytest
import time_machine

from crewday.calls.ice import build_turn_server
from crewday.calls.settings import IceSettings


async def test_no_ice_server_is_a_default(workspace):
    configuration = await workspace.member.fetch_json("GET", "/calls/ice-configuration")

    assert configuration == {"iceServers": [], "iceTransportPolicy": "all"}


@time_machine.travel(1_800_000_000, tick=False)
def test_turn_credential_expires_after_12_hours():
    settings = IceSettings(turn_urls=["turn:127.0.0.1:3478"], turn_secret="secret")

    server = build_turn_server(settings, UUID(int=1))

    assert server.username == "1800043200:00000000-0000-0000-0000-000000000001"
    # printf %s "$username" | openssl dgst -sha1 -hmac secret -binary | base64
    assert server.credential == "vEu2ZKFIPhcBxvSxXPVHjhMqE1A="


def test_turn_urls_require_a_secret():
    with pytest.raises(ValueError, match="TURN_URLS requires TURN_SECRET"):
        IceSettings(turn_urls=["turn:127.0.0.1:3478"])


def test_relay_policy_requires_turn_urls():
    with pytest.raises(ValueError, match="requires TURN_URLS"):
        IceSettings(ice_transport_policy="relay")
