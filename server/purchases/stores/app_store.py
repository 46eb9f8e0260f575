"""Verification of StoreKit 2 signed transactions against Apple's root certificates."""

import logging
from functools import cache
from pathlib import Path

from appstoreserverlibrary.models.Environment import Environment
from appstoreserverlibrary.models.JWSTransactionDecodedPayload import JWSTransactionDecodedPayload
from appstoreserverlibrary.models.Type import Type
from appstoreserverlibrary.signed_data_verifier import (
    SignedDataVerifier,
    VerificationException,
    VerificationStatus,
)
from cryptography import x509
from django.conf import settings

from purchases.errors import ReceiptInvalidError, StoreUnavailableError

logger = logging.getLogger(__name__)


def verify_transaction(product_id: str, signed_transaction: str) -> str:
    """Return the originalTransactionId, which is the same for a purchase and its restores."""
    transaction = decode_transaction(signed_transaction)
    if transaction.productId != product_id or transaction.type != Type.NON_CONSUMABLE:
        raise ReceiptInvalidError
    if transaction.revocationDate is not None:
        raise ReceiptInvalidError("The App Store has revoked the transaction.")
    if not transaction.originalTransactionId:
        raise ReceiptInvalidError("The transaction has no originalTransactionId.")
    return transaction.originalTransactionId


def decode_transaction(signed_transaction: str) -> JWSTransactionDecodedPayload:
    for verifier in get_verifiers():
        try:
            return verifier.verify_and_decode_signed_transaction(signed_transaction)
        except VerificationException as error:
            if error.status == VerificationStatus.RETRYABLE_VERIFICATION_FAILURE:
                logger.error("The OCSP responder of the App Store is unavailable.")
                raise StoreUnavailableError from error
            if error.status != VerificationStatus.INVALID_ENVIRONMENT:
                raise ReceiptInvalidError(f"receipt is invalid: {error.status.name}.") from error
    raise ReceiptInvalidError("The environment of receipt is not accepted.")


def get_verifiers() -> list[SignedDataVerifier]:
    certificate_paths = tuple(settings.APP_STORE_ROOT_CERTIFICATES)
    bundle_id, app_id = settings.APP_STORE_BUNDLE_ID, settings.APP_STORE_APP_ID
    if not (certificate_paths and bundle_id and app_id):
        raise StoreUnavailableError("platform=ios is not configured.")

    # The library skips signature checks for Xcode and LocalTesting, so no setting selects them.
    environments = [Environment.PRODUCTION]
    if settings.APP_STORE_ALLOW_SANDBOX:
        environments.append(Environment.SANDBOX)
    try:
        return [
            create_verifier(certificate_paths, environment, bundle_id, app_id)
            for environment in environments
        ]
    except (OSError, ValueError) as error:
        logger.error("APP_STORE_ROOT_CERTIFICATES must name DER certificate files: %s", error)
        raise StoreUnavailableError from error


# Cached because each verifier keeps its OCSP results for 15 minutes.
@cache
def create_verifier(
    certificate_paths: tuple[str, ...], environment: Environment, bundle_id: str, app_id: int
) -> SignedDataVerifier:
    root_certificates = [Path(path).read_bytes() for path in certificate_paths]
    # The library reports a malformed root as an invalid receipt, which the app would discard.
    for certificate in root_certificates:
        x509.load_der_x509_certificate(certificate)
    return SignedDataVerifier(
        root_certificates,
        enable_online_checks=True,
        environment=environment,
        bundle_id=bundle_id,
        app_apple_id=app_id,
    )
