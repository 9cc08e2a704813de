from io import BytesIO

import pytest
from pypdf import PdfReader

from crewday.invoices.documents.layout import BOLD_FONT, REGULAR_FONT, pdfmetrics
from tests.clients.factories import create_client
from tests.invoices.factories import create_draft, create_issued_invoice, patch_settings, run_action
from tests.projects.factories import create_project, log_minutes
from tests.tasks.factories import create_task, patch_task

KINDS = ["invoice", "specification"]


async def download_pdf(admin, invoice, **params):
    response = await admin.get(f"/invoices/{invoice['id']}/pdf", params=params)
    assert response.headers["content-type"] == "application/pdf"
    return response


async def extract_pages(admin, invoice, **params):
    """Return the text of each page, with every run of white space as one space."""
    reader = PdfReader(BytesIO((await download_pdf(admin, invoice, **params)).content))
    return [" ".join(page.extract_text().split()) for page in reader.pages]


def list_missing_texts(expected_texts, page):
    return [text for text in expected_texts if text not in page]


async def create_draft_with_titles(admin, titles):
    project = await create_project(admin)
    for title in titles:
        task = await create_task(admin, projectId=project["id"], title=title)
        await log_minutes(admin, task, 50)
    return await create_draft(admin, task)


@pytest.mark.parametrize("font_name", [REGULAR_FONT, BOLD_FONT])
def test_font_covers_the_three_alphabets_and_currency_signs(font_name):
    glyphs = pdfmetrics.getFont(font_name).face.charToGlyph

    assert [
        character for character in "ҐґЄєІіЇїʼ’ĄąĆćĘęŁłŃńÓóŚśŹźŻż₴€£×÷" if ord(character) not in glyphs
    ] == []


@pytest.mark.parametrize(
    ("locale", "currency", "expected_texts"),
    [
        ("en", "EUR", ["Invoice", "1 May 2027 – 31 May 2027", "0:30 €2,800.00 €1,400.00"]),
        ("en", "PLN", ["0:30 PLN 2,800.00 PLN 1,400.00"]),
        ("uk", "UAH", ["Рахунок", "01.05.2027 – 31.05.2027", "0:30 2 800,00 ₴ 1 400,00 ₴"]),
        ("pl", "PLN", ["Faktura", "Termin płatności", "0:30 2 800,00 zł 1 400,00 zł"]),
    ],
)
async def test_invoice_is_written_in_the_chosen_language(workspace, locale, currency, expected_texts):
    invoice = await create_issued_invoice(workspace.admin, hourlyRate="2800", currency=currency)

    [page] = await extract_pages(workspace.admin, invoice, locale=locale)

    assert list_missing_texts([invoice["number"], *expected_texts], page) == []


async def test_invoice_has_the_parties_bank_account_and_tax(workspace):
    await patch_settings(
        workspace.admin, legalName="Północ sp. z o.o.", bankAccount="PL00 1234", taxRate="23"
    )
    client = await create_client(workspace.admin, legalName="ТОВ «Ґрунт»", taxId="12345678", address="Київ")
    invoice = await create_issued_invoice(workspace.admin, clientId=client["id"])

    [page] = await extract_pages(workspace.admin, invoice)

    expected_texts = [
        "Północ sp. z o.o.",
        "ТОВ «Ґрунт» Київ Tax ID: 12345678",
        "PL00 1234",
        "Tax 23% €4.60",
        "€24.60",
    ]
    assert list_missing_texts(expected_texts, page) == []


@pytest.mark.parametrize(
    ("locale", "expected_texts"),
    [
        (
            "en",
            ["Specification", "3 May 2027 Anna Shevchuk 0:50", "4 May 2027 Tomasz Baran 1:00", "signature"],
        ),
        ("uk", ["Специфікація", "03.05.2027 Anna Shevchuk 0:50", "Ім’я, дата й підпис"]),
        ("pl", ["Specyfikacja", "03.05.2027 Anna Shevchuk 0:50", "Imię i nazwisko, data, podpis"]),
    ],
)
async def test_specification_lists_work_by_date_and_person(workspace, task, entry, locale, expected_texts):
    await log_minutes(workspace.member, task, 20)
    await log_minutes(workspace.colleague, task, 60, "2027-05-04T09:00:00Z")
    draft = await create_draft(workspace.admin, task)

    [page] = await extract_pages(workspace.admin, draft, kind="specification", locale=locale)

    assert list_missing_texts([task["title"], *expected_texts], page) == []


@pytest.mark.parametrize("kind", KINDS)
@pytest.mark.parametrize("title", ["<b>R&D</b> <br/> &amp;", " ".join(["Żółć їжак"] * 20), "W" * 200])
async def test_title_is_printed_whole_and_as_text(workspace, kind, title):
    draft = await create_draft_with_titles(workspace.admin, [title])

    [page] = await extract_pages(workspace.admin, draft, kind=kind)

    assert title.replace(" ", "") in page.replace(" ", "")


@pytest.mark.parametrize("kind", KINDS)
async def test_longest_details_fit_on_the_page(workspace, kind):
    details = {"legalName": "W" * 200, "taxId": "W" * 200, "address": "W\n" * 250}
    await patch_settings(workspace.admin, bankName="W" * 200, bankAccount="W" * 200, **details)
    client = await create_client(workspace.admin, **details)
    invoice = await create_issued_invoice(workspace.admin, clientId=client["id"], name="W" * 200)

    assert "€20.00" in (await extract_pages(workspace.admin, invoice, kind=kind))[-1]


async def test_long_invoice_repeats_its_header_on_each_page(workspace):
    titles = [f"Task {number:02}" for number in range(40)]
    draft = await create_draft_with_titles(workspace.admin, titles)

    pages = await extract_pages(workspace.admin, draft)

    assert ["Hourly rate" in page for page in pages] == [True, True]
    assert list_missing_texts([*titles, "€1,333.20"], " ".join(pages)) == []


async def test_task_that_spans_pages_states_its_amount_once(workspace, task):
    for day in range(1, 32):
        for member in [workspace.member, workspace.colleague]:
            await log_minutes(member, task, 30, f"2027-05-{day:02}T09:00:00Z")
    draft = await create_draft(workspace.admin, task)

    pages = await extract_pages(workspace.admin, draft, kind="specification")

    assert [page.count("31:00 × €40.00 = €1,240.00") for page in pages[:2]] == [0, 1]


@pytest.mark.parametrize("kind", KINDS)
async def test_issued_document_is_the_same_file_after_a_task_is_renamed(workspace, task, draft, kind):
    await run_action(workspace.admin, draft, "issue")
    original = await download_pdf(workspace.admin, draft, kind=kind)

    await patch_task(workspace.admin, task, title="Renamed")

    assert (await download_pdf(workspace.admin, draft, kind=kind)).content == original.content


async def test_void_invoice_is_marked_on_each_page(workspace):
    draft = await create_draft_with_titles(workspace.admin, ["Basket"] * 40)
    await run_action(workspace.admin, draft, "issue")
    invoice = await run_action(workspace.admin, draft, "void")

    pages = await extract_pages(workspace.admin, invoice)

    assert [f"{invoice['number']} · Void" in page for page in pages] == [True, True]
