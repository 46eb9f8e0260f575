class EventError(Exception):
    """Rejects a client event. The client receives `code`."""

    code: str


class SessionNotFoundError(EventError):
    code = "session_not_found"


class SessionFullError(EventError):
    code = "session_full"


class SessionStartedError(EventError):
    code = "session_started"


class SessionNotStartedError(EventError):
    code = "session_not_started"


class AlreadyInSessionError(EventError):
    code = "already_in_session"


class NotHostError(EventError):
    code = "not_host"


class PlayerNotFoundError(EventError):
    code = "player_not_found"


class NotEnoughPlayersError(EventError):
    code = "not_enough_players"


class PlayersNotReadyError(EventError):
    code = "players_not_ready"


class NotYourTurnError(EventError):
    code = "not_your_turn"


class StaleSeqError(EventError):
    code = "stale_seq"


class SkipNotAllowedError(EventError):
    code = "skip_not_allowed"


class RateLimitedError(EventError):
    code = "rate_limited"
