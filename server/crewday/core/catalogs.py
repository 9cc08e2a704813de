"""Text that people read on pages and in mail, kept as one TOML file per locale."""

import tomllib
from functools import cache
from importlib.resources import files

from crewday.core.schemas import Locale

Catalog = dict[str, dict[str, str]]


@cache
def load_catalog(package: str, locale: Locale) -> Catalog:
    """Load `<package>/locales/<locale>.toml`. Its values are `str.format` templates."""
    return tomllib.loads((files(package) / "locales" / f"{locale}.toml").read_text(encoding="utf-8"))
