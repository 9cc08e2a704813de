"""Matches Trello members to workspace members. Trello's export holds no email addresses."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.core.records import build_not_found_error
from crewday.imports.text import build_loose_key
from crewday.imports.trello.document import TrelloBoard, TrelloMember
from crewday.imports.trello.schemas import PreviewPerson
from crewday.members.models import Member


def build_person_key(name: str) -> str:
    """Return a key that ignores the order of the first and last name."""
    return " ".join(sorted(map(build_loose_key, name.split())))


def list_trello_members(board: TrelloBoard) -> list[TrelloMember]:
    """Return the board's members, and the authors of comments who have left it."""
    authors = [comment.member_creator for comment in board.comments if comment.member_creator]
    return list({person.id: person for person in [*board.members, *authors]}.values())


def parse_overrides(overrides: list[str], active_ids: set[UUID]) -> dict[str, UUID | None]:
    pairs = (override.split(":") for override in overrides)
    member_ids = {trello_id: UUID(member_id) if member_id else None for trello_id, member_id in pairs}
    for member_id in member_ids.values():
        if member_id and member_id not in active_ids:
            raise build_not_found_error(Member, member_id, "people")
    return member_ids


async def match_people(
    session: AsyncSession, caller: Caller, board: TrelloBoard, overrides: list[str]
) -> list[PreviewPerson]:
    """Match by full name, or else by a username equal to an email's local part. A tie matches nobody."""
    result = await session.execute(
        select(Member.id, Member.name, Member.email).filter_by(workspace_id=caller.workspace_id, active=True)
    )
    members = result.all()
    ids_by_name: dict[str, list[UUID]] = defaultdict(list)
    ids_by_username: dict[str, list[UUID]] = defaultdict(list)
    for member in members:
        ids_by_name[build_person_key(member.name)].append(member.id)
        ids_by_username[build_loose_key(member.email.partition("@")[0])].append(member.id)
    overridden_ids = parse_overrides(overrides, {member.id for member in members})

    def find_member_id(person: TrelloMember) -> UUID | None:
        ids = ids_by_name[build_person_key(person.name)] or ids_by_username[build_loose_key(person.username)]
        return overridden_ids.get(person.id, ids[0] if len(ids) == 1 else None)

    return [
        PreviewPerson(id=person.id, name=person.name, member_id=find_member_id(person))
        for person in list_trello_members(board)
    ]
