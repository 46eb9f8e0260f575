"""Reads of full journeys. They hold the user's lock, so a header always matches its rows."""

import re
from dataclasses import dataclass
from uuid import UUID

from django.db.models import Prefetch, prefetch_related_objects
from rest_framework.exceptions import ValidationError

from accounts.models import User
from journeys.models import ChatMessage, Journey, JourneyTombstone, Move, MoveTombstone, Reflection
from journeys.services.changes import lock_journal
from journeys.services.lookup import get_journey

MAX_PAGE_ENTRY_COUNT = 50
# A page ends with the journey at which its moves and messages reach this number.
MAX_PAGE_ROW_COUNT = 1000
CURSOR_PATTERN = re.compile(r"(?P<user_id>[0-9a-f]{32})-(?P<version>[0-9]{1,20})")

FeedEntry = Journey | JourneyTombstone


@dataclass(frozen=True)
class FeedPage:
    journeys: list[Journey]
    deleted_journey_ids: list[UUID]
    cursor: str
    has_more: bool


def get_full_journey(user_id: UUID, journey_id: UUID) -> Journey:
    with lock_journal(user_id) as user:
        journey = get_journey(user, journey_id)
        prefetch_rows([journey])
    return journey


def get_feed_page(user_id: UUID, cursor: str) -> FeedPage:
    with lock_journal(user_id) as user:
        candidates = find_entries(user, parse_cursor(user, cursor))
        entries = limit_page(candidates)
        journeys = [entry for entry in entries if isinstance(entry, Journey)]
        prefetch_rows(journeys)

    has_more = len(entries) < len(candidates)
    return FeedPage(
        journeys=journeys,
        deleted_journey_ids=[entry.id for entry in entries if isinstance(entry, JourneyTombstone)],
        cursor=f"{user.pk.hex}-{entries[-1].version if has_more else user.change_counter}",
        has_more=has_more,
    )


def parse_cursor(user: User, cursor: str) -> int:
    """Return the last version that the client has received."""
    if not cursor:
        return 0
    match = CURSOR_PATTERN.fullmatch(cursor)
    if match is None:
        raise ValidationError({"cursor": "Must be a cursor from an earlier response."})
    version = int(match["version"])
    # A cursor of a merged guest, or one that is ahead of a restored database, restarts the feed.
    is_current = match["user_id"] == user.pk.hex and version <= user.change_counter
    return version if is_current else 0


def find_entries(user: User, after_version: int) -> list[FeedEntry]:
    """Return the oldest entries after `after_version`: more than one page, if there are more."""
    limit = MAX_PAGE_ENTRY_COUNT + 1
    entries: list[FeedEntry] = [
        *user.journeys.filter(version__gt=after_version).order_by("version")[:limit],
        *user.journey_tombstones.filter(version__gt=after_version).order_by("version")[:limit],
    ]
    return sorted(entries, key=lambda entry: entry.version)


def limit_page(candidates: list[FeedEntry]) -> list[FeedEntry]:
    entries = []
    row_count = 0
    for entry in candidates[:MAX_PAGE_ENTRY_COUNT]:
        entries.append(entry)
        if isinstance(entry, Journey):
            row_count += entry.move_count + entry.message_count
        if row_count >= MAX_PAGE_ROW_COUNT:
            break
    return entries


def prefetch_rows(journeys: list[Journey]) -> None:
    prefetch_related_objects(
        journeys,
        Prefetch("moves", Move.objects.order_by("journey_id", "seq")),
        Prefetch("messages", ChatMessage.objects.order_by("journey_id", "seq")),
        Prefetch("reflections", Reflection.objects.order_by("created_at", "id")),
        Prefetch("move_tombstones", MoveTombstone.objects.order_by("id")),
    )
