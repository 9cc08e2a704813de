"""The parts of Trello's board JSON that the import reads."""

import json
from typing import Annotated, Any

from pydantic import AwareDatetime, BeforeValidator, Field, ValidationError

from crewday.core.schemas import Instant, Schema
from crewday.imports.errors import NotTrelloExportError, TooManyCardsError
from crewday.imports.text import clean_text

MAX_CARD_COUNT = 20_000

Text = Annotated[str, BeforeValidator(lambda value: clean_text("" if value is None else str(value)))]
ItemCount = Annotated[int, BeforeValidator(lambda items: len(items) if isinstance(items, list) else 0)]


class TrelloRecord(Schema):
    id: Text


class TrelloList(TrelloRecord):
    name: Text
    pos: float = 0
    closed: bool = False


class TrelloBadges(Schema):
    comments: int = 0


class TrelloCard(TrelloRecord):
    id_list: Text
    name: Text
    desc: Text = ""
    pos: float = 0
    closed: bool = False
    due: AwareDatetime | None = None
    date_last_activity: Instant | None = None
    id_members: list[Text] = Field(default_factory=list)
    badges: TrelloBadges = TrelloBadges()
    attachment_count: ItemCount = Field(default=0, alias="attachments")
    label_count: ItemCount = Field(default=0, alias="labels")
    custom_field_count: ItemCount = Field(default=0, alias="customFieldItems")


class TrelloCheckItem(Schema):
    name: Text
    state: str = "incomplete"
    pos: float = 0


class TrelloChecklist(Schema):
    id_card: Text
    name: Text = ""
    pos: float = 0
    check_items: list[TrelloCheckItem] = Field(default_factory=list)


class TrelloMember(TrelloRecord):
    full_name: Text = ""
    username: Text = ""

    @property
    def name(self) -> str:
        return self.full_name or self.username


class TrelloCommentData(Schema):
    text: Text
    card: TrelloRecord


class TrelloComment(Schema):
    date: Instant
    data: TrelloCommentData
    id_member_creator: Text = ""
    member_creator: TrelloMember | None = None

    @property
    def author_id(self) -> str:
        return self.member_creator.id if self.member_creator else self.id_member_creator


def filter_comment_actions(actions: Any) -> Any:
    """Return the comments among `actions`, oldest first. Trello lists the newest first."""
    if not isinstance(actions, list):
        return actions
    return [
        action
        for action in reversed(actions)
        if isinstance(action, dict) and action.get("type") == "commentCard"
    ]


class TrelloBoard(TrelloRecord):
    name: Text
    lists: list[TrelloList]
    cards: list[TrelloCard]
    checklists: list[TrelloChecklist] = Field(default_factory=list)
    members: list[TrelloMember] = Field(default_factory=list)
    comments: Annotated[list[TrelloComment], BeforeValidator(filter_comment_actions)] = Field(
        default_factory=list, alias="actions"
    )


def parse_board(content: bytes) -> TrelloBoard:
    """Blocks while it parses: call it from a thread."""
    try:
        document = json.loads(content)
    except (ValueError, RecursionError) as error:
        raise NotTrelloExportError(f"File is not valid JSON: {error}") from error
    cards = document.get("cards") if isinstance(document, dict) else None
    if not isinstance(cards, list):
        raise NotTrelloExportError("File is not a Trello board export: it has no 'cards' array")
    if len(cards) > MAX_CARD_COUNT:
        raise TooManyCardsError(f"File has {len(cards)} cards, above {MAX_CARD_COUNT}")
    try:
        return TrelloBoard.model_validate(document)
    except ValidationError as error:
        detail = error.errors()[0]
        path = ".".join(map(str, detail["loc"]))
        raise NotTrelloExportError(f"File is not a Trello board export: {path}: {detail['msg']}") from error
