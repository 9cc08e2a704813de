from crewday.drives.access import match_visible_items
from crewday.drives.models import DriveItem
from crewday.files.holders import FileHolder

FILE_HOLDERS = [FileHolder(DriveItem.file_key, match_visible_items)]
