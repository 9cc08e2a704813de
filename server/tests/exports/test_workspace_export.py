import json
import re
from datetime import timedelta
from io import BytesIO
from zipfile import ZipFile

import pytest
import time_machine
from sqlalchemy import update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.core.models import Model
from crewday.data_jobs.jobs import delete_expired_data_jobs
from crewday.exports.tables import EXCLUDED_TABLES, EXPORTED_TABLES
from crewday.files.models import StoredFile
from crewday.files.storage import delete_objects
from crewday.members.models import Member, Role
from tests.chats.factories import create_personal_chat
from tests.exports.factories import finish_export, list_exports
from tests.files.factories import upload_file
from tests.imports.factories import import_clients, import_trello, load_trello_board
from tests.messages.factories import send_message
from tests.notifications.factories import list_notifications
from tests.support.workspace import UUID_PATTERN

SECRET_COLUMN_PATTERN = re.compile("token|hash|password|secret|credential")


async def download_export(admin):
    """Export the workspace, and return the content of each entry by its path."""
    export = await finish_export(admin)
    with ZipFile(BytesIO((await admin.get(f"/files/{export['file']['fileKey']}")).content)) as archive:
        return {path: archive.read(path) for path in archive.namelist()}


def join_entries(entries):
    return "\n".join(f"{path}\n{content.decode()}" for path, content in entries.items())


async def send_file(sender, recipient, text, name):
    file = await upload_file(sender, text.encode(), name, "text/plain")
    await send_message(sender, await create_personal_chat(sender, recipient), text, fileKey=file["fileKey"])
    return file


def test_every_table_is_either_exported_or_excluded(app):
    assert sorted([*EXPORTED_TABLES, *EXCLUDED_TABLES]) == sorted(Model.metadata.tables)


@pytest.mark.parametrize("table_name", EXPORTED_TABLES)
def test_no_exported_column_is_named_like_a_secret(app, table_name):
    column_names = set(Model.metadata.tables[table_name].columns.keys())

    exported_names = column_names - set(EXPORTED_TABLES[table_name].omitted_columns)

    assert list(filter(SECRET_COLUMN_PATTERN.search, exported_names)) == []


def test_every_table_that_refers_to_a_chat_is_filtered_by_it(app):
    parent_columns = {
        name: (foreign_key.parent.name, rule.parent_column)
        for name, rule in EXPORTED_TABLES.items()
        for foreign_key in Model.metadata.tables[name].foreign_keys
        if foreign_key.column.table.name == "chats"
    }

    assert [name for name, (expected, actual) in parent_columns.items() if actual != expected] == []


async def test_records_are_exported_as_json(workspace):
    await import_trello(workspace.manager, load_trello_board())

    tasks = json.loads((await download_export(workspace.admin))["data/tasks.json"])

    assert len(tasks) == 4
    assert ("Write the brief", workspace.member.id) in [
        (task["title"], task["performerId"]) for task in tasks
    ]


async def test_table_of_several_batches_is_one_json_array(workspace):
    await import_clients(workspace.admin, "Client\n" + "\n".join(f"No. {index}" for index in range(1200)))

    assert len(json.loads((await download_export(workspace.admin))["data/clients.json"])) == 1200


async def test_chat_of_the_admin_is_exported_with_its_files(workspace):
    file = await send_file(workspace.member, workspace.admin, "Terms", "Угода.txt")

    entries = await download_export(workspace.admin)

    assert [message["text"] for message in json.loads(entries["data/messages.json"])] == ["Terms"]
    assert entries[f"files/{file['fileKey']}/Угода.txt"] == b"Terms"


async def test_chat_of_others_is_left_out_with_its_files(workspace):
    await send_file(workspace.member, workspace.colleague, "Confidential", "Confidential.txt")

    entries = await download_export(workspace.admin)

    assert "Confidential" not in join_entries(entries)
    assert json.loads(entries["data/chats.json"]) == json.loads(entries["data/chat_members.json"]) == []


async def test_unattached_upload_is_left_out(workspace):
    await upload_file(workspace.member, b"Confidential", "Confidential.txt", "text/plain")

    assert "Confidential" not in join_entries(await download_export(workspace.admin))


async def test_password_hashes_are_left_out(workspace):
    assert workspace.member.account.password_hash not in join_entries(await download_export(workspace.admin))


async def test_other_workspaces_are_left_out(workspace, other_workspace):
    await import_trello(other_workspace.manager, load_trello_board())
    await send_file(other_workspace.member, other_workspace.admin, "Terms", "Terms.txt")

    exported_ids = UUID_PATTERN.findall(join_entries(await download_export(workspace.admin)))

    assert other_workspace.record_ids.isdisjoint(exported_ids)


async def test_file_that_storage_lost_is_listed_in_the_manifest(workspace):
    file = await send_file(workspace.member, workspace.admin, "Terms", "Terms.txt")
    await delete_objects(StoredFile(id=file["fileKey"], workspace_id=workspace.id))

    manifest = json.loads((await download_export(workspace.admin))["manifest.json"])

    assert manifest["missingFileKeys"] == [file["fileKey"]]


async def test_admin_is_notified_when_the_export_is_ready(workspace):
    await finish_export(workspace.admin)

    (notification,) = await list_notifications(workspace.admin)
    assert notification["title"] == "Your workspace export is ready"


async def test_another_admin_cannot_download_the_archive(workspace):
    other_admin = await workspace.add_member(Role.ADMIN)
    export = await finish_export(workspace.admin)

    assert (await other_admin.get(f"/files/{export['file']['fileKey']}")).status_code == 404


async def test_demoted_admin_cannot_download_the_archive(workspace):
    export = await finish_export(workspace.admin)
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.admin.id).values(role=Role.MANAGER))

    assert (await workspace.admin.get(f"/files/{export['file']['fileKey']}")).status_code == 404


async def test_demoted_admin_cannot_download_an_archive_that_was_replaced(workspace):
    export = await finish_export(workspace.admin)
    await finish_export(workspace.admin)
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.admin.id).values(role=Role.MANAGER))

    assert (await workspace.admin.get(f"/files/{export['file']['fileKey']}")).status_code == 404


async def test_second_request_returns_the_unfinished_export(workspace):
    export = await workspace.admin.fetch_json("POST", "/exports")

    assert await workspace.admin.fetch_json("POST", "/exports") == export


async def test_new_export_replaces_the_previous_one(workspace):
    await finish_export(workspace.admin)

    export = await finish_export(workspace.admin)

    assert await list_exports(workspace.admin) == [export]


async def test_export_expires_after_seven_days(workspace):
    await finish_export(workspace.admin)

    with time_machine.travel(get_now() + timedelta(days=7, minutes=1)):
        await run_job(delete_expired_data_jobs)

    assert await list_exports(workspace.admin) == []


async def test_manager_cannot_export_the_workspace(workspace):
    assert (await workspace.manager.post("/exports")).status_code == 403


async def test_deleted_export_cannot_be_downloaded(workspace):
    export = await finish_export(workspace.admin)

    await workspace.admin.fetch_json("DELETE", f"/exports/{export['id']}")

    assert (await workspace.admin.get(f"/files/{export['file']['fileKey']}")).status_code == 404


async def test_another_admin_cannot_delete_the_export(workspace):
    other_admin = await workspace.add_member(Role.ADMIN)
    export = await finish_export(workspace.admin)

    assert (await other_admin.delete(f"/exports/{export['id']}")).status_code == 404
