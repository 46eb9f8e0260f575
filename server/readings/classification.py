from functools import cached_property

from boards.languages import DEFAULT_LANGUAGE
from readings.guide import Guide, get_guide
from readings.phrase_set import NormalizedText

DEFAULT_TOPIC = "general"
STRONG_KEYWORD_WEIGHT = 3


class TextAnalysis:
    """Classifies a player's text, which is normalized once."""

    def __init__(self, guide: Guide, text: str) -> None:
        self.guide = guide
        self.text = text
        self.normalized_text = guide.matcher.normalize_text(text)

    def classify_topic(self) -> str:
        """Return the topic with the highest keyword score. The earlier topic wins a tie."""
        scores = {
            topic: STRONG_KEYWORD_WEIGHT * len(keywords.strong.find_spans(self.normalized_text))
            + len(keywords.weak.find_spans(self.normalized_text))
            for topic, keywords in self.guide.topic_keywords.items()
        }
        topic = max(scores, key=scores.__getitem__)
        return topic if scores[topic] else DEFAULT_TOPIC

    @cached_property
    def requires_support_message(self) -> bool:
        """Whether the text states suicide, self-harm or danger, in this language or English."""
        # An exclusion hides only its own span, so a statement elsewhere in the text still matches.
        phrases = self.guide.support_phrases
        if phrases.has_match(self.normalized_text) and phrases.has_match(self._mask_exclusions()):
            return True
        default_guide = get_guide(DEFAULT_LANGUAGE)
        if self.guide is default_guide:
            return False
        if not TextAnalysis(default_guide, self.text).requires_support_message:
            return False
        # This language's exclusions also cover words that it shares with English ("suicide").
        return (
            not self.guide.matcher.uses_spaces
            or TextAnalysis(default_guide, self._mask_exclusions()).requires_support_message
        )

    def _mask_exclusions(self) -> NormalizedText:
        return self.guide.matcher.mask_matches(self.guide.support_exclusions, self.normalized_text)
