import re
from unittest.mock import patch

import pytest

from readings.matching import PhraseMatcher


def create_matcher(**overrides):
    defaults = {"uses_spaces": True, "prefixes": [], "replacements": {}, "word_lists": {}}
    return PhraseMatcher(**defaults | overrides)


def has_match(phrase, text, **overrides):
    matcher = create_matcher(**overrides)
    return matcher.compile_phrases([phrase]).has_match(matcher.normalize_text(text))


@pytest.mark.parametrize(
    ("phrase", "text"),
    [
        pytest.param("new job", "A  NEW\nJob!", id="case and whitespace"),
        pytest.param("don't", "I don’t", id="curly apostrophe"),
        pytest.param("don’t", "I dont", id="missing apostrophe"),
        pytest.param("roll", "ＲＯＬＬ", id="full-width letters"),
        pytest.param("self harm", "self-harm", id="hyphen"),
        pytest.param("skyrybų", "po skyrybu", id="missing accent"),
        pytest.param("straße", "STRASSE", id="sharp s"),
        pytest.param("ещё", "Еще раз", id="Cyrillic yo"),
        pytest.param("ilişki", "İLİŞKİ", id="Turkish dotted i"),
        pytest.param("ayrılık", "AYRILIK", id="Turkish dotless i"),
        pytest.param("قرار", "قَـرَارٌ", id="Arabic diacritics and tatweel"),
        pytest.param("أريد علاقة", "اريد علاقه", id="Arabic hamza and teh marbuta"),
        pytest.param("फ़ैसला", "यह फैसला है।", id="Devanagari nukta"),
        pytest.param("माँ", "मेरी मां", id="Devanagari candrabindu"),
    ],
)
def test_matches_spelling_variants(phrase, text):
    assert has_match(phrase, text)


@pytest.mark.parametrize(
    ("phrase", "matching_text", "other_text"),
    [
        ("roll", "roll it", "stroll or roller"),
        ("мат*", "с матерью", "формат"),
        ("मर", "मर जाना", "मार मेरा"),
        ("my * died", "my cat died", "my old cat died"),
        ("I am (so|very|) sad", "I am sad", "I am not sad"),
        ("(a|(b|c) d) e", "c d e", "c e"),
        ("he ... left", "he, I think, left", "he came. She left"),
        ("he ... left", "he left", "he said that one of them had left"),
        ("^should I", "Well, should I go", "how should I go"),
        ("to live$", "I want to live. Yes", "I want to live here"),
        ("no quiero", "no quiero ir", "no, quiero ir"),
        ("знаю, зачем", "не знаю зачем", "знаю. Зачем"),
    ],
)
def test_applies_operators_to_whole_words(phrase, matching_text, other_text):
    assert has_match(phrase, matching_text)
    assert not has_match(phrase, other_text)


@pytest.mark.parametrize(
    ("phrase", "matching_text", "other_text"),
    [
        ("该不该", "我该不该搬家？", "我应该。不该"),
        ("是...还是", "是留下，还是离开", "是的。还是"),
        ("想死$", "我想死！", "想死你了"),
        ("さいころ", "ｻｲｺﾛを振って", "さいごろ"),
        ("べきか", "行くべきか", "行くべきが"),
        ("죽고 싶*", "그냥죽고싶어요", "죽 먹고 싶어요"),
        ("굴리*", "굴릴게요", "굴러"),
        ("나", "나는", "남편"),
        ("싶어$", "싶어ㅠㅠ", "싶어서"),
    ],
)
def test_matches_inside_text_without_spaces(phrase, matching_text, other_text):
    assert has_match(phrase, matching_text, uses_spaces=False)
    assert not has_match(phrase, other_text, uses_spaces=False)


def test_accepts_only_listed_prefixes_before_each_word():
    assert has_match("قرار صعب", "والقرار الصعب", prefixes=["ال", "وال"])
    assert not has_match("قرار", "استقرار", prefixes=["ال", "وال"])


def test_applies_replacements_to_text_and_phrases():
    assert has_match("want to go", "I wanna go", replacements={"wanna": "want to"})
    assert has_match("wanna go", "I want to go", replacements={"wanna": "want to"})


@pytest.mark.parametrize(
    ("phrase", "text", "replacements"),
    [
        pytest.param("хоч(у|е)", "я хочу", {"у": "в"}, id="suffix alternative"),
        pytest.param("hab(t|en)", "ihr habt", {"hab": "habe"}, id="stem before a group"),
        pytest.param("mirt*", "dėl mirtų", {"mirt": "mirti"}, id="stem before a wildcard"),
    ],
)
def test_does_not_replace_a_part_of_a_word(phrase, text, replacements):
    assert has_match(phrase, text, replacements=replacements)


def test_expands_nested_word_lists():
    word_lists = {"parent": "mother|father", "person": "<parent>|friend"}

    assert has_match("my <person>", "my father", word_lists=word_lists)


@pytest.mark.parametrize(
    ("text", "expected"),
    [("好的，请掷骰子吧！", True), ("掷", True), ("好的", False), ("人生就像掷骰子", False)],
)
def test_command_without_spaces_must_span_the_whole_text(text, expected):
    matcher = create_matcher(uses_spaces=False)
    pattern = matcher.compile_command(["掷(骰子|)"], ["好的|请|吧"])

    assert bool(pattern.match(matcher.normalize_command(text))) is expected


def test_finds_overlapping_matches_of_two_phrases_once():
    matcher = create_matcher()
    text = matcher.normalize_text("a new job offer or an old job")

    spans = matcher.compile_phrases(["job", "new job"]).find_spans(text)

    assert [text[start:end] for start, end in spans] == [" new job", " job"]


def test_masks_every_match_and_keeps_the_remaining_text():
    matcher = create_matcher()
    text = matcher.normalize_text("dying to go but dying of shame")

    masked_text = matcher.mask_matches(matcher.compile_phrases(["dying (to|of)"]), text)

    assert masked_text == " . # go but # shame . "


def test_compiles_only_the_phrases_whose_words_are_in_the_text():
    matcher = create_matcher()
    phrase_set = matcher.compile_phrases(["new (home|house)", "job offer"])

    with patch("re.compile", wraps=re.compile) as compile_regex:
        phrase_set.find_spans(matcher.normalize_text("a new job offer"))

    assert compile_regex.call_count == 1


def test_empty_phrase_list_matches_nothing():
    matcher = create_matcher()

    assert not matcher.compile_phrases([]).has_match(matcher.normalize_text("any text"))


@pytest.mark.parametrize(
    ("phrase", "expected_message"),
    [("(a|b", "unbalanced"), ("my <pet>", "undefined word list <pet>")],
)
def test_rejects_invalid_phrase(phrase, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        create_matcher().compile_phrases([phrase])
