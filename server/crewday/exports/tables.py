"""Decides which tables, rows and columns a workspace export holds.

A new table needs an entry in `EXPORTED_TABLES` or `EXCLUDED_TABLES`: a test fails until it has one.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, Table, and_, select, union

from crewday.auth.caller import Caller
from crewday.chats.access import match_joined_chats
from crewday.core.models import Model


@dataclass(frozen=True)
class ExportRule:
    # A foreign key: a row is exported only if the row that it refers to is. Defaults to the workspace.
    parent_column: str = "workspace_id"
    omitted_columns: tuple[str, ...] = ()


EXPORTED_TABLES = {
    "assessments": ExportRule(),
    "billing_settings": ExportRule(),
    "boards": ExportRule(),
    "calendar_events": ExportRule(omitted_columns=("remind_from",)),
    "call_participants": ExportRule("call_id"),
    "calls": ExportRule("chat_id"),
    "chat_members": ExportRule(
        "chat_id", omitted_columns=("read_sequence", "unread_count", "is_muted", "hidden_sequence")
    ),
    "chats": ExportRule(),
    "check_ins": ExportRule(),
    "client_contacts": ExportRule(),
    "clients": ExportRule(),
    "comments": ExportRule(),
    "courses": ExportRule(),
    "day_plan_items": ExportRule("member_id"),
    "departments": ExportRule(),
    "development_items": ExportRule(),
    "drive_items": ExportRule(),
    "drives": ExportRule(),
    "files": ExportRule(),
    "invitations": ExportRule(omitted_columns=("token_hash",)),
    "invoice_entries": ExportRule("invoice_id"),
    "invoices": ExportRule(),
    "key_results": ExportRule(),
    "kpi_values": ExportRule("kpi_id"),
    "kpis": ExportRule(),
    "lesson_progress": ExportRule("lesson_id"),
    "lessons": ExportRule(),
    "members": ExportRule(omitted_columns=("account_id",)),
    "messages": ExportRule("chat_id"),
    "objectives": ExportRule(),
    "profile_photos": ExportRule("member_id"),
    "projects": ExportRule(),
    "task_attachments": ExportRule(),
    "task_templates": ExportRule(),
    "tasks": ExportRule(),
    "time_entries": ExportRule(),
    "wiki_pages": ExportRule(),
    "wiki_versions": ExportRule("page_id"),
    "workspaces": ExportRule(omitted_columns=("deleted_at",)),
}

EXCLUDED_TABLES = {
    # Credentials, and data of accounts rather than of a workspace.
    "accounts",
    "auth_sessions",
    "devices",
    "password_resets",
    "sign_ups",
    # Private to one member. Notifications quote chat messages.
    "assistant_messages",
    "course_bookmarks",
    "disabled_notification_kinds",
    "notifications",
    # The server's own queues and state.
    "attempt_counters",
    "data_jobs",
    "outgoing_mail",
    "push_deliveries",
    "socket_connections",
    "stored_responses",
}


def match_files_of_exported_rows(files: Table, caller: Caller) -> ColumnElement[bool]:
    key_selects = [
        select(foreign_key.parent).where(match_exported_rows(table, caller)).correlate(None)
        for table in (Model.metadata.tables[name] for name in EXPORTED_TABLES)
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is files
    ]
    return files.c.id.in_(union(*key_selects))


def match_exported_rows(table: Table, caller: Caller) -> ColumnElement[bool]:
    if table.name == "workspaces":
        return table.c.id == caller.workspace_id
    if table.name == "chats":
        return and_(table.c.workspace_id == caller.workspace_id, match_joined_chats(caller))
    if table.name == "files":
        return and_(table.c.workspace_id == caller.workspace_id, match_files_of_exported_rows(table, caller))
    column = table.c[EXPORTED_TABLES[table.name].parent_column]
    (foreign_key,) = column.foreign_keys
    parent_keys = select(foreign_key.column).where(match_exported_rows(foreign_key.column.table, caller))
    return column.in_(parent_keys.correlate(None))


def select_exported_rows(table_name: str, caller: Caller) -> Select[*tuple[Any, ...]]:
    """Select the exported rows of a table, without its generated columns, which are search indexes."""
    table = Model.metadata.tables[table_name]
    omitted_columns = EXPORTED_TABLES[table_name].omitted_columns
    columns = [column for column in table.columns if not (column.computed or column.name in omitted_columns)]
    return select(*columns).where(match_exported_rows(table, caller)).order_by(*table.primary_key)
