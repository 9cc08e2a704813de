"""Writes each log record to stderr as one line of JSON."""

import logging
import re
from contextvars import ContextVar
from datetime import UTC, datetime
from typing import Any

from pydantic_core import to_json

from crewday.core.settings import get_settings

# PostgreSQL quotes the offending row or key on this line, which may hold a password hash or a message.
DATABASE_DETAIL_PATTERN = re.compile(r"^DETAIL: .*$", re.MULTILINE)

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class JsonFormatter(logging.Formatter):
    """Adds the current request id, and the keys that a caller passes as `extra={"fields": {...}}`."""

    def format(self, record: logging.LogRecord) -> str:
        entry = {
            "time": datetime.fromtimestamp(record.created, UTC),
            "level": record.levelname,
            "logger": record.name,
            "message": remove_database_detail(record.getMessage()),
            **getattr(record, "fields", {}),
        }
        if request_id := current_request_id.get():
            entry["request_id"] = request_id
        if record.exc_info:
            entry["exception"] = remove_database_detail(self.formatException(record.exc_info))
        return to_json(entry, fallback=str).decode()


def remove_database_detail(text: str) -> str:
    return DATABASE_DETAIL_PATTERN.sub("DETAIL: [removed]", text)


def build_logging_config() -> dict[str, Any]:
    """Return the `dictConfig`. Libraries stay at WARNING: below it they log URLs and query parameters."""
    return {
        "version": 1,
        "disable_existing_loggers": False,
        "formatters": {"json": {"()": JsonFormatter}},
        "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "json"}},
        "root": {"handlers": ["stderr"], "level": "WARNING"},
        "loggers": {"crewday": {"level": get_settings().log_level}},
    }
