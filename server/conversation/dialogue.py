"""The conversation sections of content/guide, compiled once per language."""

import re
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cache

from boards.content import read_content
from conversation.types import Intent
from conversation.typos import build_corrections
from readings.guide import get_guide
from readings.matching import PhraseMatcher
from readings.phrase_set import PhraseSet

GREET_COMMAND = "greet"
ACKNOWLEDGE_COMMAND = "acknowledge"


@dataclass(frozen=True)
class ReflectionKind:
    name: str
    phrases: PhraseSet
    replies: Sequence[str]
    follow_ups: Sequence[str]


@dataclass(frozen=True)
class Dialogue:
    matcher: PhraseMatcher
    commands: Mapping[str, re.Pattern[str]]
    confirmation_commands: Mapping[str, re.Pattern[str]]
    typo_corrections: Mapping[str, str]
    command_cues: Mapping[str, PhraseSet]
    cue_exclusions: PhraseSet
    negations: PhraseSet
    reflection_kinds: Mapping[str, ReflectionKind]
    templates: Mapping[str, Sequence[str]]


@cache
def get_dialogue(language: str) -> Dialogue:
    content = read_content("guide", f"{language}.json")
    matcher = get_guide(language).matcher
    fillers, commands = content["fillers"], content["commands"]
    confirm, cancel = commands.pop(Intent.CONFIRM), commands.pop(Intent.CANCEL)
    acknowledge = commands.pop(ACKNOWLEDGE_COMMAND)
    return Dialogue(
        matcher=matcher,
        commands={name: matcher.compile_command(items, fillers) for name, items in commands.items()}
        | {ACKNOWLEDGE_COMMAND: matcher.compile_command(acknowledge + fillers, [])},
        confirmation_commands={
            Intent.CANCEL: matcher.compile_command(cancel, fillers),
            Intent.CONFIRM: matcher.compile_command(confirm + commands[Intent.FINISH], fillers),
        },
        typo_corrections=build_corrections(content["commandWords"]),
        command_cues={
            name: matcher.compile_phrases(items) for name, items in content["commandCues"].items()
        },
        cue_exclusions=matcher.compile_phrases(content["cueExclusions"]),
        negations=matcher.compile_phrases(content["negations"]),
        reflection_kinds={
            name: ReflectionKind(
                name, matcher.compile_phrases(kind["phrases"]), kind["replies"], kind["followUps"]
            )
            for name, kind in content["reflections"].items()
        },
        templates=content["replies"],
    )
