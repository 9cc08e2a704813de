import re
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

from babel.dates import format_date
from babel.numbers import format_currency, format_decimal

from crewday.core.schemas import Locale
from crewday.invoices.documents.labels import LABELS_BY_LOCALE, DocumentLabels
from crewday.invoices.models import InvoiceStatus
from crewday.invoices.schemas import InvoiceRead
from crewday.projects.money import MINUTES_PER_HOUR

DATE_PATTERNS_BY_LOCALE = {Locale.EN: "d MMM y", Locale.UK: "dd.MM.y", Locale.PL: "dd.MM.y"}
# Babel writes "PLN180.00" in English, with no space after a currency's code.
CODE_DIGIT_BOUNDARY = re.compile(r"(?<=[A-Z])(?=\d)")


def format_duration(minutes: int) -> str:
    hours, remaining_minutes = divmod(minutes, MINUTES_PER_HOUR)
    return f"{hours}:{remaining_minutes:02}"


@dataclass(frozen=True)
class DocumentContext:
    """An invoice, with the labels and formats of the document's language."""

    invoice: InvoiceRead
    locale: Locale

    @property
    def labels(self) -> DocumentLabels:
        return LABELS_BY_LOCALE[self.locale]

    @property
    def number(self) -> str:
        return self.invoice.number or self.labels.draft

    @property
    def marked_number(self) -> str:
        is_void = self.invoice.status is InvoiceStatus.VOID
        return f"{self.number} · {self.labels.void}" if is_void else self.number

    def format_date(self, day: date) -> str:
        return format_date(day, DATE_PATTERNS_BY_LOCALE[self.locale], locale=self.locale)

    def format_money(self, amount: Decimal) -> str:
        # Amounts have two decimals in every currency; fewer would hide part of the sum.
        text = format_currency(amount, self.invoice.currency, locale=self.locale, currency_digits=False)
        return CODE_DIGIT_BOUNDARY.sub("\N{NO-BREAK SPACE}", text)

    def format_percentage(self, percentage: Decimal) -> str:
        return f"{format_decimal(percentage, locale=self.locale)}%"


@dataclass(frozen=True)
class WorkRow:
    """One person's minutes on one task on one date."""

    work_date: date
    member_name: str
    minutes: int
