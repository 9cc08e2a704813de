from typing import Literal

from pydantic import Field

from crewday.core.schemas import Schema


class HealthRead(Schema):
    status: Literal["ok", "degraded", "unavailable"] = Field(
        description="`unavailable` without the database; `degraded` without Redis or file storage."
    )
    database: bool
    redis: bool
    storage: bool
