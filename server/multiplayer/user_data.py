from accounts.data_policy import UserDataPolicy
from accounts.models import User
from multiplayer.effects import Effect
from multiplayer.models import Session, SessionPlayer, SocketLease
from multiplayer.publishing import publish_on_commit
from multiplayer.services.departure import delete_player, has_game_in_progress, withdraw_user
from multiplayer.services.locking import find_live_session_id, lock_game, lock_games
from multiplayer.services.state import save_state


def lock_sessions_of_users(*users: User) -> None:
    players = SessionPlayer.objects.filter(user__in=users)
    lock_games(list(players.values_list("session_id", flat=True)))


def merge_memberships(guest: User, account: User) -> None:
    lock_sessions_of_users(guest, account)
    effects = resolve_live_session_conflict(guest, account)
    live_game = lock_game(find_live_session_id(guest.pk))
    effects += delete_duplicate_players(guest, account)
    guest.socket_leases.update(user=account)
    guest.session_players.update(user=account)
    SessionPlayer.objects.filter(live_user_id=guest.pk).update(live_user_id=account.pk)
    if live_game and (merged_game := lock_game(live_game.session.id)):
        effects.append(save_state(merged_game))
    publish_on_commit(effects)


def resolve_live_session_conflict(guest: User, account: User) -> list[Effect]:
    """If both users are in a live session, keep the guest's unless the account is mid-game."""
    if not (find_live_session_id(guest.pk) and find_live_session_id(account.pk)):
        return []
    effects = withdraw_user(guest.pk if has_game_in_progress(account.pk) else account.pk)
    # Abandoning a journey advances a counter that other policies read from these instances.
    for user in (guest, account):
        user.refresh_from_db(fields=["change_counter"])
    return effects


def delete_duplicate_players(guest: User, account: User) -> list[Effect]:
    """Keep one player, the live one if any, in each session that both users have joined."""
    account_players = {player.session_id: player for player in account.session_players.all()}
    return delete_players(
        [
            account_players[player.session_id] if player.live_user_id else player
            for player in guest.session_players.filter(session_id__in=account_players)
        ]
    )


def purge_memberships(user: User) -> None:
    lock_sessions_of_users(user)
    effects = withdraw_user(user.pk) + delete_players(list(user.session_players.all()))
    user.socket_leases.all().delete()
    publish_on_commit(effects)


def delete_players(players: list[SessionPlayer]) -> list[Effect]:
    effects: list[Effect] = []
    for player in players:
        if game := lock_game(player.session_id):
            effects += delete_player(game, player)
    return effects


POLICY = UserDataPolicy(
    models=(Session, SessionPlayer, SocketLease), merge=merge_memberships, purge=purge_memberships
)
