import pytest

JSON_HEADERS = {"Content-Type": "application/json"}


async def test_body_past_1_mb_gets_413(workspace):
    response = await workspace.member.post("/tasks", json={"title": "a" * 1024 * 1024})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_chunked_body_past_1_mb_gets_413(workspace):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 512 * 1024

    response = await workspace.member.post("/tasks", content=generate_chunks(), headers=JSON_HEADERS)

    assert response.status_code == 413


@pytest.mark.parametrize(
    "body",
    [
        b"{",
        b"\xff",
        b"[" * 51 + b"]" * 51,
        b"[" * 100_000,
        b'{"name": "\\ud800"}',
        b'{"name": "a\\u0000"}',
        b"NaN",
    ],
    ids=["truncated", "not UTF-8", "51 levels", "100000 levels", "lone surrogate", "NUL", "NaN"],
)
async def test_malformed_json_gets_422(workspace, body):
    response = await workspace.member.patch("/me", content=body, headers=JSON_HEADERS)

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


async def test_malformed_cursor_gets_a_field_error(workspace):
    response = await workspace.member.get("/tasks", params={"cursor": "abc"})

    assert response.json()["fields"] == {"cursor": "invalid"}


async def test_unknown_route_gets_the_error_body(anonymous_client):
    response = await anonymous_client.get("/unknown")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")
