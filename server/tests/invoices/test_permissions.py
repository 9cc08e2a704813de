import re

import pytest

from tests.clients.factories import create_client
from tests.invoices.factories import create_issued_invoice
from tests.reports.factories import download_sheets

ROLES = ["member", "manager"]
# The rate, the amount of 30 minutes at that rate, and the names of money fields.
MONEY_PATTERN = re.compile(r"7654\.32|3827\.16|rate|amount", re.IGNORECASE)


@pytest.fixture
async def invoice(workspace):
    client = await create_client(workspace.admin)
    return await create_issued_invoice(workspace.admin, clientId=client["id"], hourlyRate="7654.32")


@pytest.mark.parametrize("role", ROLES)
async def test_every_route_with_money_is_forbidden(workspace, invoice, role):
    path = f"/invoices/{invoice['id']}"
    requests = [
        *[("GET", path + suffix) for suffix in ["", "/entries", "/pdf"]],
        *[("POST", path + suffix) for suffix in ["/refresh", "/issue", "/pay", "/reopen", "/void"]],
        *[("PATCH", target) for target in [path, f"{path}/entries", "/billing-settings"]],
        *[
            ("GET", target)
            for target in ["/invoices", "/billing-settings", "/reports/unbilled", "/reports/unbilled/xlsx"]
        ],
        ("POST", "/invoices"),
        ("DELETE", path),
    ]

    responses = [await getattr(workspace, role).request(method, target) for method, target in requests]

    assert {response.status_code for response in responses} == {403}


@pytest.mark.parametrize("role", ROLES)
async def test_no_response_has_a_rate_or_an_amount(workspace, invoice, role):
    paths = [
        "/directory",
        "/clients",
        f"/clients/{invoice['clientId']}",
        "/projects",
        "/search?query=shop",
        f"/projects/{invoice['projectId']}",
        f"/projects/{invoice['projectId']}/report",
        f"/time-entries?taskId={invoice['lines'][0]['taskId']}",
    ]

    bodies = [await getattr(workspace, role).fetch_json("GET", path) for path in paths]

    assert MONEY_PATTERN.findall(str(bodies)) == []


async def test_no_export_of_a_manager_has_a_rate_or_an_amount(workspace, invoice):
    paths = [
        f"/projects/{invoice['projectId']}/report",
        "/reports/week",
        "/reports/department",
        "/reports/activity",
    ]

    workbooks = [await download_sheets(workspace.manager, path) for path in paths]

    assert MONEY_PATTERN.findall(str(workbooks)) == []
