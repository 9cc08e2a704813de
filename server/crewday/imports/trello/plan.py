"""Works out what importing a Trello board would create."""

import asyncio
from collections import Counter
from dataclasses import dataclass
from operator import attrgetter
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.models import Board
from crewday.boards.schemas import BoardCreate
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.core.schemas import MAX_NAME_LENGTH
from crewday.departments.access import get_department
from crewday.departments.models import Department
from crewday.imports.batches import Row
from crewday.imports.text import shorten_text
from crewday.imports.trello.cards import CardConverter, Destination, build_record_id
from crewday.imports.trello.columns import map_to_existing_columns, map_to_new_columns, resolve_done_list
from crewday.imports.trello.document import TrelloBoard, TrelloCard, TrelloList
from crewday.imports.trello.people import match_people
from crewday.imports.trello.schemas import PreviewList, TrelloImportParameters, TrelloImportPreview
from crewday.tasks.models import Task
from crewday.tasks.movement import validate_not_archived
from crewday.workspaces.time_zone import get_workspace_time_zone


@dataclass(frozen=True)
class BoardPlan:
    board: BoardCreate
    task_rows: list[Row]
    comment_rows: list[Row]
    preview: TrelloImportPreview


async def resolve_department_id(session: AsyncSession, caller: Caller, requested_id: UUID | None) -> UUID:
    if requested_id:
        return (await get_department(session, caller, requested_id, field="departmentId")).id
    department_id = caller.department_id or await session.scalar(
        select(Department.id).filter_by(workspace_id=caller.workspace_id).order_by(Department.name)
    )
    if department_id is None:
        raise InvalidInputError(
            "The workspace has no department", fields={"departmentId": FieldCode.REQUIRED}
        )
    return department_id


async def find_id_namespace(session: AsyncSession, workspace_id: UUID, trello_board_id: str) -> UUID:
    """A deleted board and its tasks keep their ids, so the next import derives its ids from that board's."""
    namespace = workspace_id
    while True:
        board_id = build_record_id(namespace, "board", trello_board_id)
        if not await session.scalar(select(Board.deleted_at).filter_by(id=board_id)):
            return namespace
        namespace = board_id


async def find_imported_board(session: AsyncSession, board_id: UUID) -> Board | None:
    """Load the board of an earlier import, under a shared lock that blocks column edits."""
    board = await session.get(Board, board_id, with_for_update={"read": True})
    if board:
        validate_not_archived(board)
    return board


def list_open_cards(document: TrelloBoard, lists: list[TrelloList]) -> list[TrelloCard]:
    list_indexes = {item.id: index for index, item in enumerate(lists)}
    cards = [card for card in document.cards if not card.closed and card.id_list in list_indexes]
    return sorted(cards, key=lambda card: (list_indexes[card.id_list], card.pos))


async def filter_new_cards(
    session: AsyncSession, namespace: UUID, cards: list[TrelloCard]
) -> dict[UUID, TrelloCard]:
    """Return the cards that have no task yet, by task id. A deleted or moved task still counts."""
    cards_by_task_id = {build_record_id(namespace, "card", card.id): card for card in cards}
    task_ids = literal(list(cards_by_task_id), ARRAY(Uuid))
    for task_id in await session.scalars(select(Task.id).where(Task.id == any_(task_ids))):
        del cards_by_task_id[task_id]
    return cards_by_task_id


async def build_plan(
    session: AsyncSession, caller: Caller, document: TrelloBoard, parameters: TrelloImportParameters
) -> BoardPlan:
    lists = sorted((item for item in document.lists if not item.closed), key=attrgetter("pos"))
    done_list = resolve_done_list(lists, parameters.done_list_id)
    namespace = await find_id_namespace(session, caller.workspace_id, document.id)
    board_id = build_record_id(namespace, "board", document.id)
    if existing_board := await find_imported_board(session, board_id):
        mapping = map_to_existing_columns(lists, done_list, existing_board)
        name = existing_board.name
        department_id = await resolve_department_id(session, caller, existing_board.department_id)
    else:
        mapping = map_to_new_columns(lists, done_list, caller.locale)
        name = shorten_text(document.name, MAX_NAME_LENGTH) or "Trello"
        department_id = await resolve_department_id(session, caller, parameters.department_id)

    cards = list_open_cards(document, lists)
    people = await match_people(session, caller, document, parameters.people)
    destination = Destination(
        board_id=board_id,
        column_keys_by_list_id=mapping.column_keys_by_list_id,
        last_position=await session.scalar(select(func.max(Task.position)).filter_by(board_id=board_id)) or 0,
        importer_id=caller.member_id,
        time_zone=await get_workspace_time_zone(session, caller.workspace_id),
    )
    converter = CardConverter(document, people, destination)
    await asyncio.to_thread(converter.add_cards, await filter_new_cards(session, namespace, cards))
    converter.omissions.archived_lists = len(document.lists) - len(lists)
    converter.omissions.archived_cards = len(document.cards) - len(cards)
    converter.omissions.merged_lists = mapping.merged_list_count

    card_counts = Counter(card.id_list for card in cards)
    preview = TrelloImportPreview(
        board_name=name,
        existing_board_id=board_id if existing_board else None,
        department_id=department_id,
        done_list_id=done_list.id if done_list else None,
        lists=[PreviewList(id=item.id, name=item.name, card_count=card_counts[item.id]) for item in lists],
        people=people,
        new_task_count=len(converter.task_rows),
        existing_task_count=len(cards) - len(converter.task_rows),
        comment_count=len(converter.comment_rows),
        checklist_item_count=sum(len(row["checklist"]) for row in converter.task_rows),
        omissions=converter.omissions,
    )
    board = BoardCreate(id=board_id, department_id=department_id, name=name, columns=mapping.columns)
    return BoardPlan(board, converter.task_rows, converter.comment_rows, preview)
