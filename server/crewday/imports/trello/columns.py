"""Maps Trello lists to board columns."""

from dataclasses import dataclass

from crewday.boards.columns import DEFAULT_COLUMN_TITLES, FIRST_COLUMN_KEY, LAST_COLUMN_KEY
from crewday.boards.models import Board
from crewday.boards.schemas import MAX_COLUMN_COUNT, MAX_COLUMN_TITLE_LENGTH, ColumnInput
from crewday.core.errors import FieldCode, InvalidInputError
from crewday.core.schemas import Locale
from crewday.imports.text import build_loose_key, build_name_key, shorten_text
from crewday.imports.trello.document import TrelloList

DONE_LIST_NAMES = (
    "done, complete, completed, finished, готово, готові, виконано, виконані, зроблено, завершено, "
    "gotowe, zrobione, zakończone, ukończone, wykonane"
)
DONE_LIST_KEYS = set(map(build_loose_key, DONE_LIST_NAMES.split(",")))


@dataclass(frozen=True)
class ColumnMapping:
    columns: list[ColumnInput]
    column_keys_by_list_id: dict[str, str]
    merged_list_count: int = 0


def resolve_done_list(lists: list[TrelloList], done_list_id: str | None) -> TrelloList | None:
    if done_list_id is None:
        return next((item for item in reversed(lists) if build_loose_key(item.name) in DONE_LIST_KEYS), None)
    done_list = next((item for item in lists if item.id == done_list_id), None)
    if done_list_id and done_list is None:
        raise InvalidInputError(
            f"doneListId {done_list_id!r} is not an open list", fields={"doneListId": FieldCode.NOT_FOUND}
        )
    return done_list


def build_column_title(trello_list: TrelloList) -> str:
    return shorten_text(trello_list.name, MAX_COLUMN_TITLE_LENGTH) or "—"


def map_to_new_columns(
    lists: list[TrelloList], done_list: TrelloList | None, locale: Locale
) -> ColumnMapping:
    """Keep the order of `lists`, with `done_list` last. Lists past the limit share the column before it."""
    default_first_title, *_, default_last_title = DEFAULT_COLUMN_TITLES[locale]
    other_lists = [item for item in lists if item is not done_list]
    titles = [build_column_title(item) for item in other_lists[: MAX_COLUMN_COUNT - 1]]
    columns = [
        ColumnInput(key=f"list_{index}" if index else FIRST_COLUMN_KEY, title=title)
        for index, title in enumerate(titles or [default_first_title])
    ]
    keys = {item.id: columns[min(index, len(columns) - 1)].key for index, item in enumerate(other_lists)}
    if done_list:
        keys[done_list.id] = LAST_COLUMN_KEY
    last_title = build_column_title(done_list) if done_list else default_last_title
    columns.append(ColumnInput(key=LAST_COLUMN_KEY, title=last_title))
    return ColumnMapping(columns, keys, merged_list_count=len(other_lists) - len(titles))


def map_to_existing_columns(
    lists: list[TrelloList], done_list: TrelloList | None, board: Board
) -> ColumnMapping:
    """Match lists to the columns of an earlier import by title. Any other list goes to the first column."""
    keys_by_title = {build_name_key(column["title"]): column["key"] for column in reversed(board.columns)}
    keys = {
        item.id: keys_by_title.get(build_name_key(build_column_title(item)), FIRST_COLUMN_KEY)
        for item in lists
    }
    if done_list:
        keys[done_list.id] = LAST_COLUMN_KEY
    return ColumnMapping([ColumnInput.model_validate(column) for column in board.columns], keys)
