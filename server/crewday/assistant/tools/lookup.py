"""Resolves the names in a tool's arguments to records. A name that fits several records is never guessed."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, literal, or_, select

from crewday.assistant.action_schemas import NamedRecord
from crewday.assistant.dialog import CURRENT_MEMBER, CURRENT_TASK, Choice, UnresolvedArgumentError
from crewday.assistant.matching import match_person_names, match_titles, score_title, split_words
from crewday.assistant.tools.context import ToolContext
from crewday.boards.models import Board
from crewday.chats.models import Chat, ChatKind, ChatMember
from crewday.chats.queries import CHAT_TITLE
from crewday.clients.models import Client
from crewday.core.text_search import match_query
from crewday.members.models import Member
from crewday.projects.models import Project
from crewday.tasks.models import Task
from crewday.tasks.queries import read_task
from crewday.tasks.schemas import TaskRead

MAX_CHOICE_COUNT = 5
MAX_TASK_CANDIDATE_COUNT = 300
MIN_SUGGESTION_SCORE = 0.5
PREFIX_LENGTH = 3


@dataclass(frozen=True)
class Candidate:
    id: UUID
    name: str
    # Tells apart two candidates with one name.
    detail: str | None

    def to_record(self) -> NamedRecord:
        return NamedRecord(id=self.id, name=self.name)


async def fetch_candidates(context: ToolContext, statement: Select[*tuple[Any, ...]]) -> list[Candidate]:
    return [Candidate(*row) for row in await context.session.execute(statement)]


async def list_members(context: ToolContext) -> list[Candidate]:
    statement = select(Member.id, Member.name, Member.email).order_by(Member.name, Member.id)
    return await fetch_candidates(
        context, statement.where(Member.workspace_id == context.caller.workspace_id, Member.active)
    )


async def list_named_records(
    context: ToolContext, model: type[Board | Client | Project], *conditions: ColumnElement[bool]
) -> list[Candidate]:
    statement = select(model.id, model.name, literal("")).order_by(model.name, model.id)
    return await fetch_candidates(
        context, statement.where(model.workspace_id == context.caller.workspace_id, *conditions)
    )


async def list_group_chats(context: ToolContext) -> list[Candidate]:
    statement = select(Chat.id, CHAT_TITLE, literal("")).join_from(Chat, ChatMember).order_by(Chat.id)
    return await fetch_candidates(
        context,
        statement.where(ChatMember.member_id == context.caller.member_id, Chat.kind != ChatKind.PERSONAL),
    )


def match_current_tasks() -> ColumnElement[bool]:
    """Match the open tasks of boards that are not archived."""
    is_archived = exists().where(Board.id == Task.board_id, Board.archived_at.is_not(None))
    return Task.done_at.is_(None) & ~is_archived


async def list_open_tasks(context: ToolContext, condition: ColumnElement[bool]) -> list[Candidate]:
    """List the caller's own tasks first."""
    is_own = func.coalesce(Task.performer_id == context.caller.member_id, False)
    return await fetch_candidates(
        context,
        select(Task.id, Task.title, Member.name)
        .outerjoin(Member, Member.id == Task.performer_id)
        .where(Task.workspace_id == context.caller.workspace_id, condition)
        .where(Task.deleted_at.is_(None), Task.done_at.is_(None))
        .order_by(is_own.desc(), Task.deadline, Task.updated_at.desc())
        .limit(MAX_TASK_CANDIDATE_COUNT),
    )


def build_choice_question(
    context: ToolContext, argument_name: str, key: str, candidates: Sequence[Candidate]
) -> UnresolvedArgumentError:
    name_counts = Counter(candidate.name for candidate in candidates)
    choices: list[Choice] = []
    for number, candidate in enumerate(candidates[:MAX_CHOICE_COUNT], start=1):
        needs_detail = name_counts[candidate.name] > 1 and candidate.detail
        label = f"{candidate.name} ({candidate.detail})" if needs_detail else candidate.name
        is_duplicate = any(choice.label == label for choice in choices)
        choices.append(Choice(label=f"{label} #{number}" if is_duplicate else label, value=str(candidate.id)))
    return UnresolvedArgumentError(argument_name, context.formatter.translate(key), choices)


