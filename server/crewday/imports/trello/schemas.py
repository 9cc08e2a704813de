from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from crewday.core.schemas import Schema
from crewday.imports.schemas import ImportParameters

PersonMatch = Annotated[
    str, StringConstraints(pattern=r"^[^:\x00]{1,100}:([0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12})?$")
]


class TrelloImportParameters(ImportParameters):
    department_id: UUID | None = Field(
        default=None, description="Defaults to the caller's department, or else to the first by name."
    )
    done_list_id: str | None = Field(
        default=None, description="Defaults to a list with a name such as Done. Empty for no list."
    )
    people: list[PersonMatch] = Field(
        default=[],
        max_length=500,
        description="Overrides of the matches: `<Trello id>:<member id>`, or `<Trello id>:` for none.",
    )


class PreviewList(Schema):
    id: str
    name: str
    card_count: int


class PreviewPerson(Schema):
    id: str
    name: str
    member_id: UUID | None


class Omissions(Schema):
    """Counts of what the import leaves out or changes."""

    archived_lists: int = 0
    archived_cards: int = Field(default=0, description="Includes the open cards of archived lists.")
    attachments: int = 0
    labels: int = Field(default=0, description="Cards that have labels.")
    custom_fields: int = Field(default=0, description="Cards that have custom field values.")
    extra_members: int = Field(
        default=0, description="Cards with several members; one becomes the performer."
    )
    unexported_comments: int = Field(default=0, description="Trello exports only its last 1,000 actions.")
    checklist_items: int = Field(default=0, description="Items past the limit of one checklist.")
    due_dates: int = Field(default=0, description="Dates outside the supported years.")
    shortened_texts: int = 0
    merged_lists: int = Field(default=0, description="Lists past the limit, which share one column.")


class TrelloImportPreview(Schema):
    board_name: str
    existing_board_id: UUID | None = Field(description="Set if this Trello board was imported before.")
    department_id: UUID
    done_list_id: str | None
    lists: list[PreviewList]
    people: list[PreviewPerson]
    new_task_count: int
    existing_task_count: int
    comment_count: int
    checklist_item_count: int
    omissions: Omissions
