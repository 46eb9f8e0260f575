from dataclasses import replace

import pytest

from readings.classification import TextAnalysis
from readings.guide import get_guide
from readings.matching import PhraseMatcher


def create_guide(phrases, exclusions, uses_spaces=True):
    matcher = PhraseMatcher(uses_spaces=uses_spaces, prefixes=[], replacements={}, word_lists={})
    return replace(
        get_guide("en"),
        matcher=matcher,
        support_phrases=matcher.compile_phrases(phrases),
        support_exclusions=matcher.compile_phrases(exclusions),
    )


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("It would be career suicide", False),
        ("It would be career suicide and I think about suicide", True),
        ("I want to die since my brother's suicide", True),
        ("career suicide suicide is all I think of", True),
    ],
)
def test_exclusion_hides_only_its_own_span(text, expected):
    assert TextAnalysis(get_guide("en"), text).requires_support_message is expected


@pytest.mark.parametrize("uses_spaces", [True, False])
def test_english_statement_requires_support_in_another_language(uses_spaces):
    guide = create_guide(["mourir"], [], uses_spaces)

    assert TextAnalysis(guide, "I want to kill myself").requires_support_message


def test_exclusion_of_another_language_covers_a_word_shared_with_english():
    guide = create_guide(["suicide"], ["suicide de mon"])

    assert not TextAnalysis(guide, "Depuis le suicide de mon frère").requires_support_message
