"""The sections that the invoice and the specification share."""

from reportlab.platypus import Flowable, Spacer

from crewday.invoices.documents.context import DocumentContext, format_duration
from crewday.invoices.documents.layout import (
    BODY,
    CONTENT_WIDTH,
    FILL_COLOR,
    FLUSH_LEFT,
    MUTED,
    SECTION_GAP,
    STRONG,
    SUBTITLE,
    TITLE,
    build_paragraph,
    build_table,
)
from crewday.invoices.schemas import InvoiceParty

HALF_WIDTH = CONTENT_WIDTH / 2
FACT_LABEL_WIDTH = 105
MAX_ADDRESS_LINE_COUNT = 6


def build_facts(facts: list[tuple[str, str]], width: float) -> Flowable:
    rows = [[build_paragraph(label, MUTED), build_paragraph(value)] for label, value in facts]
    return build_table(
        rows, [FACT_LABEL_WIDTH, width - FACT_LABEL_WIDTH], FLUSH_LEFT, ("TOPPADDING", (0, 0), (-1, -1), 0)
    )


def build_party(context: DocumentContext, role: str, party: InvoiceParty) -> list[Flowable]:
    # Table cells cannot split across pages, so the address has a bounded number of lines.
    address_lines = party.address.split("\n", MAX_ADDRESS_LINE_COUNT - 1)
    flowables: list[Flowable] = [
        build_paragraph(role, MUTED),
        build_paragraph(party.legal_name, SUBTITLE),
        *map(build_paragraph, address_lines),
    ]
    if party.tax_id:
        flowables.append(build_paragraph(f"{context.labels.tax_id}: {party.tax_id}"))
    return flowables


def build_heading(context: DocumentContext, title: str, *, has_due_date: bool) -> list[Flowable]:
    invoice, labels = context.invoice, context.labels
    facts = []
    if invoice.issue_date:
        facts.append((labels.issue_date, context.format_date(invoice.issue_date)))
    if invoice.due_date and has_due_date:
        facts.append((labels.due_date, context.format_date(invoice.due_date)))
    period = f"{context.format_date(invoice.period_from)} – {context.format_date(invoice.period_to)}"
    facts += [(labels.period, period), (labels.project, invoice.project_name)]

    title_row = [
        [build_paragraph(title, TITLE), build_paragraph(context.marked_number, SUBTITLE)],
        build_facts(facts, HALF_WIDTH),
    ]
    party_row = [
        build_party(context, labels.seller, invoice.seller),
        build_party(context, labels.buyer, invoice.buyer) if invoice.buyer else "",
    ]
    return [
        build_table([title_row], [HALF_WIDTH] * 2, FLUSH_LEFT),
        Spacer(0, SECTION_GAP),
        build_table([party_row], [HALF_WIDTH] * 2, FLUSH_LEFT, ("RIGHTPADDING", (0, 0), (0, 0), 24)),
        Spacer(0, SECTION_GAP),
    ]


def build_totals(context: DocumentContext) -> list[Flowable]:
    invoice, labels = context.invoice, context.labels
    totals = [(f"{labels.total} ({format_duration(invoice.minutes)})", invoice.total)]
    if invoice.tax_rate is not None:
        totals.append((f"{labels.tax} {context.format_percentage(invoice.tax_rate)}", invoice.tax_amount))
        totals.append((labels.gross_total, invoice.gross_total))
    styles = [(BODY, BODY)] * (len(totals) - 1) + [(STRONG, SUBTITLE)]
    rows = [
        [
            build_paragraph(label, label_style),
            build_paragraph(context.format_money(amount), amount_style, align_right=True),
        ]
        for (label, amount), (label_style, amount_style) in zip(totals, styles, strict=True)
    ]
    table = build_table(
        rows,
        [HALF_WIDTH / 2] * 2,
        ("VALIGN", (0, 0), (-1, -1), "MIDDLE"),
        ("BACKGROUND", (0, -1), (-1, -1), FILL_COLOR),
        ("TOPPADDING", (0, -1), (-1, -1), 7),
        ("BOTTOMPADDING", (0, -1), (-1, -1), 7),
    )
    table.hAlign = "RIGHT"
    return [Spacer(0, 10), table, Spacer(0, SECTION_GAP)]
