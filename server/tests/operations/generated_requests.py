"""Generates variations of a request from its OpenAPI definition."""

import os
from dataclasses import dataclass, field, replace

import schemathesis
from hypothesis import HealthCheck, Phase, given, settings

from crewday.openapi import build_openapi_document
from tests.support.workspace import UUID_PATTERN

# Random variations of each operation. Raise it for a deeper search.
RANDOM_CASE_COUNT = int(os.environ.get("RANDOM_CASE_COUNT", 3))
# By format, or else by type. Random generation rarely reaches these.
EDGE_VALUES = {
    "date": ["0001-01-01", "9999-12-31"],
    "date-time": ["0001-01-01T00:00:00+14:00", "9999-12-31T23:59:59-12:00"],
    "uuid": ["00000000-0000-0000-0000-000000000000"],
    "string": ["a\x00", "%_\\"],
    "integer": [-(2**63), 2**63],
    "number": [-1e308, 1e308],
    "array": [[], [None]],
    "object": [{}, {"\x00": "\x00"}],
    "boolean": ["maybe"],
}

document = build_openapi_document()
schema = schemathesis.openapi.from_dict(document)


@dataclass
class Variation:
    """Values that replace those of a valid example, which supplies the ids of real records."""

    body: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)

    def apply_to(self, example):
        params = example.options.get("params", {}) | self.query
        return replace(
            example,
            body=(example.body or {}) | self.body if self.body else example.body,
            options=example.options | ({"params": params} if params else {}),
        )


def resolve_definition(definition):
    """Follow references, and take the first branch of a union."""
    if "$ref" in definition:
        return resolve_definition(document["components"]["schemas"][definition["$ref"].split("/")[-1]])
    branches = definition.get("anyOf") or definition.get("oneOf")
    return resolve_definition(branches[0]) if branches else definition


def list_edge_values(definition):
    definition = resolve_definition(definition)
    if "enum" in definition:
        return ["unknown"]
    values = EDGE_VALUES.get(definition.get("format")) or EDGE_VALUES.get(definition.get("type"), [])
    return values + [definition[limit] for limit in ("minimum", "maximum") if limit in definition]


def generate_edge_variations(definition):
    """Yield variations that each set one field to an edge value."""
    for parameter in definition.get("parameters", []):
        if parameter["in"] == "query":
            for value in list_edge_values(parameter["schema"]):
                yield Variation(query={parameter["name"]: value})
    content = definition.get("requestBody", {}).get("content", {}).get("application/json", {})
    for name, field_definition in resolve_definition(content.get("schema", {})).get("properties", {}).items():
        for value in [None, *list_edge_values(field_definition)]:
            yield Variation(body={name: value})


def remove_references(values):
    """Drop random ids, versions and cursors, with which a request could only be refused."""
    return {
        name: value
        for name, value in (values.items() if isinstance(values, dict) else ())
        if name not in {"updatedAt", "cursor"} and not UUID_PATTERN.search(str(value).lower())
    }


def generate_random_variations(operation):
    variations = []

    @settings(
        max_examples=RANDOM_CASE_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
    )
    @given(operation.as_strategy())
    def collect_variation(case):
        body = case.body if case.media_type == "application/json" else None
        variations.append(Variation(remove_references(body), remove_references(case.query)))

    if operation.body or operation.query:
        collect_variation()
    return variations
