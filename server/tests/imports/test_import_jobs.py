import asyncio
from datetime import timedelta

import time_machine
from sqlalchemy import func, select, update

from crewday.core.clock import get_now
from crewday.core.database import begin_transaction
from crewday.core.jobs import run_job
from crewday.data_jobs import service as data_job_service
from crewday.data_jobs.jobs import fail_stalled_data_jobs
from crewday.data_jobs.models import DataJob
from crewday.files.models import StoredFile
from crewday.imports import batches
from crewday.imports.jobs import resend_queued_imports, run_import
from crewday.members.models import Member, Role
from tests.imports.factories import finish_import, import_clients, list_clients_with_contacts, post_clients
from tests.notifications.factories import list_notifications
from tests.support.queries import capture_queries


async def fail_after_first_batch(_job_id, _progress):
    raise ConnectionError("Scripted failure")


async def test_finished_import_reports_what_it_created(workspace):
    job = await import_clients(workspace.admin)

    assert (job["status"], job["progress"]) == ("done", 1)
    assert (job["result"]["clientCount"], job["result"]["contactCount"]) == (3, 3)


async def test_progress_is_visible_before_the_records_are(workspace, monkeypatch):
    observations = []

    async def report_and_observe(job_id, progress):
        await data_job_service.report_progress(job_id, progress)
        job = await workspace.admin.fetch_json("GET", f"/imports/{job_id}")
        observations.append(
            (job["status"], job["progress"], await list_clients_with_contacts(workspace.admin))
        )

    monkeypatch.setattr(batches, "report_progress", report_and_observe)
    await import_clients(workspace.admin)

    assert observations[0] == ("running", 0.5, [])


async def test_failed_import_writes_nothing(workspace, monkeypatch):
    monkeypatch.setattr(batches, "report_progress", fail_after_first_batch)

    job = await import_clients(workspace.admin)

    assert (job["status"], job["errorCode"]) == ("failed", "internal_error")
    assert await list_clients_with_contacts(workspace.admin) == []


async def test_failed_import_notifies_its_creator(workspace, monkeypatch):
    monkeypatch.setattr(batches, "report_progress", fail_after_first_batch)

    job = await import_clients(workspace.admin)

    (notification,) = await list_notifications(workspace.admin)
    assert notification["target"] == {"screen": "ImportProgress", "params": {"importId": job["id"]}}


async def test_refused_file_stores_no_job_and_no_file(workspace):
    await post_clients(workspace.admin, "Phone\n1")

    async with begin_transaction() as session:
        for model in (DataJob, StoredFile):
            assert await session.scalar(select(func.count()).where(model.workspace_id == workspace.id)) == 0


async def test_concurrent_imports_of_one_file_create_no_duplicates(workspace):
    responses = [await post_clients(workspace.admin) for _ in range(2)]

    await asyncio.gather(*(finish_import(workspace.admin, response) for response in responses))

    assert len(await list_clients_with_contacts(workspace.admin)) == 3


async def test_job_that_is_delivered_twice_keeps_its_result(workspace):
    job = await import_clients(workspace.admin)

    await run_job(run_import, job["id"])

    assert await workspace.admin.fetch_json("GET", f"/imports/{job['id']}") == job


async def test_import_fails_if_its_creator_lost_the_role(workspace):
    job_id = (await post_clients(workspace.admin)).json()["id"]
    async with begin_transaction() as session:
        await session.execute(update(Member).filter_by(id=workspace.admin.id).values(role=Role.MANAGER))

    await run_job(run_import, job_id)

    assert await list_clients_with_contacts(workspace.admin) == []


async def test_import_is_hidden_from_other_admins(workspace):
    other_admin = await workspace.add_member(Role.ADMIN)
    job = await import_clients(workspace.admin)

    assert (await other_admin.get(f"/imports/{job['id']}")).status_code == 404


async def test_queued_import_is_enqueued_again(workspace, monkeypatch):
    job_id = (await post_clients(workspace.admin)).json()["id"]
    enqueued_ids = []
    monkeypatch.setattr(data_job_service, "enqueue_job", lambda _session, _job, key: enqueued_ids.append(key))

    with time_machine.travel(get_now() + timedelta(minutes=2)):
        await run_job(resend_queued_imports)

    assert job_id in enqueued_ids


async def test_import_without_progress_for_an_hour_fails(workspace):
    job_id = (await post_clients(workspace.admin)).json()["id"]

    with time_machine.travel(get_now() + timedelta(minutes=61)):
        await run_job(fail_stalled_data_jobs)

    assert (await workspace.admin.fetch_json("GET", f"/imports/{job_id}"))["status"] == "failed"


async def test_query_count_does_not_grow_within_a_batch(workspace, other_workspace):
    query_counts = []
    for admin, row_count in ((workspace.admin, 2), (other_workspace.admin, 200)):
        lines = (f"Client {index},Lena,{index if index % 2 else ''}" for index in range(row_count))
        with capture_queries() as statements:
            await import_clients(admin, "\n".join(["Client,Contact,Phone", *lines]))
        query_counts.append(len(statements))

    assert query_counts[0] == query_counts[1]
