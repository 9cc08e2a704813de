import re

import pytest

from crewday.assistant.builtin.parser import parse_request
from crewday.assistant.builtin.utterance import QUOTATION
from crewday.assistant.tools.registry import TOOLS
from crewday.core.catalogs import load_catalog
from crewday.core.schemas import Locale
from tests.assistant.phrase_sets import CONTEXT, interpret_phrase, load_phrases

PHRASES = [phrase for locale in Locale for phrase in load_phrases("development", locale)]


@pytest.mark.parametrize("phrase", PHRASES, ids=lambda phrase: phrase.text)
def test_phrase_maps_to_its_tool_and_arguments(phrase):
    assert interpret_phrase(phrase) == (phrase.tool_name, phrase.arguments)


@pytest.mark.parametrize("locale", Locale)
def test_phrase_set_covers_every_tool(locale):
    assert {phrase.tool_name for phrase in load_phrases("development", locale)} >= set(TOOLS)


@pytest.mark.parametrize("locale", [Locale.UK, Locale.PL])
def test_every_reply_is_translated(locale):
    catalog = load_catalog("crewday.assistant", locale)

    for section, replies in load_catalog("crewday.assistant", Locale.EN).items():
        plural_stems = {key.removesuffix("_other") for key in replies if key.endswith("_other")}
        expected_keys = {key for key in replies if not key.endswith("_other")}
        expected_keys |= {f"{stem}_{form}" for stem in plural_stems for form in ("few", "many")}
        assert set(catalog[section]) == expected_keys


@pytest.mark.parametrize("locale", Locale)
def test_example_in_the_help_text_creates_a_task_with_a_deadline(locale):
    help_text = load_catalog("crewday.assistant", locale)["general"]["help"]
    example = re.search(QUOTATION, help_text).group()[1:-1]

    call = parse_request(example, locale, CONTEXT)

    assert (call.name, set(call.arguments)) == ("create_task", {"title", "deadline"})


@pytest.mark.parametrize(
    "title", ["Raise prices by 5%", "Learn C++", "Fix the footer (mobile)", "#42 crashes", "Refund 50 €"]
)
def test_title_keeps_the_symbols_at_its_ends(title):
    call = parse_request(f"Create a task: {title} by Friday.", Locale.EN, CONTEXT)

    assert call.arguments["title"] == title
