"""One statement for each kind of record, limited to what the caller may see."""

from datetime import timedelta

from sqlalchemy import ScalarSelect, desc, func, select

from crewday.auth.caller import Caller
from crewday.boards.models import Board
from crewday.chats.models import Chat, ChatMember
from crewday.chats.queries import CHAT_TITLE
from crewday.clients.models import Client, ClientContact
from crewday.core.clock import get_now
from crewday.core.text_search import build_excerpt, collate_for_locale, match_folded_query, match_query
from crewday.members.models import Member
from crewday.messages.file_holders import match_visible_messages
from crewday.messages.models import Message
from crewday.projects.models import Project, ProjectStatus
from crewday.search.hits import HitStatement, select_target
from crewday.tasks.models import Task
from crewday.wiki.access import match_visible_pages
from crewday.wiki.models import WikiPage

TRIGRAM_LENGTH = 3
SHORT_QUERY_MESSAGE_AGE = timedelta(days=30)


def select_people(caller: Caller, query: str) -> HitStatement:
    statement = select(
        Member.id,
        Member.name.label("title"),
        Member.position.label("context"),
        Member.email.label("excerpt"),
        select_target("Profile", memberId=Member.id),
    ).where(
        Member.workspace_id == caller.workspace_id,
        Member.active,
        match_query(query, Member.name, Member.position, Member.email),
    )
    is_secondary_match = ~match_query(query, Member.name)
    name = collate_for_locale(Member.name, caller.locale)
    return HitStatement(statement, [is_secondary_match, name, Member.id])


def select_tasks(caller: Caller, query: str) -> HitStatement:
    ranks = [
        match_folded_query(query, Task.folded_title).label("is_title_match"),
        Task.done_at.is_(None).label("is_open"),
        Task.created_at,
        Task.id,
    ]
    # Sorted in a subquery, so that PostgreSQL builds the excerpt and target only for the rows of the page.
    tasks = (
        select(*ranks, Task.title, Task.description, Task.folded_description, Task.board_id)
        .where(
            Task.workspace_id == caller.workspace_id,
            Task.deleted_at.is_(None),
            match_folded_query(query, Task.folded_title, Task.folded_description),
        )
        .order_by(*map(desc, ranks))
        .subquery()
        .c
    )
    statement = select(
        tasks.id,
        tasks.title,
        select(Board.name).where(Board.id == tasks.board_id).label("context"),
        build_excerpt(query, tasks.description, tasks.folded_description).label("excerpt"),
        (~tasks.is_open).label("is_closed"),
        select_target("Task", taskId=tasks.id),
    )
    return HitStatement(
        statement, [tasks.is_title_match, tasks.is_open, tasks.created_at, tasks.id], descending=True
    )


def select_clients(caller: Caller, query: str) -> HitStatement:
    is_archived = Client.archived_at.is_not(None)
    statement = select(
        Client.id,
        Client.name.label("title"),
        func.nullif(Client.legal_name, "").label("context"),
        Client.tax_id.label("excerpt"),
        is_archived.label("is_closed"),
        select_target("Client", clientId=Client.id),
    ).where(
        Client.workspace_id == caller.workspace_id,
        match_query(query, Client.name, Client.legal_name, Client.tax_id),
    )
    return HitStatement(statement, [is_archived, collate_for_locale(Client.name, caller.locale), Client.id])


def select_contacts(caller: Caller, query: str) -> HitStatement:
    statement = (
        select(
            ClientContact.id,
            ClientContact.name.label("title"),
            Client.name.label("context"),
            func.concat_ws(" · ", ClientContact.email, ClientContact.phone).label("excerpt"),
            select_target("Client", clientId=Client.id),
        )
        .join_from(ClientContact, Client)
        .where(
            ClientContact.workspace_id == caller.workspace_id,
            match_query(query, ClientContact.name, ClientContact.email, ClientContact.phone),
        )
    )
    return HitStatement(statement, [collate_for_locale(ClientContact.name, caller.locale), ClientContact.id])


def select_projects(caller: Caller, query: str) -> HitStatement:
    is_closed = Project.status == ProjectStatus.CLOSED
    statement = (
        select(
            Project.id,
            Project.name.label("title"),
            Client.name.label("context"),
            is_closed.label("is_closed"),
            select_target("Project", projectId=Project.id),
        )
        .outerjoin_from(Project, Client)
        .where(Project.workspace_id == caller.workspace_id, match_query(query, Project.name))
    )
    return HitStatement(statement, [is_closed, collate_for_locale(Project.name, caller.locale), Project.id])


def select_chat_title(caller: Caller) -> ScalarSelect[str]:
    """Select the title of the enclosing statement's message's chat, as `caller` sees it."""
    return (
        select(CHAT_TITLE)
        .join_from(Chat, ChatMember)
        .where(Chat.id == Message.chat_id, ChatMember.member_id == caller.member_id)
        .scalar_subquery()
    )


def select_messages(caller: Caller, query: str) -> HitStatement:
    sender_name = select(Member.name).where(Member.id == Message.sender_id).scalar_subquery()
    statement = select(
        Message.id,
        sender_name.label("title"),
        select_chat_title(caller).label("context"),
        build_excerpt(query, Message.text, Message.folded_text).label("excerpt"),
        Message.sender_id,
        Message.created_at,
        select_target("MessageContext", chatId=Message.chat_id, messageId=Message.id),
    ).where(match_visible_messages(caller), match_folded_query(query, Message.folded_text))
    # A query without a trigram cannot use the trigram index, so the index on `created_at` bounds its scan.
    if all(len(word) < TRIGRAM_LENGTH for word in query.split()):
        statement = statement.where(Message.created_at > get_now() - SHORT_QUERY_MESSAGE_AGE)
    return HitStatement(statement, [Message.created_at, Message.id], descending=True)


def select_wiki_pages(caller: Caller, query: str) -> HitStatement:
    statement = select(
        WikiPage.id,
        WikiPage.title,
        build_excerpt(query, WikiPage.plain_text, WikiPage.folded_text).label("excerpt"),
        select_target("WikiPage", pageId=WikiPage.id),
    ).where(
        match_visible_pages(caller), match_folded_query(query, WikiPage.folded_title, WikiPage.folded_text)
    )
    is_title_match = match_folded_query(query, WikiPage.folded_title)
    return HitStatement(statement, [is_title_match, WikiPage.updated_at, WikiPage.id], descending=True)
