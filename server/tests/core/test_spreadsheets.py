from decimal import Decimal
from io import BytesIO

import pytest
from openpyxl import load_workbook

from crewday.core.spreadsheets import Column, Sheet, build_workbook


def write_and_read_cell(value):
    content = build_workbook([Sheet("Data", [Column("Value")], [[value]])])
    return load_workbook(BytesIO(content))["Data"]["A2"]


@pytest.mark.parametrize("text", ["=1+1", "+48 600", "-5", "@SUM(A1)", "#N/A", "007", "Łucja Ґалина"])
def test_text_stays_text(text):
    cell = write_and_read_cell(text)

    assert (cell.data_type, cell.value) == ("s", text)


def test_characters_that_xml_forbids_are_dropped():
    assert write_and_read_cell("a\x0bb\uffff").value == "ab"


def test_decimal_is_a_number():
    cell = write_and_read_cell(Decimal("16.13"))

    assert (cell.data_type, cell.value) == ("n", 16.13)
