from crewday.core.jobs import run_job
from crewday.exports.jobs import run_export


async def list_exports(admin):
    return (await admin.fetch_json("GET", "/exports"))["items"]


async def finish_export(admin):
    await run_job(run_export, (await admin.fetch_json("POST", "/exports"))["id"])
    return (await list_exports(admin))[0]
