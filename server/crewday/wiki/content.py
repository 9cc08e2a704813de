"""Validates the ProseMirror JSON of a page. It accepts what the app's editor can produce and load."""

import re
from collections.abc import Iterator
from typing import Any

from crewday.core.schemas import MAX_TEXT_LENGTH
from crewday.wiki.errors import (
    ContentTooDeepError,
    ContentTooLongError,
    InvalidContentError,
    LinkNotAllowedError,
)

Node = dict[str, Any]

# Levels below the document. Nine nested lists fit, and a request stays within the JSON depth limit.
MAX_NODE_DEPTH = 20
MAX_ATTRIBUTE_LENGTH = 2000
LINK_PATTERN = re.compile(r"(https?://|mailto:|tel:)\S+", re.IGNORECASE)

BLOCK_TYPES = {"paragraph", "heading", "blockquote", "bulletList", "orderedList", "taskList"}
INLINE_TYPES = {"text", "hardBreak"}
MARK_TYPES = {"bold", "italic", "code", "link"}
CHILD_TYPES_BY_NODE_TYPE = {
    "doc": BLOCK_TYPES,
    "paragraph": INLINE_TYPES,
    "heading": INLINE_TYPES,
    "blockquote": BLOCK_TYPES,
    "bulletList": {"listItem"},
    "orderedList": {"listItem"},
    "taskList": {"taskItem"},
    "listItem": BLOCK_TYPES,
    "taskItem": BLOCK_TYPES,
}
ATTRIBUTE_TYPES_BY_ELEMENT_TYPE: dict[str, dict[str, type]] = {
    "heading": {"level": int},
    "orderedList": {"start": int, "type": str},
    "taskItem": {"checked": bool},
    "link": {"href": str, "target": str, "rel": str, "class": str, "title": str},
}


def build_empty_content() -> Node:
    return {"type": "doc", "content": [{"type": "paragraph"}]}


def validate_attributes(element: Node) -> None:
    attributes = element.get("attrs", {})
    if not isinstance(attributes, dict):
        raise InvalidContentError(f"attrs of {element['type']} is not an object")
    attribute_types = ATTRIBUTE_TYPES_BY_ELEMENT_TYPE.get(element["type"], {})
    for name, value in attributes.items():
        if name not in attribute_types or not isinstance(value, attribute_types[name] | None):
            raise InvalidContentError(
                f"Attribute {name!r} of {element['type']} is unknown or has a wrong type"
            )
        if isinstance(value, str) and (len(value) > MAX_ATTRIBUTE_LENGTH or "\x00" in value):
            raise InvalidContentError(
                f"Attribute {name!r} exceeds {MAX_ATTRIBUTE_LENGTH} characters or has NUL"
            )


def validate_element(element: Any, allowed_types: set[str]) -> None:
    """Check what nodes and marks have in common: the type, the keys and the attributes."""
    if not isinstance(element, dict) or not isinstance(element.get("type"), str):
        raise InvalidContentError("A node or mark is not an object with a string type")
    element_type = element["type"]
    if element_type not in allowed_types:
        raise InvalidContentError(f"Type {element_type!r} is not one of {sorted(allowed_types)}")
    allowed_keys = {"type", "attrs"}
    if element_type in CHILD_TYPES_BY_NODE_TYPE:
        allowed_keys.add("content")
    if element_type in INLINE_TYPES:
        allowed_keys.add("marks")
    if element_type == "text":
        allowed_keys.add("text")
    if unknown_keys := element.keys() - allowed_keys:
        raise InvalidContentError(f"{element_type} has the unknown keys {sorted(unknown_keys)}")
    validate_attributes(element)


def get_list(node: Node, key: str) -> list[Any]:
    value = node.get(key, [])
    if not isinstance(value, list):
        raise InvalidContentError(f"{key} of {node['type']} is not an array")
    return value


def validate_mark(mark: Any) -> None:
    validate_element(mark, MARK_TYPES)
    href = mark.get("attrs", {}).get("href")
    if mark["type"] == "link" and not LINK_PATTERN.fullmatch(href or ""):
        raise LinkNotAllowedError(f"href {href!r} is not an http, https, mailto or tel URL")


def validate_node(node: Any, allowed_types: set[str], depth: int) -> None:
    if depth > MAX_NODE_DEPTH:
        raise ContentTooDeepError(f"content is nested deeper than {MAX_NODE_DEPTH} nodes")
    validate_element(node, allowed_types)
    text = node.get("text")
    if node["type"] == "text" and (not isinstance(text, str) or not text or "\x00" in text):
        raise InvalidContentError("text of a text node is not a non-empty string without NUL")
    if node["type"] == "heading" and node.get("attrs", {}).get("level") not in range(1, 7):
        raise InvalidContentError("level of a heading is outside 1-6")
    for mark in get_list(node, "marks"):
        validate_mark(mark)
    for child in get_list(node, "content"):
        validate_node(child, CHILD_TYPES_BY_NODE_TYPE[node["type"]], depth + 1)


def count_characters(node: Node) -> int:
    return len(node.get("text", "")) + sum(map(count_characters, node.get("content", [])))


def validate_content(content: Node) -> None:
    validate_node(content, {"doc"}, depth=0)
    character_count = count_characters(content)
    if character_count > MAX_TEXT_LENGTH:
        raise ContentTooLongError(f"content has {character_count} characters; the limit is {MAX_TEXT_LENGTH}")


def iterate_lines(node: Node) -> Iterator[str]:
    children = node.get("content", [])
    if CHILD_TYPES_BY_NODE_TYPE[node["type"]] == INLINE_TYPES:
        yield "".join(child["text"] if child["type"] == "text" else "\n" for child in children)
    else:
        for child in children:
            yield from iterate_lines(child)


def extract_plain_text(content: Node) -> str:
    """Return the text of validated `content`, with one line for each non-empty paragraph or heading."""
    return "\n".join(line for line in iterate_lines(content) if line)
