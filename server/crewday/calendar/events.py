from sqlalchemy.ext.asyncio import AsyncSession

from crewday.calendar.models import CalendarEvent
from crewday.calendar.schemas import CalendarChangedEvent
from crewday.realtime.events import emit_to_workspace


def emit_calendar_changed(session: AsyncSession, event: CalendarEvent) -> None:
    """The payload has only the id: the visible fields differ by reader."""
    emit_to_workspace(
        session, event.workspace_id, "calendar:changed", CalendarChangedEvent(event_id=event.id)
    )
