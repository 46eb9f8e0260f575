"""The guide's phrases and wording from content/guide, compiled once per language."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from boards.content import read_content
from readings.excerpts import shorten_text
from readings.matching import PhraseMatcher
from readings.phrase_set import PhraseSet


@dataclass(frozen=True)
class TopicKeywords:
    strong: PhraseSet
    weak: PhraseSet


@dataclass(frozen=True)
class Guide:
    matcher: PhraseMatcher
    sentence_separator: str
    quote_length: int
    topic_keywords: Mapping[str, TopicKeywords]
    support_phrases: PhraseSet
    support_exclusions: PhraseSet
    support_messages: Sequence[str]
    reading_templates: Mapping[str, Sequence[str]]

    def join_sentences(self, *sentences: str) -> str:
        return self.sentence_separator.join(filter(None, sentences))

    def contains_support_message(self, text: str) -> bool:
        return any(message in text for message in self.support_messages)

    def shorten_quote(self, text: str) -> str:
        return shorten_text(text, self.quote_length)


@cache
def get_guide(language: str) -> Guide:
    content = read_content("guide", f"{language}.json")
    matching, support = content["matching"], content["support"]
    matcher = PhraseMatcher(
        uses_spaces=matching["usesSpaces"],
        prefixes=matching["prefixes"],
        replacements=matching["replacements"],
        word_lists=matching["wordLists"],
    )
    return Guide(
        matcher=matcher,
        sentence_separator=content["format"]["sentenceSeparator"],
        quote_length=content["format"]["quoteLength"],
        topic_keywords={
            topic: TopicKeywords(
                strong=matcher.compile_phrases(keywords["strong"]),
                weak=matcher.compile_phrases(keywords["weak"]),
            )
            for topic, keywords in content["topics"].items()
        },
        support_phrases=matcher.compile_phrases(support["phrases"]),
        support_exclusions=matcher.compile_phrases(support["exclusions"]),
        support_messages=support["messages"],
        reading_templates=content["reading"],
    )
