import pytest
from sqlalchemy import update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.drives.jobs import delete_expired_items
from crewday.drives.models import DriveItem
from crewday.files.jobs import delete_unattached_files
from crewday.files.models import StoredFile
from crewday.files.settings import get_file_settings
from crewday.trees.trash import RETENTION_PERIOD
from tests.drives.factories import create_file_item, get_company_drive


@pytest.fixture
async def trashed_item(workspace):
    """A file that was uploaded 30 days ago and deleted just now."""
    item = await create_file_item(workspace.member)
    await workspace.member.fetch_json("DELETE", f"/drive-items/{item['id']}")
    async with begin_transaction() as session:
        await session.execute(
            update(StoredFile).filter_by(id=item["fileKey"]).values(created_at=get_now() - RETENTION_PERIOD)
        )
    return item


async def run_clean_up_jobs():
    await run_job(delete_expired_items)
    await run_job(delete_unattached_files)


def is_stored(workspace, item):
    return (get_file_settings().files_directory / workspace.id / item["fileKey"]).exists()


async def test_file_in_the_trash_cannot_be_downloaded(workspace, trashed_item):
    assert (await workspace.colleague.get(f"/files/{trashed_item['fileKey']}")).status_code == 404


async def test_file_in_the_trash_keeps_its_storage(workspace, trashed_item):
    await run_clean_up_jobs()

    assert is_stored(workspace, trashed_item)


async def test_storage_is_freed_after_30_days(workspace, trashed_item):
    async with begin_transaction() as session:
        await session.execute(
            update(DriveItem).filter_by(id=trashed_item["id"]).values(deleted_at=get_now() - RETENTION_PERIOD)
        )

    await run_clean_up_jobs()

    assert not is_stored(workspace, trashed_item)


async def test_drive_reports_its_trash_separately(workspace, trashed_item):
    await create_file_item(workspace.member, b"123")

    drive = await get_company_drive(workspace.admin)

    assert (drive["fileCount"], drive["size"], drive["trashSize"]) == (1, 3, trashed_item["size"])


async def test_emptying_the_trash_deletes_nothing_else(workspace, trashed_item):
    await create_file_item(workspace.member)

    await workspace.admin.fetch_json("DELETE", f"/drives/{trashed_item['driveId']}/trash")

    drive = await get_company_drive(workspace.admin)
    assert (drive["fileCount"], drive["trashSize"]) == (1, 0)
