from sqlalchemy import ColumnElement, and_, false, true

from crewday.auth.caller import Caller
from crewday.data_jobs.models import DataJob, DataJobKind


def match_visible_jobs(caller: Caller) -> ColumnElement[bool]:
    """Match the caller's own jobs of the kinds that their current role may start."""
    if not caller.is_manager:
        return false()
    is_permitted = true() if caller.is_admin else DataJob.kind == DataJobKind.TRELLO_IMPORT
    return and_(DataJob.creator_id == caller.member_id, is_permitted)
