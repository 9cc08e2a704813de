"""The values that pass between the engines, the tools and the stored conversation."""

from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from pydantic import BaseModel, Field

from crewday.assistant.action_schemas import ActionParameters
from crewday.assistant.links import RecordLink

# Argument values that stand for the task just discussed, and for the caller.
CURRENT_TASK = "it"
CURRENT_MEMBER = "me"


class ToolCall(BaseModel):
    name: str
    arguments: dict[str, Any] = Field(default_factory=dict)


class Choice(BaseModel):
    label: str
    value: str


class Question(BaseModel):
    """A tool call that waits for the member to supply one argument."""

    call: ToolCall
    argument_name: str
    choices: list[Choice] = Field(default_factory=list)

    def find_choice(self, text: str) -> Choice | None:
        return next((choice for choice in self.choices if choice.label.lower() == text.lower()), None)

    def complete_call(self, arguments: dict[str, Any]) -> ToolCall:
        return ToolCall(name=self.call.name, arguments=self.call.arguments | arguments)

    def answer_with(self, value: str) -> ToolCall:
        """Set the argument to `value`. For a list, add `value` to the items that are already resolved."""
        current_value = self.call.arguments.get(self.argument_name)
        new_value = [*current_value, value] if isinstance(current_value, list) else value
        return self.complete_call({self.argument_name: new_value})


class DialogState(BaseModel):
    # The tasks of the latest answer that named any.
    task_ids: list[UUID] = Field(default_factory=list)
    question: Question | None = None


@dataclass
class Reply:
    text: str
    links: list[RecordLink] = field(default_factory=list)
    action: ActionParameters | None = None
    question: Question | None = None


class UnresolvedArgumentError(Exception):
    """Raised by a tool whose argument is missing, unknown or ambiguous. `text` asks the member for it."""

    def __init__(self, argument_name: str, text: str, choices: list[Choice] | None = None) -> None:
        super().__init__(f"Argument {argument_name} is unresolved")
        self.argument_name = argument_name
        self.text = text
        self.choices = choices or []
        # For a list argument: its other items.
        self.remaining_items: list[str] | None = None
