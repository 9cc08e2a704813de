from uuid import UUID

from reportlab.platypus import Flowable, KeepTogether, Spacer

from crewday.invoices.documents.context import DocumentContext, WorkRow, format_duration
from crewday.invoices.documents.layout import (
    CONTENT_WIDTH,
    FLUSH_LEFT,
    MUTED,
    MUTED_COLOR,
    STRONG,
    build_paginated_table,
    build_paragraph,
    build_pdf,
    build_table,
    build_text_cell,
)
from crewday.invoices.documents.sections import build_heading, build_totals
from crewday.invoices.schemas import InvoiceLine

DATE_WIDTH = 90
TIME_WIDTH = 90
PERSON_WIDTH = CONTENT_WIDTH - DATE_WIDTH - TIME_WIDTH
SIGNATURE_GAP = 50
SIGNATURE_HEIGHT = 44


def build_task_table(
    context: DocumentContext, number: int, line: InvoiceLine, work: list[WorkRow]
) -> Flowable:
    labels = context.labels
    calculation = (
        f"{format_duration(line.minutes)} × {context.format_money(line.rate)}"
        f" = {context.format_money(line.amount)}"
    )
    title_row = [build_paragraph(f"{number}. {line.task_title}", STRONG), "", ""]
    # The title row repeats on each page of a long task; an amount there would read as a second charge.
    amount_row = [build_paragraph(calculation, STRONG, align_right=True), "", ""]
    header = [
        build_paragraph(labels.date, MUTED),
        build_paragraph(labels.person, MUTED),
        build_paragraph(labels.time, MUTED, align_right=True),
    ]
    rows = [
        [
            context.format_date(row.work_date),
            build_text_cell(row.member_name, PERSON_WIDTH),
            format_duration(row.minutes),
        ]
        for row in work
    ]
    return build_paginated_table(
        [title_row, header, *rows, amount_row],
        [DATE_WIDTH, PERSON_WIDTH, TIME_WIDTH],
        ("SPAN", (0, 0), (-1, 0)),
        ("SPAN", (0, -1), (-1, -1)),
        ("NOSPLIT", (0, -2), (-1, -1)),
        ("ALIGN", (2, 0), (2, -1), "RIGHT"),
        ("TOPPADDING", (0, 0), (-1, 0), 6),
        ("BOTTOMPADDING", (0, 0), (-1, 0), 6),
        header_row_count=2,
    )


def build_signatures(context: DocumentContext) -> Flowable:
    labels = context.labels
    caption = build_paragraph(labels.signature, MUTED)
    width = (CONTENT_WIDTH - SIGNATURE_GAP) / 2
    return build_table(
        [
            [build_paragraph(labels.seller, STRONG), "", build_paragraph(labels.buyer, STRONG)],
            [caption, "", caption],
        ],
        [width, SIGNATURE_GAP, width],
        FLUSH_LEFT,
        ("BOTTOMPADDING", (0, 0), (-1, 0), SIGNATURE_HEIGHT),
        ("LINEABOVE", (0, 1), (0, 1), 0.5, MUTED_COLOR),
        ("LINEABOVE", (2, 1), (2, 1), 0.5, MUTED_COLOR),
    )


def render_specification(context: DocumentContext, work_by_task_id: dict[UUID, list[WorkRow]]) -> bytes:
    labels = context.labels
    flowables = build_heading(context, labels.specification, has_due_date=False)
    for number, line in enumerate(context.invoice.lines, 1):
        flowables += [build_task_table(context, number, line, work_by_task_id[line.task_id]), Spacer(0, 10)]
    closing = [
        *build_totals(context),
        build_paragraph(labels.acceptance_note),
        Spacer(0, 14),
        build_signatures(context),
    ]
    return build_pdf(context, labels.specification, [*flowables, KeepTogether(closing)])
