"""Follows the backup and restore commands of docs/operations.md."""

import os
import shutil
import subprocess
from dataclasses import dataclass
from pathlib import Path

import psycopg
import pytest
from psycopg import sql

from system_tests.support.deployment import CREWDAY_COMMAND, ApiProcess
from system_tests.support.services import find_program
from tests.chats.factories import create_personal_chat
from tests.files.factories import upload_file
from tests.invoices.factories import create_issued_invoice
from tests.messages.factories import send_message
from tests.support.workspace import PASSWORD


@dataclass
class RestoredCopy:
    settings: dict
    file_key: str


def restore_backup(database_url: str, directory: Path):
    """Back up the current database and files, restore them, and return the settings of the copy."""
    dump_path = directory / "crewday.dump"
    pg_dump, pg_restore = find_program("pg_dump"), find_program("pg_restore")
    subprocess.run(
        [pg_dump, "--format=custom", f"--file={dump_path}", os.environ["DATABASE_URL"]], check=True
    )
    files_directory = shutil.copytree(os.environ["FILES_DIRECTORY"], directory / "files")

    restore_options = ["--no-owner", "--no-privileges", "--single-transaction", f"--dbname={database_url}"]
    subprocess.run([pg_restore, *restore_options, dump_path], check=True)
    settings = {"DATABASE_URL": database_url, "FILES_DIRECTORY": str(files_directory)}
    subprocess.run([*CREWDAY_COMMAND, "migrate"], env=os.environ | settings, check=True)
    return settings


def load_rows_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'").fetchall()
        statement = sql.SQL("SELECT record::text FROM {} AS record ORDER BY 1")
        return {
            name: connection.execute(statement.format(sql.Identifier(name))).fetchall() for (name,) in tables
        }


@pytest.fixture
async def restored_copy(postgres, workspace, tmp_path):
    await create_issued_invoice(workspace.admin)
    chat = await create_personal_chat(workspace.member, workspace.colleague)
    await send_message(workspace.member, chat)
    file = await upload_file(workspace.member, b"Minutes")
    return RestoredCopy(restore_backup(postgres.create_database(), tmp_path), file["fileKey"])


def test_restored_database_has_every_row(restored_copy):
    restored_rows = load_rows_by_table(restored_copy.settings["DATABASE_URL"])

    assert restored_rows["invoices"]
    assert restored_rows == load_rows_by_table(os.environ["DATABASE_URL"])


async def test_members_go_on_working_with_the_restored_copy(
    restored_copy, workspace, start_process, tmp_path
):
    api = await start_process(ApiProcess(tmp_path, restored_copy.settings))
    credentials = {"email": workspace.member.email, "password": PASSWORD}
    task = {"boardId": workspace.board_id, "title": "After the restore"}

    sign_in = await api.send_request(None, "POST", "/auth/login", credentials)
    download = await api.send_request(workspace.member, "GET", f"/files/{restored_copy.file_key}")
    write = await api.send_request(workspace.member, "POST", "/tasks", task)

    assert (sign_in.status_code, download.content, write.status_code) == (200, b"Minutes", 201)
