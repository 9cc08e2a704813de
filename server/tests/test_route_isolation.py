"""Walks every operation of the OpenAPI document, so that a new route is covered or fails here."""

from importlib import import_module
from pathlib import Path
from uuid import uuid4

import pytest

from crewday.openapi import build_openapi_document
from tests.support.workspace import UUID_PATTERN

EXAMPLE_MODULES = [
    import_module(f"tests.{path.parent.name}.route_examples")
    for path in sorted(Path(__file__).parent.glob("*/route_examples.py"))
]
PUBLIC_OPERATION_IDS = {
    operation_id for module in EXAMPLE_MODULES for operation_id in getattr(module, "PUBLIC_OPERATION_IDS", ())
}
PROTECTED_OPERATIONS = [
    pytest.param(method.upper(), path, operation["operationId"], id=operation["operationId"])
    for path, operations in build_openapi_document()["paths"].items()
    for method, operation in operations.items()
    if operation["operationId"] not in PUBLIC_OPERATION_IDS
]


async def build_example(operation_id, workspace):
    builders = [vars(module)[operation_id] for module in EXAMPLE_MODULES if operation_id in vars(module)]
    builders = [builder for builder in builders if builder.__module__.endswith(".route_examples")]
    assert len(builders) == 1, f"Expected one function {operation_id} in tests/*/route_examples.py"
    return await builders[0](workspace)


@pytest.mark.parametrize(("method", "path", "operation_id"), PROTECTED_OPERATIONS)
async def test_anonymous_caller_gets_401(anonymous_client, method, path, operation_id):
    segments = [str(uuid4()) if segment.startswith("{") else segment for segment in path.split("/")]

    response = await anonymous_client.request(method, "/".join(segments))

    assert response.status_code == 401


@pytest.mark.parametrize(("method", "path", "operation_id"), PROTECTED_OPERATIONS)
async def test_admin_of_another_workspace_reaches_no_record(
    workspace, other_workspace, method, path, operation_id
):
    example = await build_example(operation_id, workspace)

    foreign_response = await example.send_request(other_workspace.admin, method)
    own_response = await example.send_request(workspace.admin, method)

    assert own_response.is_success, f"The example is not a valid request: {own_response.text}"
    if UUID_PATTERN.search(f"{example.path} {example.body}"):
        assert foreign_response.status_code == 404
    else:
        assert workspace.record_ids.isdisjoint(UUID_PATTERN.findall(foreign_response.text))
