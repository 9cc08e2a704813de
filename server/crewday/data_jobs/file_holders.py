from crewday.data_jobs.access import match_visible_jobs
from crewday.data_jobs.models import DataJob
from crewday.files.holders import FileHolder

FILE_HOLDERS = [FileHolder(DataJob.file_key, match_visible_jobs)]
