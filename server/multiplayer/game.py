from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from django.utils import timezone

from multiplayer.models import Session, SessionPlayer


@dataclass
class Game:
    """A session and its players in turn order. The methods change no database row."""

    session: Session
    players: list[SessionPlayer]

    @property
    def host(self) -> SessionPlayer:
        return self.players[self.get_player_index(self.session.host_player_id)]

    @property
    def current_turn(self) -> int:
        player_id = self.session.current_player_id
        return 0 if player_id is None else self.get_player_index(player_id)

    @property
    def current_player(self) -> SessionPlayer:
        return self.players[self.current_turn]

    @property
    def is_over(self) -> bool:
        return not any(player.can_roll for player in self.players)

    def get_player_index(self, player_id: int | None) -> int:
        return next(index for index, player in enumerate(self.players) if player.pk == player_id)

    def find_member(self, user_id: UUID) -> SessionPlayer | None:
        members = (player for player in self.players if not player.has_left)
        return next((player for player in members if player.user_id == user_id), None)

    def find_successor(
        self, player: SessionPlayer, predicate: Callable[[SessionPlayer], bool]
    ) -> SessionPlayer | None:
        """Return the first other player after `player`, cyclically, who satisfies `predicate`."""
        index = self.get_player_index(player.pk)
        return next(filter(predicate, self.players[index + 1 :] + self.players[:index]), None)

    def advance_turn(self) -> None:
        """End the current turn. The only player who can still roll starts a new one."""
        self.session.six_count = self.session.position_before_sixes = 0
        if successor := self.find_successor(self.current_player, lambda player: player.can_roll):
            self.session.current_player_id = successor.pk

    def record_activity(self) -> None:
        self.session.last_activity_at = timezone.now()
