from datetime import datetime

from crewday.data_jobs.schemas import DataJobRead
from crewday.files.schemas import FileRead


class ExportRead(DataJobRead):
    file: FileRead | None
    expires_at: datetime
