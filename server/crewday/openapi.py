from typing import Any

from crewday.app import create_api
from crewday.core.errors import FieldCode, list_error_codes


def build_openapi_document() -> dict[str, Any]:
    """Return the API's OpenAPI document, with every error and field code listed as `ErrorCode`."""
    document = create_api().openapi()
    codes = sorted(list_error_codes() | set(FieldCode))
    document["components"]["schemas"]["ErrorCode"] = {"type": "string", "enum": codes}
    return document
