"""Fonts, styles and the page template of both documents. Lengths are in points."""

import re
from collections.abc import Sequence
from io import BytesIO
from typing import Any
from xml.sax.saxutils import escape

from font_roboto import font_files
from reportlab.lib.colors import HexColor
from reportlab.lib.enums import TA_RIGHT
from reportlab.lib.pagesizes import A4
from reportlab.lib.styles import ParagraphStyle
from reportlab.pdfbase import pdfmetrics
from reportlab.pdfbase.ttfonts import TTFont
from reportlab.pdfgen.canvas import Canvas
from reportlab.platypus import BaseDocTemplate, Flowable, Frame, LongTable, PageTemplate, Paragraph, Table

from crewday.invoices.documents.context import DocumentContext

REGULAR_FONT = "Roboto"
BOLD_FONT = "RobotoBold"
pdfmetrics.registerFont(TTFont(REGULAR_FONT, font_files[REGULAR_FONT]))
pdfmetrics.registerFont(TTFont(BOLD_FONT, font_files[BOLD_FONT]))

TEXT_COLOR = HexColor("#111827")
MUTED_COLOR = HexColor("#4B5563")
BRAND_COLOR = HexColor("#C2410C")
BORDER_COLOR = HexColor("#E5E7EB")
FILL_COLOR = HexColor("#F4F6F9")

PAGE_WIDTH, PAGE_HEIGHT = A4
MARGIN = 50
CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN
SECTION_GAP = 22
CELL_PADDING = 6

BODY = ParagraphStyle("body", fontName=REGULAR_FONT, fontSize=9.5, leading=13, textColor=TEXT_COLOR)
STRONG = ParagraphStyle("strong", BODY, fontName=BOLD_FONT)
MUTED = ParagraphStyle("muted", BODY, fontSize=8.5, leading=12, textColor=MUTED_COLOR)
TITLE = ParagraphStyle("title", STRONG, fontSize=24, leading=30, textColor=BRAND_COLOR)
SUBTITLE = ParagraphStyle("subtitle", STRONG, fontSize=12, leading=16)

CONTROL_CHARACTERS = re.compile(r"[\x00-\x1f\x7f]")

TableCommand = tuple[Any, ...]
BASE_TABLE_STYLE: list[TableCommand] = [
    ("FONT", (0, 0), (-1, -1), REGULAR_FONT, BODY.fontSize, BODY.leading),
    ("TEXTCOLOR", (0, 0), (-1, -1), TEXT_COLOR),
    ("VALIGN", (0, 0), (-1, -1), "TOP"),
]
FLUSH_LEFT: TableCommand = ("LEFTPADDING", (0, 0), (-1, -1), 0)


def build_paragraph(text: str, style: ParagraphStyle = BODY, *, align_right: bool = False) -> Paragraph:
    """Wrap `text` as it is: ReportLab would read unescaped angle brackets as markup."""
    markup = escape(CONTROL_CHARACTERS.sub(" ", text))
    return Paragraph(markup, ParagraphStyle("right", style, alignment=TA_RIGHT) if align_right else style)


def build_text_cell(text: str, column_width: float) -> Paragraph | str:
    """Return `text` itself if it fits on one line: a table draws strings much faster than paragraphs."""
    text_width = pdfmetrics.stringWidth(text, REGULAR_FONT, BODY.fontSize)
    fits_on_one_line = text.isprintable() and text_width <= column_width - 2 * CELL_PADDING
    return text if fits_on_one_line else build_paragraph(text)


def build_table(rows: Sequence[list[Any]], widths: Sequence[float], *commands: TableCommand) -> Table:
    return Table(rows, widths, style=[*BASE_TABLE_STYLE, *commands])


def build_paginated_table(
    rows: Sequence[list[Any]], widths: Sequence[float], *commands: TableCommand, header_row_count: int
) -> Table:
    """Build a ruled table whose first `header_row_count` rows repeat on each page."""
    style = [
        *BASE_TABLE_STYLE,
        ("BACKGROUND", (0, 0), (-1, 0), FILL_COLOR),
        ("LINEBELOW", (0, 1), (-1, -1), 0.5, BORDER_COLOR),
        *commands,
    ]
    return LongTable(rows, widths, style=style, repeatRows=header_row_count)


def build_pdf(context: DocumentContext, title: str, flowables: list[Flowable]) -> bytes:
    footer_text = f"{title} {context.marked_number}"

    def draw_page_frame(canvas: Canvas, document: BaseDocTemplate) -> None:
        canvas.setFillColor(BRAND_COLOR)
        canvas.rect(0, PAGE_HEIGHT - 6, PAGE_WIDTH, 6, stroke=0, fill=1)
        canvas.setFont(REGULAR_FONT, MUTED.fontSize)
        canvas.setFillColor(MUTED_COLOR)
        canvas.drawString(MARGIN, MARGIN / 2, footer_text)
        canvas.drawRightString(PAGE_WIDTH - MARGIN, MARGIN / 2, f"{context.labels.page} {document.page}")

    frame = Frame(MARGIN, MARGIN, CONTENT_WIDTH, PAGE_HEIGHT - 2 * MARGIN, 0, 0, 0, 0)
    output = BytesIO()
    BaseDocTemplate(
        output,
        pagesize=A4,
        pageTemplates=[PageTemplate(frames=[frame], onPageEnd=draw_page_frame)],
        title=footer_text,
        author=context.invoice.seller.legal_name,
        creator="Crewday",
        lang=context.locale.value,
        initialFontName=REGULAR_FONT,
        # Omits the creation time, so the same invoice always gives the same bytes.
        invariant=True,
    ).build(flowables)
    return output.getvalue()
