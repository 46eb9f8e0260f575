from conversation.dialogue import Dialogue, ReflectionKind
from conversation.typos import correct_typos
from readings.phrase_set import NormalizedText

MAX_COMMAND_LENGTH = 100
DEFAULT_KIND = "neutral"
THANKS_KIND = "thanks"
# The other kinds have phrases that contain a negation ("not sure", "does not fit").
NEGATABLE_KINDS = frozenset({"fear", "anger", "sadness", "relief", "insight"})


def classify_command(dialogue: Dialogue, text: str, *, has_pending_intent: bool) -> str | None:
    """Return the name of the command that `text` gives, or None for a reflection."""
    if len(text) > MAX_COMMAND_LENGTH:
        return None
    corrected_text = correct_typos(text, dialogue.typo_corrections)
    return (
        match_whole_command(dialogue, text, has_pending_intent=has_pending_intent)
        or match_whole_command(dialogue, corrected_text, has_pending_intent=has_pending_intent)
        or find_command_cue(dialogue, corrected_text)
    )


def match_whole_command(dialogue: Dialogue, text: str, *, has_pending_intent: bool) -> str | None:
    """Return the name of the command that makes up all of `text`, or None."""
    if len(text) > MAX_COMMAND_LENGTH:
        return None
    words = dialogue.matcher.normalize_command(text)
    confirmation_commands = dialogue.confirmation_commands if has_pending_intent else {}
    commands = {**confirmation_commands, **dialogue.commands}
    return next((name for name, pattern in commands.items() if pattern.match(words)), None)


def find_command_cue(dialogue: Dialogue, text: str) -> str | None:
    """Return the name of the first command that has a cue anywhere in `text`, or None."""
    normalized_text = dialogue.matcher.normalize_text(text)
    if dialogue.cue_exclusions.has_match(normalized_text):
        return None
    cues = dialogue.command_cues.items()
    return next((name for name, phrases in cues if phrases.has_match(normalized_text)), None)


def classify_reflection(dialogue: Dialogue, normalized_text: NormalizedText) -> ReflectionKind:
    """Return the first kind, in the guide file's order, that has a phrase in the text."""
    masked_text = dialogue.matcher.mask_matches(dialogue.negations, normalized_text)
    for kind in dialogue.reflection_kinds.values():
        if kind.phrases.has_match(masked_text if kind.name in NEGATABLE_KINDS else normalized_text):
            return kind
    return dialogue.reflection_kinds[DEFAULT_KIND]
