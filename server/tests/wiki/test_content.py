import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from crewday.wiki.content import extract_plain_text, validate_content
from crewday.wiki.errors import InvalidContentError
from tests.support.cases import load_cases
from tests.wiki.factories import build_content, build_paragraph, create_page, patch_page

CASES = load_cases("wikiContent")


async def post_content(client, content):
    """Return the error code of the response, or None if the page was created."""
    response = await client.post("/wiki-pages", json={"title": "Handbook", "content": content})
    return response.json().get("code")


async def test_editor_output_is_stored_unchanged(workspace):
    page = await create_page(workspace.member, content=CASES["editorOutput"])

    assert page["content"] == CASES["editorOutput"]


@pytest.mark.parametrize("case", CASES["lengths"], ids=str)
async def test_text_length_limit(workspace, case):
    content = build_content(*[case["character"] * case["paragraphLength"]] * case["paragraphCount"])

    assert await post_content(workspace.member, content) == case["expectedCode"]


@pytest.mark.parametrize("case", CASES["depths"], ids=str)
async def test_depth_limit(workspace, case):
    block = build_paragraph("Site", [{"type": "link", "attrs": {"href": "https://example.com"}}])
    for _ in range(case["quoteCount"]):
        block = {"type": "blockquote", "content": [block]}

    assert await post_content(workspace.member, build_content(block)) == case["expectedCode"]


@pytest.mark.parametrize("case", CASES["links"], ids=str)
async def test_link_schemes(workspace, case):
    content = build_content(build_paragraph("Site", [{"type": "link", "attrs": {"href": case["href"]}}]))

    assert await post_content(workspace.member, content) == case["expectedCode"]


@pytest.mark.parametrize(
    "block",
    [
        pytest.param({"type": "image", "attrs": {"src": "https://example.com/a.png"}}, id="unknown node"),
        pytest.param(build_paragraph("Red", [{"type": "textStyle"}]), id="unknown mark"),
        pytest.param({"type": "paragraph", "attrs": {"style": "color: red"}}, id="unknown attribute"),
        pytest.param({"type": "paragraph", "html": "<b>"}, id="unknown key"),
        pytest.param({"type": "text", "text": "Loose"}, id="text outside a paragraph"),
        pytest.param({"type": "heading", "attrs": {"level": 7}}, id="heading level"),
        pytest.param({"type": "paragraph", "content": "Text"}, id="content that is not an array"),
        pytest.param(build_paragraph(""), id="empty text node"),
        pytest.param(build_paragraph("a\x00b"), id="NUL"),
    ],
)
async def test_content_that_the_editor_cannot_load_is_refused(workspace, block):
    assert await post_content(workspace.member, build_content(block)) == "page_content_invalid"


@pytest.mark.parametrize(
    "block",
    [
        pytest.param(build_paragraph("\ud83d"), id="text"),
        pytest.param(build_paragraph("Site", [{"type": "link", "attrs": {"href": "tel:\ud83d"}}]), id="link"),
    ],
)
async def test_unpaired_surrogate_is_refused(workspace, block):
    body = json.dumps({"title": "Handbook", "content": build_content(block)})

    response = await workspace.member.post(
        "/wiki-pages", content=body, headers={"Content-Type": "application/json"}
    )

    assert response.status_code == 422


async def test_update_is_validated_too(workspace):
    page = await create_page(workspace.member)

    response = await patch_page(workspace.member, page, content=build_content("a" * 20_001))

    assert (response.status_code, response.json()["fields"]) == (422, {"content": "page_too_long"})


def test_plain_text_joins_the_text_nodes_of_a_paragraph():
    text_nodes = [
        {"type": "text", "text": "Hand", "marks": [{"type": "bold"}]},
        {"type": "text", "text": "book"},
    ]
    content = build_content({"type": "paragraph", "content": text_nodes}, "Second")

    assert extract_plain_text(content) == "Handbook\nSecond"


TYPE_NAMES = st.sampled_from(["paragraph", "heading", "text", "bulletList", "listItem", "link", "hardBreak"])
KEYS = st.sampled_from(["content", "marks", "attrs", "text", "href", "level"])
NODE_LIKE_VALUES = st.recursive(
    st.none() | st.integers() | st.text(max_size=3),
    lambda values: (
        st.lists(values, max_size=2)
        | st.builds(
            lambda name, rest: {"type": name} | rest,
            TYPE_NAMES | values,
            st.dictionaries(KEYS, values, max_size=2),
        )
    ),
    max_leaves=8,
)


@given(NODE_LIKE_VALUES)
def test_any_json_is_refused_or_has_plain_text(block):
    content = {"type": "doc", "content": [block]}
    try:
        validate_content(content)
    except InvalidContentError as error:
        assert error.body.fields == {"content": error.code}  # noqa: PT017 - either outcome is valid
    else:
        assert isinstance(extract_plain_text(content), str)
