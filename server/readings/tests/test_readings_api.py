import pytest

from boards.catalog import get_boards
from boards.languages import LANGUAGES
from boards.texts import get_square_texts
from common.tests.responses import get_error, get_invalid_fields
from purchases.tests.factories import create_purchase
from readings.passages import get_passages

DEFAULT_BODY = {
    "boardId": "classic",
    "squareNumber": 23,
    "language": "en",
    "intention": "Should I move city?",
}


@pytest.fixture
def post_reading(api_client):
    return lambda **overrides: api_client.post("/readings", DEFAULT_BODY | overrides)


def test_composes_the_opening_and_the_passage_of_the_classified_topic(post_reading):
    opening = "You came with the words “Should I move city?”, and this square has a way into them."

    assert post_reading().json() == {
        "text": f"{opening} {get_passages('classic', 'en')[23]['decision']}",
        "topic": "decision",
        "requiresSupportMessage": False,
    }


def test_chosen_topic_overrides_classification(post_reading):
    reading = post_reading(topic="relationship").json()

    assert reading["topic"] == "relationship"
    assert reading["text"].endswith(get_passages("classic", "en")[23]["relationship"])


def test_null_topic_without_keywords_is_general(post_reading):
    assert post_reading(topic=None, intention="Who am I?").json()["topic"] == "general"


def test_twelve_consecutive_readings_differ(post_reading):
    assert len({post_reading(seq=seq).json()["text"] for seq in range(1, 13)}) == 12


@pytest.mark.parametrize(
    "intention",
    [
        "Move? 👩‍👩‍👧🌏",
        "هَلْ أنتقل إلى مدينة أخرى؟",
        "{intention} {0} {source} {{x}} %s \\1 <b>",
        "a { b",
    ],
)
def test_quotes_the_intention_unchanged(post_reading, intention):
    assert f"“{intention}”" in post_reading(intention=intention, jumpedFrom=10).json()["text"]


def test_shortens_a_long_intention(post_reading):
    text = post_reading(intention="wondering " * 50).json()["text"]

    assert f"“{'wondering ' * 13}wondering…”" in text


@pytest.mark.parametrize(
    ("source", "target", "expected_phrase"),
    [(10, 23, "An arrow lifted you here from"), (12, 8, "A snake brought you here from")],
)
def test_names_the_source_of_a_jump(post_reading, source, target, expected_phrase):
    source_name = get_square_texts("classic", "en")[source].name

    text = post_reading(squareNumber=target, jumpedFrom=source).json()["text"]

    assert f"{expected_phrase} “{source_name}”" in text


def test_mentions_a_repeat_visit_from_the_second_visit(post_reading):
    assert "stood here before" not in post_reading(visitCount=1).json()["text"]
    assert "stood here before" in post_reading(visitCount=2).json()["text"]


def test_support_message_replaces_the_passage_even_with_a_chosen_topic(post_reading):
    reading = post_reading(intention="Should I end my life?", topic="decision").json()

    assert reading["requiresSupportMessage"] is True
    assert "local emergency number" in reading["text"]
    assert get_passages("classic", "en")[23]["decision"] not in reading["text"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("boardId", "chess"),
        ("language", "xx"),
        ("squareNumber", 0),
        ("squareNumber", 73),
        ("intention", " ab "),
        ("intention", "a" * 501),
        ("intention", 12345),
        ("topic", "money"),
        ("seq", -1),
        ("jumpedFrom", 11),
        ("visitCount", "many"),
    ],
)
def test_invalid_value_names_its_field(post_reading, field, value):
    assert get_invalid_fields(post_reading(**{field: value})) == [field]


@pytest.mark.parametrize("language", LANGUAGES)
def test_every_board_has_a_reading_of_its_last_square(guest_user, post_reading, language):
    create_purchase(guest_user, "aroha.boards.all")

    responses = [
        post_reading(boardId=board.id, squareNumber=board.square_count, language=language)
        for board in get_boards().values()
    ]

    assert [response.status_code for response in responses] == [200] * 13


def test_paid_board_is_locked(post_reading):
    response = post_reading(boardId="taoist")

    assert get_error(response) == (403, "board_locked")


def test_requires_a_token(anonymous_client):
    assert anonymous_client.post("/readings", DEFAULT_BODY).status_code == 401


def test_is_throttled_above_the_rate_limit(post_reading, settings):
    settings.RATE_LIMITS = {"readings": "1/minute"}

    assert [post_reading().status_code for _ in range(2)] == [200, 429]


@pytest.mark.usefixtures("redis_outage")
def test_is_available_without_redis(post_reading):
    assert post_reading().status_code == 200
