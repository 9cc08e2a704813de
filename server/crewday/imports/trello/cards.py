"""Converts Trello cards into task and comment rows."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, timedelta
from operator import attrgetter
from uuid import UUID, uuid5
from zoneinfo import ZoneInfo

from crewday.boards.columns import LAST_COLUMN_KEY
from crewday.core.clock import get_now
from crewday.core.schemas import MAX_NAME_LENGTH, MAX_TEXT_LENGTH, MAX_YEAR, MIN_YEAR
from crewday.imports.batches import Row
from crewday.imports.text import shorten_text
from crewday.imports.trello.document import TrelloBoard, TrelloCard, TrelloChecklist, TrelloComment
from crewday.imports.trello.schemas import Omissions, PreviewPerson
from crewday.tasks.ordering import POSITION_STEP
from crewday.tasks.schemas import MAX_CHECKLIST_LENGTH


@dataclass(frozen=True)
class Destination:
    board_id: UUID
    column_keys_by_list_id: dict[str, str]
    # New tasks follow this position.
    last_position: float
    importer_id: UUID
    time_zone: str


def build_record_id(namespace: UUID, kind: str, trello_id: str) -> UUID:
    """Derive an id from Trello's, so that a repeated import finds the records of the first one."""
    return uuid5(namespace, f"trello:{kind}:{trello_id}")


class CardConverter:
    """Collects `task_rows`, `comment_rows` and `omissions` as cards are added in their order."""

    def __init__(self, board: TrelloBoard, people: list[PreviewPerson], destination: Destination) -> None:
        self.destination = destination
        self.member_ids = {person.id: person.member_id for person in people}
        self.person_names = {person.id: person.name for person in people}
        self.checklists_by_card_id: dict[str, list[TrelloChecklist]] = defaultdict(list)
        for checklist in sorted(board.checklists, key=attrgetter("pos")):
            self.checklists_by_card_id[checklist.id_card].append(checklist)
        self.comments_by_card_id: dict[str, list[TrelloComment]] = defaultdict(list)
        for comment in sorted(board.comments, key=attrgetter("date")):
            self.comments_by_card_id[comment.data.card.id].append(comment)
        self.task_rows: list[Row] = []
        self.comment_rows: list[Row] = []
        self.omissions = Omissions()

    def add_cards(self, cards_by_task_id: dict[UUID, TrelloCard]) -> None:
        for task_id, card in cards_by_task_id.items():
            self.task_rows.append(self.build_task_row(task_id, card))
            comments = self.comments_by_card_id[card.id]
            self.comment_rows.extend(
                self.build_comment_row(task_id, comment, index)
                for index, comment in enumerate(comments)
                if comment.data.text
            )
            self.omissions.attachments += card.attachment_count
            self.omissions.labels += card.label_count > 0
            self.omissions.custom_fields += card.custom_field_count > 0
            self.omissions.extra_members += len(card.id_members) > 1
            self.omissions.unexported_comments += max(card.badges.comments - len(comments), 0)

    def fit_text(self, text: str, max_length: int) -> str:
        self.omissions.shortened_texts += len(text) > max_length
        return shorten_text(text, max_length)

    def build_task_row(self, task_id: UUID, card: TrelloCard) -> Row:
        status = self.destination.column_keys_by_list_id[card.id_list]
        description = f"{card.name}\n\n{card.desc}".strip() if len(card.name) > MAX_NAME_LENGTH else card.desc
        now = get_now()
        return {
            "id": task_id,
            "board_id": self.destination.board_id,
            "title": shorten_text(card.name, MAX_NAME_LENGTH) or "—",
            "description": self.fit_text(description, MAX_TEXT_LENGTH),
            "status": status,
            "position": self.destination.last_position + (len(self.task_rows) + 1) * POSITION_STEP,
            "checklist": self.build_checklist(card),
            "performer_id": next(filter(None, map(self.member_ids.get, card.id_members)), None),
            "creator_id": self.destination.importer_id,
            "deadline": self.convert_due_date(card),
            "done_at": min(card.date_last_activity or now, now) if status == LAST_COLUMN_KEY else None,
        }

    def convert_due_date(self, card: TrelloCard) -> date | None:
        if card.due is None:
            return None
        if not MIN_YEAR < card.due.year < MAX_YEAR:
            self.omissions.due_dates += 1
            return None
        return card.due.astimezone(ZoneInfo(self.destination.time_zone)).date()

    def build_checklist(self, card: TrelloCard) -> list[Row]:
        """A task has one checklist, so the items of several are prefixed with their checklist's name."""
        checklists = self.checklists_by_card_id[card.id]
        items = [
            (f"{checklist.name}: {item.name}" if len(checklists) > 1 and checklist.name else item.name, item)
            for checklist in checklists
            for item in sorted(checklist.check_items, key=attrgetter("pos"))
            if item.name
        ]
        self.omissions.checklist_items += len(items[MAX_CHECKLIST_LENGTH:])
        return [
            {"title": self.fit_text(title, MAX_NAME_LENGTH), "done": item.state == "complete"}
            for title, item in items[:MAX_CHECKLIST_LENGTH]
        ]

    def build_comment_row(self, task_id: UUID, comment: TrelloComment, index: int) -> Row:
        """The importer can edit the file, so each comment is theirs and only quotes its Trello author."""
        author_name = self.person_names.get(comment.author_id)
        prefix = f"{author_name} (Trello): " if author_name else "Trello: "
        # The offset keeps the order of comments that have the same date.
        created_at = min(comment.date, get_now()) + timedelta(microseconds=index)
        return {
            "task_id": task_id,
            "author_id": self.destination.importer_id,
            "text": self.fit_text(prefix + comment.data.text, MAX_TEXT_LENGTH),
            "created_at": created_at,
            "updated_at": created_at,
        }
