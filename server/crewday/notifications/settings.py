from functools import cache

from pydantic_settings import BaseSettings


class PushSettings(BaseSettings):
    # The address of the Gorush relay. Without it, notifications travel only over the socket.
    gorush_url: str | None = None
    # The iOS bundle identifier, which APNs calls the topic.
    apns_topic: str | None = None


@cache
def get_push_settings() -> PushSettings:
    return PushSettings()
