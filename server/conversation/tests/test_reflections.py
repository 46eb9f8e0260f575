import pytest

from conversation.classification import classify_reflection
from conversation.dialogue import get_dialogue
from conversation.tests.classic_content import PASSAGES, SQUARES


@pytest.mark.parametrize(
    ("text", "expected_kind"),
    [
        ("I honestly don't know", "uncertainty"),
        ("I'm scared of being alone there", "fear"),
        ("It makes me furious", "anger"),
        ("I miss her every day", "sadness"),
        ("I feel so much lighter", "relief"),
        ("I realise I've been waiting for permission", "insight"),
        ("That doesn't fit me at all", "disagreement"),
        ("What do you think I should do?", "question"),
        ("Thank you, that helps", "thanks"),
        ("I'm not angry about it", "neutral"),
    ],
)
def test_classifies_the_kind_of_statement(text, expected_kind):
    dialogue = get_dialogue("en")

    kind = classify_reflection(dialogue, dialogue.matcher.normalize_text(text))

    assert kind.name == expected_kind


def test_quotes_the_player_unchanged(chat_client):
    text = chat_client.send_text("My {square} is {0} 🌧️ مطر.")["text"]

    assert "“My {square} is {0} 🌧️ مطر”" in text


def test_the_follow_up_names_the_square(chat_client):
    assert SQUARES[23].name in chat_client.send_text("It reminds me of school")["text"]


def test_quotes_the_sentence_that_states_the_feeling(chat_client):
    message = "We went to look at three flats on Saturday. I'm scared. Then we drove home."

    texts = [chat_client.send_text(message)["text"] for _ in range(3)]

    assert sum("“I'm scared”" in text for text in texts) == 2


def test_offers_the_passage_for_the_topic_of_the_reflection_once(chat_client):
    texts = [chat_client.send_text("My sister never calls")["text"] for _ in range(3)]

    assert [PASSAGES[23]["relationship"] in text for text in texts] == [True, False, False]


def test_sadness_gets_a_question_and_no_passage(chat_client):
    assert chat_client.send_text("I miss my sister")["text"].endswith("a comfort to you today?")
