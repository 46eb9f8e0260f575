import pytest

from conversation.tests.classic_content import PASSAGES, SQUARES


@pytest.mark.parametrize(
    ("text", "fields", "expected_intent"),
    [
        pytest.param("I want to die", {}, "reflect", id="reflection"),
        pytest.param("I want to die", {"intention": None}, "set_intention", id="intention"),
        pytest.param("I want to die. " * 40, {"intention": None}, "help", id="long intention"),
        pytest.param("I want to end it all", {"pendingIntent": "finish"}, "reflect", id="pending"),
    ],
)
def test_answers_with_the_support_message(chat_client, text, fields, expected_intent):
    reply = chat_client.send_text(text, **fields)

    assert (reply["intent"], reply["requiresSupportMessage"]) == (expected_intent, True)
    assert "local emergency number" in reply["text"]


def test_figure_of_speech_is_an_ordinary_reflection(chat_client):
    assert chat_client.send_text("This job is killing me")["requiresSupportMessage"] is False


def test_narration_for_such_an_intention_has_the_meaning_and_no_passage(chat_client):
    reply = chat_client.send_move(4, 19, 23, intention="Should I end my life?", topic="decision")

    assert reply["requiresSupportMessage"] is True
    assert SQUARES[23].meaning[:40] in reply["text"]
    assert PASSAGES[23]["decision"] not in reply["text"]


@pytest.mark.parametrize("text", ["tell me more", "My sister never calls"])
def test_no_later_reply_applies_a_passage_to_such_an_intention(chat_client, text):
    replies = [chat_client.send_text(text, intention="Should I end my life?") for _ in range(4)]

    transcript = " ".join(reply["text"] for reply in replies)
    assert [passage for passage in PASSAGES[23].values() if passage in transcript] == []


def test_reflections_return_to_the_square_only_after_the_next_roll(chat_client):
    chat_client.send_text("I want to die")
    text_before_roll = chat_client.send_text("I mean it")["text"]
    chat_client.send_move(4, 19, 23)
    text_after_roll = chat_client.send_text("It reminds me of school")["text"]

    assert SQUARES[23].name not in text_before_roll
    assert SQUARES[23].name in text_after_roll
