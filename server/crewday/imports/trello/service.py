import asyncio

from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.boards.access import get_board
from crewday.boards.events import emit_board_changed
from crewday.boards.service import create_board
from crewday.comments.models import Comment
from crewday.data_jobs.models import DataJob
from crewday.imports.batches import insert_rows
from crewday.imports.schemas import ImportResult
from crewday.imports.trello.document import parse_board
from crewday.imports.trello.plan import build_plan
from crewday.imports.trello.schemas import TrelloImportParameters, TrelloImportPreview
from crewday.imports.uploads import SourceFile
from crewday.tasks.models import Task

MAX_TRELLO_BYTES = 60 * 1024 * 1024


async def preview_board(
    session: AsyncSession, caller: Caller, source: SourceFile, parameters: TrelloImportParameters
) -> TrelloImportPreview:
    document = await asyncio.to_thread(parse_board, source.content)
    return (await build_plan(session, caller, document, parameters)).preview


async def import_board(
    session: AsyncSession, caller: Caller, job: DataJob, source: SourceFile
) -> ImportResult:
    """Create the board and its new tasks. Performers are not notified, and existing tasks do not change."""
    parameters = TrelloImportParameters.model_validate(job.options)
    plan = await build_plan(session, caller, parse_board(source.content), parameters)
    await create_board(session, caller, plan.board)
    await insert_rows(session, job, {Task: plan.task_rows, Comment: plan.comment_rows})
    emit_board_changed(session, await get_board(session, caller, plan.board.id))
    return ImportResult(
        board_id=plan.board.id, task_count=len(plan.task_rows), comment_count=len(plan.comment_rows)
    )
