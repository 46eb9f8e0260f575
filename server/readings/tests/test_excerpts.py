import pytest

from readings.excerpts import shorten_text, split_sentences


@pytest.mark.parametrize(
    ("text", "expected_sentences"),
    [
        ("He said “stop.” Why? It is 3.5 km", ["He said “stop.”", "Why?", "It is 3.5 km"]),
        ("“Why?” gets no reply. so i left", ["“Why?” gets no reply.", "so i left"]),
        ("C. G. Jung wrote. So did I. Yes.", ["C. G. Jung wrote.", "So did I.", "Yes."]),
        ("Il dit « non. » Puis il part.", ["Il dit « non. »", "Puis il part."]),
        ("「なぜ？」と聞く。答えはない。", ["「なぜ？」と聞く。", "答えはない。"]),
        ("यह घर है। वह नदी है।", ["यह घर है।", "वह नदी है।"]),
        ("لماذا؟ لا أعرف.", ["لماذا؟", "لا أعرف."]),
    ],
)
def test_splits_sentences(text, expected_sentences):
    assert split_sentences(text) == expected_sentences


@pytest.mark.parametrize(
    ("text", "max_length", "expected"),
    [
        pytest.param("Stay\n\nor go?", 20, "Stay or go?", id="line breaks"),
        pytest.param("I feel stuck. What should I do?", 20, "I feel stuck.", id="sentence"),
        pytest.param("Should I leave, although it hurts?", 20, "Should I leave…", id="word"),
        pytest.param("我应该搬到另一个城市吗", 5, "我应该搬到…", id="no spaces"),
        pytest.param("我的家人👩‍👩‍👧怎么办", 6, "我的家人…", id="emoji sequence"),
    ],
)
def test_shortens_at_a_boundary(text, max_length, expected):
    assert shorten_text(text, max_length) == expected
