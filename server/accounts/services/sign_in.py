from dataclasses import dataclass
from uuid import UUID

from django.db import IntegrityError, transaction

from accounts.data_policy import get_policies
from accounts.locking import lock_active_users
from accounts.models import ProviderIdentity, User
from accounts.tokens import issue_token, revoke_all_tokens
from boards.languages import DEFAULT_LANGUAGE


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


@transaction.atomic
def sign_in_as_guest(language: str) -> SignInResult:
    guest = User.objects.create(language=language)
    return SignInResult(issue_token(guest), guest)


@transaction.atomic
def sign_in_with_email(email: str, language: str, caller_id: UUID | None) -> SignInResult:
    """Sign in as the owner of a verified address. `language` applies to a new account."""
    account_id = User.objects.filter(email=email).values_list("pk", flat=True).first()
    account = resolve_account(account_id, caller_id, language)
    account.email = email
    account.save(update_fields=["email"])
    return SignInResult(issue_token(account), account)


def sign_in_with_provider(provider: str, subject: str, caller_id: UUID | None) -> SignInResult:
    """Sign in as the owner of a verified identity. Accounts are never linked by email claim."""
    try:
        return sign_in_with_identity(provider, subject, caller_id)
    except IntegrityError:
        # A concurrent first sign-in inserted the identity, so the second attempt finds it.
        return sign_in_with_identity(provider, subject, caller_id)


@transaction.atomic
def sign_in_with_identity(provider: str, subject: str, caller_id: UUID | None) -> SignInResult:
    identities = ProviderIdentity.objects.filter(provider=provider, subject=subject)
    account_id = identities.values_list("user_id", flat=True).first()
    account = resolve_account(account_id, caller_id, DEFAULT_LANGUAGE)
    if account.pk != account_id:
        account.identities.create(provider=provider, subject=subject)
    return SignInResult(issue_token(account), account)


def resolve_account(account_id: UUID | None, caller_id: UUID | None, language: str) -> User:
    """Return the account to sign in to, after upgrading or merging a caller who is a guest.

    `account_id` is read without a lock: a deletion locks the user before the email index or the
    identity, and the opposite order would deadlock. An account deleted since then is ignored.
    """
    users = lock_active_users([account_id, caller_id])
    existing_account, caller = users.get(account_id), users.get(caller_id)
    if caller is None or not caller.is_guest:
        return existing_account or User.objects.create(is_guest=False, language=language)

    revoke_all_tokens(caller)
    if existing_account:
        merge_guest(caller, existing_account)
        return existing_account
    caller.is_guest = False
    caller.save(update_fields=["is_guest"])
    return caller


def merge_guest(guest: User, account: User) -> None:
    for policy in get_policies():
        policy.merge(guest, account)
    guest.delete()
