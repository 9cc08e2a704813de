"""Each domain declares its kinds and templates at the top level of its own notification_kinds.py."""

from dataclasses import dataclass
from datetime import timedelta
from enum import StrEnum
from functools import cache

from crewday.core.domains import import_domain_modules
from crewday.core.schemas import Locale
from crewday.members.models import Role


@dataclass(frozen=True)
class Translations:
    en: str
    uk: str
    pl: str

    def get_text(self, locale: Locale) -> str:
        text: str = getattr(self, locale.value)
        return text


class NotificationGroup(StrEnum):
    """Chooses a notification's icon, and its section in Settings."""

    CHAT = "chat"
    CALL = "call"
    TASK = "task"
    CALENDAR = "calendar"
    GROWTH = "growth"
    WORKSPACE = "workspace"


class NotificationCategory(StrEnum):
    """Names a set of action buttons that the app registers with the system."""

    INCOMING_CALL = "incoming_call"


@dataclass(frozen=True)
class NotificationKind:
    """One toggle in Settings."""

    name: str
    group: NotificationGroup
    label: Translations
    # The roles that are shown the toggle.
    roles: tuple[Role, ...] = tuple(Role)


@dataclass(frozen=True)
class NotificationTemplate:
    """One wording of a kind. `title` and `body` have `{placeholders}`; a plain string is not translated."""

    kind: NotificationKind
    title: Translations | str
    body: Translations | str
    category: NotificationCategory | None = None
    # A push that could not be delivered within this time is dropped.
    lifetime: timedelta = timedelta(hours=24)
    is_listed: bool = True


@cache
def load_notification_kinds() -> dict[str, NotificationKind]:
    """Return the kinds of all templates by name, in the order of their declaration."""
    return {
        value.kind.name: value.kind
        for module in import_domain_modules("notification_kinds")
        for value in vars(module).values()
        if isinstance(value, NotificationTemplate)
    }
