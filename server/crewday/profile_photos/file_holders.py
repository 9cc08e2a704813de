from sqlalchemy import true

from crewday.files.holders import FileHolder
from crewday.profile_photos.models import ProfilePhoto

FILE_HOLDERS = [FileHolder(ProfilePhoto.file_key, lambda _caller: true())]
