from reportlab.platypus import Flowable, KeepTogether, Spacer

from crewday.invoices.documents.context import DocumentContext, format_duration
from crewday.invoices.documents.layout import (
    CONTENT_WIDTH,
    MUTED,
    STRONG,
    build_paginated_table,
    build_paragraph,
    build_pdf,
)
from crewday.invoices.documents.sections import build_facts, build_heading, build_totals

NUMBER_WIDTH = 34
FIGURE_WIDTHS = (66, 84, 94)


def build_lines(context: DocumentContext) -> Flowable:
    labels = context.labels
    header = [
        build_paragraph(labels.line_number, MUTED),
        build_paragraph(labels.task, MUTED),
        *(
            build_paragraph(label, MUTED, align_right=True)
            for label in (labels.time, labels.rate, labels.amount)
        ),
    ]
    rows = [
        [
            str(number),
            build_paragraph(line.task_title),
            format_duration(line.minutes),
            build_paragraph(context.format_money(line.rate), align_right=True),
            build_paragraph(context.format_money(line.amount), align_right=True),
        ]
        for number, line in enumerate(context.invoice.lines, 1)
    ]
    return build_paginated_table(
        [header, *rows],
        [NUMBER_WIDTH, CONTENT_WIDTH - NUMBER_WIDTH - sum(FIGURE_WIDTHS), *FIGURE_WIDTHS],
        ("ALIGN", (2, 0), (-1, -1), "RIGHT"),
        ("TOPPADDING", (0, 0), (-1, -1), 6),
        ("BOTTOMPADDING", (0, 0), (-1, -1), 6),
        header_row_count=1,
    )


def build_payment_details(context: DocumentContext) -> list[Flowable]:
    invoice, labels = context.invoice, context.labels
    if not invoice.seller.bank_account:
        return []
    facts = [
        (labels.bank_account, invoice.seller.bank_account),
        (labels.bank_name, invoice.seller.bank_name),
        (labels.payment_reference, invoice.number or ""),
    ]
    return [
        build_paragraph(labels.payment_details, STRONG),
        Spacer(0, 6),
        build_facts([(label, value) for label, value in facts if value], CONTENT_WIDTH),
        Spacer(0, 14),
    ]


def render_invoice(context: DocumentContext) -> bytes:
    labels = context.labels
    closing = [
        *build_totals(context),
        *build_payment_details(context),
        build_paragraph(labels.calculation_note, MUTED),
    ]
    heading = build_heading(context, labels.invoice, has_due_date=True)
    return build_pdf(context, labels.invoice, [*heading, build_lines(context), KeepTogether(closing)])
