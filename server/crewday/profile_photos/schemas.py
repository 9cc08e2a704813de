from uuid import UUID

from crewday.core.schemas import Schema


class ProfilePhotoUpdate(Schema):
    file_key: UUID
