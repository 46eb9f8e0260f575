import pytest

from conversation.replies import compose_reply
from conversation.tests.classic_content import PASSAGES, SQUARES
from conversation.types import NarratedMove, ReplyRequest

PATH = [
    {"landed": 0, "jumpedTo": None, "outcome": "not_entered"},
    {"landed": 6, "jumpedTo": None, "outcome": "entered"},
    {"landed": 12, "jumpedTo": 8, "outcome": "moved"},
    {"landed": 10, "jumpedTo": 23, "outcome": "moved"},
]


def test_narrates_roll_square_lead_passage_and_question_in_order(chat_client):
    reply = chat_client.send_move(4, 19, 23)

    square = SQUARES[23]
    parts = ["4", f"square 23, “{square.name}”", square.meaning[:40], PASSAGES[23]["decision"]]
    assert reply["intent"] == "roll"
    assert sorted(parts, key=reply["text"].index) == parts
    assert reply["text"].endswith(square.question)


def test_uses_the_chosen_topic(chat_client):
    assert (
        PASSAGES[23]["transition"] in chat_client.send_move(4, 19, 23, topic="transition")["text"]
    )


@pytest.mark.parametrize(("landed", "target", "word"), [(10, 23, "arrow"), (12, 8, "snake")])
def test_names_both_squares_of_a_jump(chat_client, landed, target, word):
    text = chat_client.send_move(1, landed - 1, landed, jumped_to=target)["text"]

    assert word in text
    assert f"square {landed}, “{SQUARES[landed].name}”" in text
    assert f"square {target}, “{SQUARES[target].name}”" in text


def test_each_failed_entry_has_a_different_prompt(chat_client):
    texts = [chat_client.send_move(3, 0, 0, "not_entered")["text"] for _ in range(11)]

    assert len({text.rpartition(". ")[2] for text in texts}) == 11


def test_six_announces_another_roll(chat_client):
    assert "one more roll" in chat_client.send_move(6, 0, 6, "entered")["text"]


@pytest.mark.parametrize(("landed", "expected_phrase"), [(0, "threshold"), (7, "square 7,")])
def test_third_six_returns_the_player_without_another_roll(chat_client, landed, expected_phrase):
    text = chat_client.send_move(6, 19, landed, "cancelled")["text"]

    assert "in a row" in text
    assert expected_phrase in text
    assert text.endswith("?")


def test_overshoot_names_the_required_roll():
    move = NarratedMove(seq=3, roll=5, from_=34, landed=34, outcome="overshoot")

    reply = compose_reply(ReplyRequest("taoist", "en", 34, move=move, intention="Who am I?"))

    assert "A 2 would take you there." in reply.text


def test_mentions_a_repeat_visit(chat_client):
    assert "You know this place already." in chat_client.send_move(4, 19, 23, visitCount=2)["text"]


def test_continues_the_meaning_on_a_square_that_was_narrated_recently(chat_client):
    chat_client.send_move(4, 19, 23)

    text = chat_client.send_move(2, 21, 23, visitCount=2)["text"]

    assert text.endswith(SQUARES[23].meaning[-100:])
    assert SQUARES[23].meaning[:50] not in text


def test_explains_a_square_beyond_the_goal(chat_client):
    assert "square 68, is behind you" in chat_client.send_move(2, 15, 17, jumped_to=69)["text"]


def test_goal_gives_the_whole_meaning_and_the_recap(chat_client):
    path = [*PATH, {"landed": 54, "jumpedTo": 68, "outcome": "moved"}]

    text = chat_client.send_move(6, 48, 54, jumped_to=68, path=path)["text"]

    assert f"your journey is complete.\n\n{SQUARES[68].meaning}" in text
    assert f"rise was from “{SQUARES[54].name}” to “{SQUARES[68].name}”" in text
    assert text.endswith("Thank you for walking it with me.")


def test_confirmed_finish_recaps_the_path(chat_client):
    text = chat_client.send_text("yes", pendingIntent="finish", path=PATH)["text"]

    assert "“Should I move city?”" in text
    assert f"You entered at “{SQUARES[6].name}”" in text
    assert f"descent was from “{SQUARES[12].name}” to “{SQUARES[8].name}”" in text
    assert "You finish on square 23" in text


def test_recap_omits_cancelled_moves(chat_client):
    path = [*PATH[:3], {"landed": 0, "outcome": "cancelled"}, PATH[1]]

    text = chat_client.send_text("yes", pendingIntent="finish", position=6, path=path)["text"]

    assert "descent" not in text
    assert "came back" not in text


def test_finishes_before_entering(chat_client):
    assert (
        "at the threshold"
        in chat_client.send_text("yes", pendingIntent="finish", position=0)["text"]
    )
