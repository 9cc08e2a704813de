"""The demo conversations. `Line.minutes_ago` counts back from the moment of seeding."""

from dataclasses import dataclass, field

from crewday.calls.models import CallKind, CallOutcome
from crewday.calls.schemas import CallLineDetails

HOUR = 60
DAY = 24 * HOUR


@dataclass(frozen=True)
class Line:
    minutes_ago: int
    sender: str
    text: str = ""
    file_name: str | None = None
    # The index of the quoted line in the same chat.
    reply_to: int | None = None
    call: CallLineDetails | None = None


@dataclass(frozen=True)
class ChatScript:
    """A chat with no title is personal, and one titled after a client is that client's."""

    title: str
    members: list[str]
    lines: list[Line]
    # How many of the last lines a member has not read.
    unread_counts: dict[str, int] = field(default_factory=dict)


def build_call(kind: CallKind, minutes: int | None = None) -> CallLineDetails:
    """A call with no `minutes` was missed."""
    outcome = CallOutcome.COMPLETED if minutes else CallOutcome.MISSED
    return CallLineDetails(kind=kind, outcome=outcome, duration_seconds=(minutes or 0) * 60)


CHAT_SCRIPTS = [
    ChatScript(
        "",
        ["piotr", "anna"],
        [
            Line(DAY + 95, "anna", "The cart is merged. Checkout is next."),
            Line(DAY + 90, "piotr", "Great, thank you!"),
            Line(DAY + 20, "piotr", call=build_call(CallKind.VIDEO)),
            Line(42, "piotr", "Morning! The client sent the new delivery rules."),
            Line(41, "piotr", file_name="Delivery rules.pdf"),
            Line(37, "anna", "Got it. I’ll fit them into the checkout today."),
            Line(31, "piotr", call=build_call(CallKind.AUDIO, minutes=4)),
            Line(9, "piotr", "Staging is back up: https://staging.balticfoods.example/checkout"),
            Line(8, "piotr", "Can you look at the payment step?"),
        ],
        {"anna": 2},
    ),
    ChatScript(
        "",
        ["olena", "piotr"],
        [
            Line(DAY + 2 * HOUR, "olena", call=build_call(CallKind.VIDEO, minutes=23)),
            Line(3 * HOUR, "olena", "Can we show Baltic Foods the checkout on Thursday?"),
            Line(170, "piotr", "Yes, if the payment step passes testing tomorrow."),
            Line(25, "piotr", "I booked 11:00. Could you send last month’s invoice before that?"),
        ],
        {"olena": 1},
    ),
    ChatScript(
        "",
        ["anna", "tomasz"],
        [
            Line(3 * DAY + 30, "tomasz", "The orders endpoint returns 422 for me. What am I missing?"),
            Line(3 * DAY + 22, "anna", "The postcode is required now. Try 80-831."),
            Line(3 * DAY + 20, "tomasz", "Thanks, that works"),
        ],
    ),
    ChatScript(
        "",
        ["olena", "iryna"],
        [
            Line(DAY + 200, "iryna", "«Світанок» погодив логотип. Просять ще меню до кінця місяця."),
            Line(DAY + 180, "olena", "Чудово! Порахую обсяг і напишу до вечора."),
        ],
    ),
    ChatScript(
        "Design",
        ["olena", "marta", "lucja", "anna"],
        [
            Line(DAY + 60, "olena", "Review is tomorrow at 14:00. Bring whatever is ready."),
            Line(70, "lucja", "Palette for the spring campaign", file_name="Spring palette.png"),
            Line(62, "olena", "The green is lovely. Is there enough contrast for buttons?"),
            Line(35, "lucja", "4.8 to 1 on white, so yes.", reply_to=2),
            Line(33, "marta", "@Anna Shevchuk the empty cart state is ready for you"),
            Line(32, "marta", "New icons are on the drive"),
        ],
        {"anna": 3, "olena": 2},
    ),
    ChatScript(
        "Development",
        ["piotr", "anna", "tomasz", "andrii"],
        [
            Line(DAY + 240, "piotr", "Release is on Thursday. Please merge by Wednesday noon."),
            Line(DAY + 230, "tomasz", "Migracje są gotowe, sprawdzę je jeszcze na kopii bazy."),
            Line(5 * HOUR, "andrii", "Регресію кошика пройдено, знайшов одну помилку з промокодом."),
            Line(290, "anna", "I’ll take the promo code bug.", reply_to=2),
            Line(4 * HOUR, "andrii", "@Piotr Nowak потрібна тестова картка для платежів"),
        ],
        {"piotr": 1},
    ),
    ChatScript(
        "Baltic Foods",
        ["olena", "piotr", "anna", "james"],
        [
            Line(2 * DAY, "james", "They would like parcel lockers as a delivery option before Easter."),
            Line(2 * DAY - 15, "piotr", "About twelve hours of work. Anna, can you confirm?"),
            Line(2 * HOUR, "anna", "Estimate sent this morning"),
        ],
    ),
    ChatScript(
        "Żuraw Logistyka",
        ["olena", "piotr", "tomasz", "james"],
        [
            Line(9 * DAY, "james", "Kierowcy proszą o większe przyciski w panelu."),
            Line(9 * DAY - 40, "tomasz", "Dodam to do najbliższego wydania."),
        ],
    ),
]
