import json
import logging
from io import StringIO

import pytest
from sqlalchemy.exc import IntegrityError

from crewday.auth.models import Account
from crewday.core.logs import JsonFormatter
from tests.support.workspace import PASSWORD, create_account, insert_record


@pytest.fixture
def log_output(caplog):
    caplog.set_level(logging.INFO, "crewday")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(JsonFormatter())
    logging.getLogger("crewday").addHandler(handler)
    yield handler.stream
    logging.getLogger("crewday").removeHandler(handler)


def parse_entries(log_output):
    return [json.loads(line) for line in log_output.getvalue().splitlines()]


async def test_request_is_logged_with_the_id_of_its_response(workspace, log_output):
    response = await workspace.member.get(f"/boards/{workspace.board_id}")

    [entry] = parse_entries(log_output)
    expected = {
        "request_id": response.headers["x-request-id"],
        "method": "GET",
        "route": "/boards/{board_id}",
        "status": 200,
        "member_id": workspace.member.id,
    }
    assert expected.items() <= entry.items()


async def test_each_request_gets_its_own_id(anonymous_client):
    responses = [await anonymous_client.get("/unknown") for _ in range(2)]

    assert responses[0].headers["x-request-id"] != responses[1].headers["x-request-id"]


async def test_request_id_of_a_proxy_is_kept(anonymous_client):
    response = await anonymous_client.get("/unknown", headers={"X-Request-Id": "proxy-0001"})

    assert response.headers["x-request-id"] == "proxy-0001"


async def test_malformed_request_id_is_replaced(anonymous_client):
    response = await anonymous_client.get("/unknown", headers={"X-Request-Id": 'a "quoted" value'})

    assert response.headers["x-request-id"].isalnum()


async def test_sign_in_logs_no_password_or_token(workspace, anonymous_client, log_output):
    body = {"email": workspace.member.email, "password": PASSWORD}

    tokens = (await anonymous_client.post("/auth/login", json=body)).json()

    assert [entry["route"] for entry in parse_entries(log_output)] == ["/auth/login"]
    for secret in (PASSWORD, tokens["accessToken"], tokens["refreshToken"]):
        assert secret not in log_output.getvalue()


@pytest.mark.parametrize("url", ["/reset-password/SECRET", "/unknown/SECRET", "/tasks?query=SECRET"])
async def test_path_values_and_queries_are_not_logged(anonymous_client, log_output, url):
    await anonymous_client.get(url)

    assert len(parse_entries(log_output)) == 1
    assert "SECRET" not in log_output.getvalue()


async def test_database_error_is_logged_without_row_values(log_output):
    account = await create_account()

    with pytest.raises(IntegrityError) as error:
        await insert_record(Account(email=account.email, password_hash=account.password_hash))
    logging.getLogger("crewday").error("Insert failed", exc_info=error.value)

    [entry] = parse_entries(log_output)
    assert "UniqueViolation" in entry["exception"]
    assert account.email not in entry["exception"]
    assert account.password_hash not in entry["exception"]
