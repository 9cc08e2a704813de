"""Sends each operation its valid example, then seeded variations of it, and checks every response."""

import pytest
from schemathesis.checks import (
    content_type_conformance,
    not_a_server_error,
    response_schema_conformance,
    status_code_conformance,
)

from tests.operations.generated_requests import (
    Variation,
    document,
    generate_edge_variations,
    generate_random_variations,
    schema,
)
from tests.support.route_example import RouteExample
from tests.support.workspace import create_workspace
from tests.test_route_isolation import PUBLIC_OPERATION_IDS, build_example

CHECKS = [not_a_server_error, status_code_conformance, content_type_conformance, response_schema_conformance]
OPERATIONS = [
    pytest.param(method, path, id=definition["operationId"])
    for path, definitions in document["paths"].items()
    for method, definition in definitions.items()
]


class OperationTester:
    """Sends variations of one operation's example, and keeps that example valid as they change its record."""

    def __init__(self, app, method, path):
        self.app = app
        self.method = method.upper()
        self.path = path
        self.operation_id = document["paths"][path][method]["operationId"]
        self.is_public = self.operation_id in PUBLIC_OPERATION_IDS
        self.operation = schema[path][method]

    async def create_example(self):
        self.workspace = await create_workspace(self.app)
        self.has_written = False
        if self.is_public:
            self.example = RouteExample(self.path)
        else:
            self.example = await build_example(self.operation_id, self.workspace)

    async def send_variation(self, variation):
        response = await variation.apply_to(self.example).send_request(self.workspace.admin, self.method)
        await response.request.aread()
        self.operation.Case(path_parameters=self.get_path_parameters()).validate_response(response, CHECKS)

        if self.has_written and response.status_code in {401, 409}:
            # An earlier variation used the example up, such as by approving its record.
            await self.create_example()
            return await self.send_variation(variation)
        if response.is_success and self.method != "GET":
            self.has_written = True
            if self.method == "PATCH" and "updatedAt" in (self.example.body or {}) and response.content:
                self.example.body["updatedAt"] = response.json().get(
                    "updatedAt", self.example.body["updatedAt"]
                )
        return response

    def get_path_parameters(self):
        segments = zip(self.path.split("/"), self.example.path.split("/"), strict=True)
        return {name.strip("{}"): value for name, value in segments if name.startswith("{")}


@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_generated_requests_get_documented_responses(app, method, path):
    tester = OperationTester(app, method, path)
    variations = [
        *generate_random_variations(tester.operation),
        *generate_edge_variations(document["paths"][path][method]),
    ]
    await tester.create_example()

    example_response = await tester.send_variation(Variation())
    for variation in variations:
        await tester.send_variation(variation)

    assert example_response.is_success or tester.is_public
