from collections.abc import Mapping
from typing import Any

from sqlalchemy import insert
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.core.models import Model
from crewday.data_jobs.models import DataJob
from crewday.data_jobs.service import report_progress

BATCH_SIZE = 1000

Row = dict[str, Any]


async def insert_rows(
    session: AsyncSession, job: DataJob, rows_by_model: Mapping[type[Model], list[Row]]
) -> None:
    """Insert the rows into the job's workspace, model by model, and report progress after each batch."""
    total_count = sum(map(len, rows_by_model.values()))
    inserted_count = 0
    for model, rows in rows_by_model.items():
        # Without `render_nulls`, the ORM splits a batch wherever the null columns differ.
        statement = insert(model).values(workspace_id=job.workspace_id).execution_options(render_nulls=True)
        for start in range(0, len(rows), BATCH_SIZE):
            batch = rows[start : start + BATCH_SIZE]
            await session.execute(statement, batch)
            inserted_count += len(batch)
            await report_progress(job.id, inserted_count / total_count)
