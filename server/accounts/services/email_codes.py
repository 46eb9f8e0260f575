import logging
import secrets
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac
from kombu.exceptions import OperationalError as BrokerError
from redis import RedisError
from rest_framework.exceptions import Throttled

from accounts import errors
from accounts.models import EmailCode
from accounts.services.sign_in import SignInResult, sign_in_with_email
from accounts.tasks import send_code_email
from common.throttling import record_attempt

logger = logging.getLogger(__name__)

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5


def request_email_code(email: str, language: str) -> None:
    """Replace the code of `email` and queue the message. Never reads whether an account exists."""
    try:
        # This limit bounds guessing at 25 codes an hour, so it must not fail open.
        if retry_after_seconds := record_attempt("email_address", email):
            raise Throttled(retry_after_seconds)
        send_code_email.apply_async(
            (email, language, create_code(email, language)),
            expires=CODE_LIFETIME.total_seconds(),
            argsrepr="(redacted)",  # type: ignore[call-arg]  # Missing from celery-types.
        )
    except (RedisError, BrokerError) as error:
        logger.error("Queueing a sign-in email failed: %s", error)
        raise errors.EmailUnavailableError from error


def create_code(email: str, language: str) -> str:
    code = str(secrets.randbelow(10**CODE_LENGTH)).zfill(CODE_LENGTH)
    EmailCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "language": language,
            "failed_attempt_count": 0,
            "expires_at": timezone.now() + CODE_LIFETIME,
        },
    )
    return code


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits is reversed by enumeration.
    return salted_hmac("email-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def verify_email_code(email: str, code: str, caller_id: UUID | None) -> SignInResult:
    with transaction.atomic():
        # The lock keeps parallel requests from reusing a code or exceeding the attempt limit.
        stored_code = EmailCode.objects.select_for_update().filter(email=email).first()
        if stored_code is None:
            raise errors.CodeInvalidError
        if stored_code.expires_at <= timezone.now():
            raise errors.CodeExpiredError
        if stored_code.failed_attempt_count >= MAX_ATTEMPT_COUNT:
            raise errors.CodeAttemptsExceededError
        if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
            stored_code.delete()
            return sign_in_with_email(email, stored_code.language, caller_id)
        stored_code.failed_attempt_count += 1
        stored_code.save(update_fields=["failed_attempt_count"])
    # Raised after commit, because a rollback would discard the failed attempt.
    raise errors.CodeInvalidError
