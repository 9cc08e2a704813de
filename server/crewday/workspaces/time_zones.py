from functools import cache
from importlib.resources import files

from babel.dates import get_timezone_location

from crewday.core.schemas import Locale
from crewday.workspaces.schemas import TimeZoneOption


@cache
def list_time_zones(locale: Locale) -> list[TimeZoneOption]:
    """List the zones to offer in a picker: those of zone.tab, which has no obsolete aliases, and UTC."""
    lines = (files("tzdata.zoneinfo") / "zone.tab").read_text(encoding="utf-8").splitlines()
    names = sorted(line.split("\t")[2] for line in lines if not line.startswith("#"))
    options = [
        TimeZoneOption(name=name, label=get_timezone_location(name, locale, return_city=True))
        for name in names
    ]
    return [TimeZoneOption(name="UTC", label="UTC"), *options]
