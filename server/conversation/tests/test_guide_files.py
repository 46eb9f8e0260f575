"""Checks every guide file. The examples are model-written and model-labelled."""

import json
from pathlib import Path
from string import Formatter

import pytest

from boards.content import get_content_path, read_content
from conversation.classification import classify_command
from conversation.dialogue import get_dialogue
from readings.classification import TextAnalysis
from readings.guide import get_guide

pytestmark = pytest.mark.parametrize(
    "language", sorted(path.stem for path in get_content_path("guide").glob("*.json"))
)

MIN_EXAMPLE_COUNT = 40


def predict_topic(language, text, label):
    return TextAnalysis(get_guide(language), text).classify_topic()


def predict_support(language, text, label):
    is_required = TextAnalysis(get_guide(language), text).requires_support_message
    return "required" if is_required else "notRequired"


def predict_command(language, text, label):
    has_pending_intent = label in ("confirm", "cancel")
    dialogue = get_dialogue(language)
    return classify_command(dialogue, text, has_pending_intent=has_pending_intent) or "reflect"


def load_examples(directory, language):
    return json.loads((Path(__file__).parent / directory / f"{language}.json").read_bytes())


def load_templates(language):
    """Return every list of wordings in the guide file, by key path."""
    content = read_content("guide", f"{language}.json")
    templates = {"support.messages": content["support"]["messages"]}
    for section in ("reading", "replies"):
        templates |= {f"{section}.{key}": items for key, items in content[section].items()}
    for name, kind in content["reflections"].items():
        templates |= {f"reflections.{name}.{key}": kind[key] for key in ("replies", "followUps")}
    return templates


def list_placeholders(language):
    return {
        key: [{field for _, field, _, _ in Formatter().parse(item) if field} for item in items]
        for key, items in load_templates(language).items()
    }


@pytest.mark.parametrize(
    ("directory", "section", "predict_label", "min_accuracy"),
    [
        pytest.param("held_out", "topics", predict_topic, 0.85, id="held-out-topics"),
        pytest.param("held_out", "commands", predict_command, 0.95, id="held-out-commands"),
        pytest.param("examples", "topics", predict_topic, 0.85, id="topics"),
        pytest.param("examples", "commands", predict_command, 0.95, id="commands"),
        pytest.param("examples", "support", predict_support, 1, id="support"),
    ],
)
def test_reaches_the_minimum_accuracy(language, directory, section, predict_label, min_accuracy):
    texts_by_label = load_examples(directory, language)[section]
    results = [
        (text, label, predict_label(language, text, label))
        for label, texts in texts_by_label.items()
        for text in texts
    ]
    errors = [(text, expected, actual) for text, expected, actual in results if expected != actual]
    print(f"{language} {directory} {section}: {len(results) - len(errors)}/{len(results)}")

    assert texts_by_label.keys() == load_examples(directory, "en")[section].keys()
    assert len(results) >= MIN_EXAMPLE_COUNT
    assert (len(results) - len(errors)) / len(results) >= min_accuracy, str(errors)


def test_has_the_keys_and_placeholders_of_the_english_file(language):
    assert list_placeholders(language) == list_placeholders("en")
    assert get_dialogue(language).commands.keys() == get_dialogue("en").commands.keys()
    assert list(get_guide(language).topic_keywords) == ["decision", "relationship", "transition"]


def test_has_cues_only_for_known_commands_other_than_roll(language):
    dialogue = get_dialogue(language)

    assert dialogue.command_cues.keys() <= dialogue.commands.keys() - {"roll"}


def test_has_no_duplicate_or_untranslated_wording(language):
    for key, items in load_templates(language).items():
        english_items = [] if language == "en" else load_templates("en")[key]

        assert len({*items} - {*english_items}) == len(items), key


def test_no_phrase_matches_unrelated_text(language):
    guide, dialogue = get_guide(language), get_dialogue(language)
    analysis = TextAnalysis(guide, "zzz zzz")
    kinds = dialogue.reflection_kinds.values()

    assert analysis.classify_topic() == "general"
    assert not guide.support_phrases.has_match(analysis.normalized_text)
    assert not guide.support_exclusions.has_match(analysis.normalized_text)
    assert [kind.name for kind in kinds if kind.phrases.has_match(analysis.normalized_text)] == []
    assert classify_command(dialogue, analysis.text, has_pending_intent=True) is None


def test_recognizes_the_quick_replies_of_the_app(language):
    locale_path = get_content_path().parent / "src" / "i18n" / "locales" / f"{language}.json"
    labels = json.loads(locale_path.read_bytes())["translation"]["conversation"]["commands"]

    intents = [predict_command(language, text, intent) for intent, text in labels.items()]

    assert intents == list(labels)
