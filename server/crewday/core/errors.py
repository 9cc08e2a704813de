"""Errors that reach the client. A domain declares its own subclasses; the app translates every `code`."""

from enum import StrEnum
from typing import Any, ClassVar

from pydantic import BaseModel

from crewday.core.schemas import Schema


class FieldCode(StrEnum):
    REQUIRED = "required"
    INVALID = "invalid"
    TOO_SHORT = "too_short"
    TOO_LONG = "too_long"
    TOO_SMALL = "too_small"
    TOO_BIG = "too_big"
    NOT_FOUND = "not_found"
    DUPLICATE = "duplicate"
    BEFORE_START = "before_start"


class ErrorBody(Schema):
    code: str
    message: str
    fields: dict[str, str] | None = None
    server_record: dict[str, Any] | None = None


class ApiError(Exception):
    status_code: ClassVar[int] = 500
    code: ClassVar[str] = "internal_error"

    def __init__(
        self, message: str, *, fields: dict[str, str] | None = None, server_record: BaseModel | None = None
    ) -> None:
        """`fields` maps a camelCase request field to a `FieldCode` or to an error's `code`."""
        super().__init__(message)
        self.body = ErrorBody(
            code=self.code,
            message=message,
            fields=fields,
            server_record=server_record.model_dump(mode="json") if server_record else None,
        )


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"


class InvalidInputError(ApiError):
    status_code = 422
    code = "invalid_input"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"


class UnavailableError(ApiError):
    status_code = 503
    code = "unavailable"


def list_error_codes(error_class: type[ApiError] = ApiError) -> set[str]:
    return {error_class.code}.union(*map(list_error_codes, error_class.__subclasses__()))


def build_conflict_error(server_record: BaseModel) -> ConflictError:
    return ConflictError("updatedAt does not match the stored version", server_record=server_record)