def pick_candidate(
    context: ToolContext, argument_name: str, reference: str, candidates: list[Candidate], names: list[str]
) -> NamedRecord:
    """Return the one candidate whose id is `reference` or whose name is in `names`."""
    matches = [candidate for candidate in candidates if str(candidate.id) == reference]
    matches = matches or [candidate for candidate in candidates if candidate.name in names]
    if not matches:
        raise context.build_question(argument_name, "questions.not_found", name=reference)
    if len(matches) > 1:
        raise build_choice_question(context, argument_name, "questions.ambiguous", matches)
    return matches[0].to_record()


def resolve_record(
    context: ToolContext, argument_name: str, reference: str, candidates: list[Candidate]
) -> NamedRecord:
    names = match_titles(reference, (candidate.name for candidate in candidates))
    return pick_candidate(context, argument_name, reference, candidates, names)


async def resolve_member(context: ToolContext, argument_name: str, reference: str | None) -> NamedRecord:
    """Return the member that `reference` names, or the caller if it is None."""
    if reference in (None, CURRENT_MEMBER):
        return NamedRecord(id=context.caller.member_id, name=context.caller.name)
    members = await list_members(context)
    names = match_person_names(split_words(reference), (member.name for member in members))
    return pick_candidate(context, argument_name, reference, members, names)


async def resolve_colleagues(context: ToolContext, references: list[str]) -> list[NamedRecord]:
    """Resolve the argument `people`, without the caller and without duplicates."""
    members = {}
    for reference in references:
        try:
            member = await resolve_member(context, "people", reference)
        except UnresolvedArgumentError as error:
            error.remaining_items = [other for other in references if other != reference]
            raise
        members[member.id] = member
    return [member for member in members.values() if member.id != context.caller.member_id]


async def find_referenced_tasks(context: ToolContext, reference: str) -> list[Candidate]:
    if reference == CURRENT_TASK:
        return await list_open_tasks(context, Task.id.in_(context.discussed_task_ids))
    try:
        task_id = UUID(reference)
    except ValueError:
        return await find_tasks_by_title(context, reference)
    return await list_open_tasks(context, Task.id == task_id)


async def find_tasks_by_title(context: ToolContext, reference: str) -> list[Candidate]:
    # Prefixes survive case endings and most typos. The looser filter runs only if the strict one fails.
    prefixes = [word[:PREFIX_LENGTH] for word in split_words(reference)]
    has_every_prefix = match_query(" ".join(prefixes), Task.title)
    has_any_prefix = or_(literal(False), *(match_query(prefix, Task.title) for prefix in prefixes))
    for condition in (has_every_prefix, has_any_prefix):
        tasks = await list_open_tasks(context, condition)
        if titles := match_titles(reference, (task.name for task in tasks), min_score=MIN_SUGGESTION_SCORE):
            matches = [task for task in tasks if task.name in titles]
            if score_title(reference, titles[0]) < 1:
                raise build_choice_question(context, "task", "questions.similar_tasks", matches)
            return matches
    raise context.build_question("task", "questions.task_not_found", name=reference)


async def resolve_task(context: ToolContext, reference: str | None) -> TaskRead:
    """Return the open task that `reference` names by title or id, or as the one just discussed."""
    tasks = await find_referenced_tasks(context, reference) if reference else []
    if len(tasks) == 1:
        return await read_task(context.session, context.caller, tasks[0].id)
    is_own_current = (Task.performer_id == context.caller.member_id) & match_current_tasks()
    choices = tasks or await list_open_tasks(context, is_own_current)
    raise build_choice_question(context, "task", "questions.task", choices)
