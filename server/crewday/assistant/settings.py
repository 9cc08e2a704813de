from functools import cache

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings


class AssistantSettings(BaseSettings):
    # The base address of a chat-completions API, such as http://llm:8080/v1. Unset: the built-in engine.
    assistant_model_url: str | None = None
    assistant_model_name: str = "default"
    assistant_model_api_key: SecretStr | None = None
    # For all steps of one answer. The maximum leaves the built-in engine time within the app's 15 s.
    assistant_model_timeout_seconds: float = Field(default=10, gt=0, le=12)


@cache
def get_assistant_settings() -> AssistantSettings:
    return AssistantSettings()
