"""Converts every exception into the one error body of the API."""

import logging

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic_core import ErrorDetails
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from crewday.core.errors import (
    ApiError,
    FieldCode,
    InvalidInputError,
    NotFoundError,
    UnavailableError,
)

logger = logging.getLogger(__name__)

FIELD_CODES_BY_PYDANTIC_TYPE = {
    "missing": FieldCode.REQUIRED,
    "string_too_short": FieldCode.TOO_SHORT,
    "too_short": FieldCode.TOO_SHORT,
    "string_too_long": FieldCode.TOO_LONG,
    "too_long": FieldCode.TOO_LONG,
    "greater_than": FieldCode.TOO_SMALL,
    "greater_than_equal": FieldCode.TOO_SMALL,
    "less_than": FieldCode.TOO_BIG,
    "less_than_equal": FieldCode.TOO_BIG,
}
MAX_REPORTED_FIELD_COUNT = 50


def build_error_response(error: ApiError, status_code: int | None = None) -> Response:
    omitted_fields = {name for name, value in error.body if value is None}
    return Response(
        error.body.model_dump_json(exclude=omitted_fields),
        status_code or error.status_code,
        media_type="application/json",
    )


def get_field_code(detail: ErrorDetails) -> FieldCode:
    if detail.get("ctx", {}).get("min_length") == 1:
        return FieldCode.REQUIRED
    return FIELD_CODES_BY_PYDANTIC_TYPE.get(detail["type"], FieldCode.INVALID)


def get_field_path(detail: ErrorDetails) -> str:
    source, *path = detail["loc"]
    return ".".join(map(str, path or [source]))


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> Response:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_request: Request, error: RequestValidationError) -> Response:
        details = error.errors()[:MAX_REPORTED_FIELD_COUNT]
        message = "; ".join(f"{get_field_path(detail)}: {detail['msg']}" for detail in details)
        fields: dict[str, str] = {get_field_path(detail): get_field_code(detail) for detail in details}
        return build_error_response(InvalidInputError(message, fields=fields))

    @app.exception_handler(HTTPException)
    async def handle_http_exception(_request: Request, error: HTTPException) -> Response:
        # FastAPI wraps any exception raised while it reads the body in a 400.
        if isinstance(error.__cause__, ApiError):
            return build_error_response(error.__cause__)
        error_class = NotFoundError if error.status_code == 404 else InvalidInputError
        response = build_error_response(error_class(error.detail), error.status_code)
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(DataError)
    async def handle_data_error(_request: Request, _error: DataError) -> Response:
        return build_error_response(InvalidInputError("A value is outside the range that can be stored"))

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(_request: Request, error: Exception) -> Response:
        logger.error("The database did not complete the request: %s", error)
        return build_error_response(UnavailableError("The database did not complete the request"))

    @app.exception_handler(Exception)
    async def handle_unexpected_error(_request: Request, _error: Exception) -> Response:
        return build_error_response(ApiError("Unexpected server error"))
