from io import BytesIO

from openpyxl import load_workbook


async def download_sheets(member, report_path, **params):
    """Return the rows of each sheet of a report's XLSX export, keyed by title."""
    response = await member.get(f"{report_path}/xlsx", params=params)
    assert response.is_success, response.text
    return {sheet.title: list(sheet.values) for sheet in load_workbook(BytesIO(response.content))}
