import hmac
from base64 import b64encode
from datetime import timedelta
from uuid import UUID

from crewday.calls.schemas import IceConfiguration, IceServer
from crewday.calls.settings import IceSettings, get_ice_settings
from crewday.core.clock import get_now

# A phone fetches one credential per call, and needs it again for each ICE restart.
TURN_CREDENTIAL_LIFETIME = timedelta(hours=12)


def build_turn_server(settings: IceSettings, member_id: UUID) -> IceServer:
    """Return a credential in the format of coturn's `use-auth-secret`."""
    expires_at = get_now() + TURN_CREDENTIAL_LIFETIME
    username = f"{int(expires_at.timestamp())}:{member_id}"
    digest = hmac.digest(settings.turn_secret.get_secret_value().encode(), username.encode(), "sha1")
    return IceServer(urls=settings.turn_urls, username=username, credential=b64encode(digest).decode())


def build_ice_configuration(member_id: UUID) -> IceConfiguration:
    settings = get_ice_settings()
    servers = []
    if settings.stun_urls:
        servers.append(IceServer(urls=settings.stun_urls))
    if settings.turn_urls:
        servers.append(build_turn_server(settings, member_id))
    return IceConfiguration(ice_servers=servers, ice_transport_policy=settings.ice_transport_policy)
