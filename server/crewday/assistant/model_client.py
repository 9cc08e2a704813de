"""The chat-completions protocol, with the deviations of llama.cpp and Ollama."""

import asyncio
from functools import cache
from typing import Any

import httpx
from pydantic import BaseModel, Field, ValidationError

from crewday.assistant.settings import get_assistant_settings
from crewday.assistant.tools.registry import TOOLS

MAX_ANSWER_TOKEN_COUNT = 400
# Validation keywords are left out to save context: the server validates the arguments itself.
SCHEMA_KEYWORDS = {"type", "format", "enum"}


class ModelError(Exception):
    """The model gave no usable answer. The message never holds workspace content."""


class ModelFunction(BaseModel):
    name: str
    # A JSON string, an object or missing, depending on the server.
    arguments: Any = None


class ModelToolCall(BaseModel):
    id: str | None = None
    function: ModelFunction


class ModelMessage(BaseModel):
    content: str | None = None
    tool_calls: list[ModelToolCall] | None = None


class ModelChoice(BaseModel):
    message: ModelMessage


class Completion(BaseModel):
    choices: list[ModelChoice] = Field(min_length=1)


def simplify_property(schema: dict[str, Any], definitions: dict[str, Any]) -> dict[str, Any]:
    """Inline `$ref` and drop the null variant, which the templates of small models do not render."""
    if "anyOf" in schema:
        schema = schema["anyOf"][0]
    if "$ref" in schema:
        schema = definitions[schema["$ref"].rsplit("/", 1)[1]]
    simplified = {keyword: value for keyword, value in schema.items() if keyword in SCHEMA_KEYWORDS}
    if "items" in schema:
        simplified["items"] = simplify_property(schema["items"], definitions)
    return simplified


@cache
def build_tool_definitions() -> list[dict[str, Any]]:
    definitions = []
    for name, tool in TOOLS.items():
        schema = tool.arguments_schema.model_json_schema()
        properties = {
            key: simplify_property(value, schema.get("$defs", {}))
            for key, value in schema["properties"].items()
        }
        parameters = {"type": "object", "properties": properties}
        function = {"name": name, "description": tool.description, "parameters": parameters}
        definitions.append({"type": "function", "function": function})
    return definitions


def create_model_client() -> httpx.AsyncClient:
    settings = get_assistant_settings()
    api_key = settings.assistant_model_api_key
    return httpx.AsyncClient(
        base_url=settings.assistant_model_url or "",
        headers={"Authorization": f"Bearer {api_key.get_secret_value()}"} if api_key else {},
        timeout=None,
    )


async def request_completion(
    client: httpx.AsyncClient, messages: list[dict[str, Any]], deadline: float
) -> ModelMessage:
    """`deadline` is a time of the event loop's clock. No `tool_choice` is sent: Ollama has none."""
    body = {
        "model": get_assistant_settings().assistant_model_name,
        "messages": messages,
        "tools": build_tool_definitions(),
        "temperature": 0,
        "max_tokens": MAX_ANSWER_TOKEN_COUNT,
        "stream": False,
    }
    try:
        async with asyncio.timeout_at(deadline):
            response = await client.post("chat/completions", json=body)
        response.raise_for_status()
        return Completion.model_validate_json(response.content).choices[0].message
    except (TimeoutError, httpx.HTTPError) as error:
        raise ModelError(f"The request failed with {error!r}") from error
    except ValidationError as error:
        raise ModelError("The response is not a chat completion") from error
