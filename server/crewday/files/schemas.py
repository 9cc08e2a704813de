from uuid import UUID

from pydantic import Field

from crewday.core.schemas import Schema


class FileRead(Schema):
    file_key: UUID
    name: str
    size: int
    mime: str
    is_image: bool = Field(description="True if the file has a thumbnail, a width and a height.")
    width: int | None
    height: int | None
