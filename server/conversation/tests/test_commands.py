import pytest

from conversation.tests.classic_content import PASSAGES, SQUARES


def test_the_first_question_becomes_the_intention(chat_client):
    reply = chat_client.send_text("Should I move city?", intention=None, position=0)

    assert reply["intent"] == "set_intention"


def test_a_first_question_with_a_command_cue_becomes_the_intention(chat_client):
    reply = chat_client.send_text(
        "My tea is getting cold, so end the game", intention=None, position=0
    )

    assert reply["intent"] == "set_intention"


def test_quotes_a_new_intention_unchanged(chat_client):
    reply = chat_client.send_text("هل أنتقل؟ {square} 🌏", intention=None, position=0)

    assert "“هل أنتقل؟ {square} 🌏”" in reply["text"]


@pytest.mark.parametrize("text", ["Hello there!", "roll the die", "not yet", "me", "a" * 501])
def test_asks_for_the_question_until_there_is_an_intention(chat_client, text):
    reply = chat_client.send_text(text, intention=None, position=0)

    assert reply["intent"] == "help"
    assert reply["text"].endswith("?")


@pytest.mark.parametrize(
    ("text", "pending_intent", "expected_intent"),
    [
        ("ok, roll again please", None, "roll"),
        ("I always just roll over when he argues", None, "reflect"),
        ("I'm not ready for the next square", None, "reflect"),
        ("let's take a break", None, "pause"),
        ("finish", None, "finish"),
        ("finsh the game", None, "finish"),
        ("expllain", None, "explain"),
        ("repaet please", None, "repeat"),
        ("I want to repent", None, "reflect"),
        ("my tea is getting cold, so end the game", None, "finish"),
        ("my tea is getting cold, but don't end the game", None, "reflect"),
        ("yes", None, "help"),
        ("no", None, "help"),
        ("hello", None, "help"),
        ("yes", "finish", "confirm"),
        ("finish", "finish", "confirm"),
        ("ok, don't finish", "finish", "cancel"),
        ("I'm not sure", "finish", "reflect"),
        ("roll", "finish", "roll"),
    ],
)
def test_classifies_the_intent(chat_client, text, pending_intent, expected_intent):
    assert chat_client.send_text(text, pendingIntent=pending_intent)["intent"] == expected_intent


def test_explain_gives_the_rest_of_the_meaning(chat_client):
    narration = chat_client.send_move(1, 22, 23)["text"]

    text = chat_client.send_text("tell me more")["text"]

    assert SQUARES[23].meaning[-40:] not in narration
    assert SQUARES[23].meaning[:40] not in text
    assert text.endswith(SQUARES[23].meaning[-40:])


def test_a_second_explain_gives_a_new_passage(chat_client):
    chat_client.send_move(1, 22, 23)
    chat_client.send_text("tell me more")

    assert chat_client.send_text("tell me more")["text"].endswith(PASSAGES[23]["general"])


def test_repeat_returns_the_last_reply(chat_client):
    narration = chat_client.send_move(1, 22, 23)["text"]

    assert chat_client.send_text("say that again")["text"] == narration


@pytest.mark.parametrize("text", ["where am I", "repeat"])
def test_names_the_current_square_without_history(chat_client, text):
    assert f"square 23, “{SQUARES[23].name}”" in chat_client.send_text(text)["text"]


@pytest.mark.parametrize("position", [0, 23])
@pytest.mark.parametrize(
    "text",
    ["explain", "where am I", "help", "pause", "finish", "hi", "ok", "thanks", "I'm sad", "..."],
)
def test_no_reply_repeats_within_ten_turns(chat_client, text, position):
    assert len({chat_client.send_text(text, position=position)["text"] for _ in range(11)}) == 11
