from functools import cache
from typing import Self

from pydantic import SecretStr, model_validator
from pydantic_settings import BaseSettings

from crewday.calls.schemas import IceTransportPolicy


class IceSettings(BaseSettings):
    stun_urls: list[str] = []
    turn_urls: list[str] = []
    # The `static-auth-secret` of coturn.
    turn_secret: SecretStr = SecretStr("")
    ice_transport_policy: IceTransportPolicy = "all"

    @model_validator(mode="after")
    def validate_turn_settings(self) -> Self:
        if self.turn_urls and not self.turn_secret:
            raise ValueError("TURN_URLS requires TURN_SECRET")
        if self.ice_transport_policy == "relay" and not self.turn_urls:
            raise ValueError("ICE_TRANSPORT_POLICY=relay requires TURN_URLS")
        return self


@cache
def get_ice_settings() -> IceSettings:
    return IceSettings()
