from dataclasses import dataclass
from datetime import date, datetime, time
from zoneinfo import ZoneInfo

from babel import Locale as BabelLocale
from babel.dates import format_skeleton
from babel.lists import format_list

from crewday.core.catalogs import load_catalog
from crewday.core.clock import get_today
from crewday.core.schemas import Locale

BABEL_LOCALES = {Locale.EN: "en_GB", Locale.UK: "uk", Locale.PL: "pl"}
RELATIVE_DAY_KEYS = {-1: "dates.yesterday", 0: "dates.today", 1: "dates.tomorrow"}


@dataclass(frozen=True)
class ReplyFormatter:
    """Writes the parts of an answer in one member's language and time zone."""

    locale: Locale
    time_zone: str

    def translate(self, key: str, **values: object) -> str:
        section, name = key.split(".")
        return load_catalog("crewday.assistant", self.locale)[section][name].format_map(values)

    def translate_plural(self, key: str, count: int, **values: object) -> str:
        plural_form = BabelLocale(self.locale.value).plural_form(count)
        return self.translate(f"{key}_{plural_form}", count=count, **values)

    def format_date(self, day: date, skeleton: str = "MMMd") -> str:
        year_prefix = "" if day.year == get_today(self.time_zone).year else "y"
        midnight = datetime.combine(day, time.min)
        return format_skeleton(year_prefix + skeleton, midnight, locale=BABEL_LOCALES[self.locale])

    def format_day(self, day: date) -> str:
        """Return "today", "tomorrow", "yesterday" or a date with its weekday."""
        key = RELATIVE_DAY_KEYS.get((day - get_today(self.time_zone)).days)
        return self.translate(key) if key else self.format_date(day, "MMMEd")

    def format_period(self, first_day: date, last_day: date) -> str:
        if first_day == last_day:
            return self.format_day(first_day)
        return f"{self.format_date(first_day)} – {self.format_date(last_day)}"

    def format_interval(self, start: datetime, end: datetime) -> str:
        local_start, local_end = (instant.astimezone(ZoneInfo(self.time_zone)) for instant in (start, end))
        return f"{self.format_day(local_start.date())}, {local_start:%H:%M}–{local_end:%H:%M}"

    def format_duration(self, total_minutes: int) -> str:
        hours, minutes = divmod(total_minutes, 60)
        parts = [self.translate("dates.hours", count=hours)] if hours else []
        if minutes or not hours:
            parts.append(self.translate("dates.minutes", count=minutes))
        return " ".join(parts)

    def format_names(self, names: list[str]) -> str:
        return format_list(names, locale=BABEL_LOCALES[self.locale])
