import socketio

from crewday.calls import service
from crewday.calls.schemas import CallDecline, CallInvite, CallLeave, CallPresence, CallSignal
from crewday.calls.settings import get_ice_settings
from crewday.realtime.acknowledgements import register_event_handler


def register_socket_handlers(server: socketio.AsyncServer) -> None:
    # Invalid settings fail at start-up rather than at the first call.
    get_ice_settings()
    register_event_handler(server, "call:invite", CallInvite, service.start_call)
    register_event_handler(server, "call:accept", CallPresence, service.accept_call)
    register_event_handler(server, "call:decline", CallDecline, service.decline_call)
    register_event_handler(server, "call:end", CallLeave, service.leave_call)
    register_event_handler(server, "call:heartbeat", CallPresence, service.record_heartbeat)
    register_event_handler(server, "call:signal", CallSignal, service.relay_signal)
