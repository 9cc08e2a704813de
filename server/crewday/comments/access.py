from uuid import UUID

from sqlalchemy import ColumnElement, true
from sqlalchemy.ext.asyncio import AsyncSession

from crewday.auth.caller import Caller
from crewday.comments.models import Comment
from crewday.core.records import get_workspace_record


def match_editable_comments(caller: Caller) -> ColumnElement[bool]:
    return Comment.author_id == caller.member_id


def match_deletable_comments(caller: Caller) -> ColumnElement[bool]:
    return true() if caller.is_manager else match_editable_comments(caller)


async def lock_comment(session: AsyncSession, caller: Caller, comment_id: UUID) -> Comment:
    return await get_workspace_record(session, Comment, caller.workspace_id, comment_id, for_update=True)
