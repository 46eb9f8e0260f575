import hashlib
import json
import time
from functools import partial
from http.server import SimpleHTTPRequestHandler

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm
from rest_framework.test import APIClient

from common.tests.concurrency import run_concurrently
from common.tests.http_server import run_http_server
from common.tests.responses import get_error

SIGNING_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
OTHER_KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
NONCE = "raw-nonce"

pytestmark = pytest.mark.django_db


@pytest.fixture(scope="module")
def key_server_url(tmp_path_factory):
    directory = tmp_path_factory.mktemp("jwks")
    public_key = RSAAlgorithm.to_jwk(SIGNING_KEY.public_key(), as_dict=True)
    (directory / "keys").write_text(json.dumps({"keys": [{**public_key, "kid": "current"}]}))
    (directory / "maintenance").write_text("<h1>Maintenance</h1>")
    handler = partial(SimpleHTTPRequestHandler, directory=directory)
    with run_http_server(handler) as server:
        yield server.url


@pytest.fixture(autouse=True)
def _configure_google(settings, key_server_url):
    settings.IDENTITY_VERIFIER = "accounts.identity.OidcIdentityVerifier"
    google = {"client_ids": ["ios-client", "android-client"], "jwks_url": f"{key_server_url}/keys"}
    settings.IDENTITY_PROVIDERS = {
        "apple": {"client_ids": []},
        "google": {**settings.IDENTITY_PROVIDERS["google"], **google},
    }


def create_id_token(key=SIGNING_KEY, key_id="current", algorithm="RS256", **overrides):
    claims = {
        "iss": "https://accounts.google.com",
        "aud": "android-client",
        "sub": "subject-a",
        "exp": int(time.time()) + 600,
        "nonce": hashlib.sha256(NONCE.encode()).hexdigest(),
        **overrides,
    }
    present_claims = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(present_claims, signing_key, algorithm, headers={"kid": key_id})


def post_id_token(id_token, client=None, provider="google"):
    body = {"provider": provider, "idToken": id_token, "nonce": NONCE}
    return (client or APIClient()).post("/auth/provider", body)


def sign_in_user(client=None, **claims):
    return post_id_token(create_id_token(**claims), client).json()["user"]


def test_lists_only_configured_providers(anonymous_client):
    assert anonymous_client.get("/auth/providers").json() == {"providers": ["google"]}


@pytest.mark.parametrize("issuer", ["https://accounts.google.com", "accounts.google.com"])
def test_a_valid_token_creates_an_account(issuer):
    user = sign_in_user(iss=issuer)

    assert (user["isGuest"], user["providers"]) == (False, ["google"])


def test_a_guest_is_merged_into_the_account_of_the_subject(guest_user, api_client):
    account_id = sign_in_user()["id"]

    profile = sign_in_user(api_client)

    assert (profile["id"], profile["mergedUserIds"]) == (account_id, [str(guest_user.id)])


def test_subjects_that_differ_in_letter_case_are_different_accounts():
    assert sign_in_user(sub="subject-a")["id"] != sign_in_user(sub="SUBJECT-A")["id"]


def test_an_email_claim_does_not_open_the_account_of_that_address(email_account):
    assert sign_in_user(email=email_account.email, email_verified=True)["id"] != str(
        email_account.id
    )


@pytest.mark.django_db(transaction=True)
def test_parallel_first_sign_ins_share_one_account():
    assert len({user["id"] for user in run_concurrently([sign_in_user] * 4)}) == 1


@pytest.mark.parametrize(
    "overrides",
    [
        pytest.param({"iss": "https://appleid.apple.com"}, id="wrong issuer"),
        pytest.param({"aud": "another-app"}, id="wrong audience"),
        pytest.param({"key": OTHER_KEY}, id="wrong key"),
        pytest.param({"key_id": "retired"}, id="unknown key id"),
        pytest.param({"key": None, "algorithm": "none"}, id="unsigned"),
        pytest.param({"key": "s" * 32, "algorithm": "HS256"}, id="symmetric algorithm"),
        pytest.param({"nonce": NONCE}, id="nonce not hashed"),
        pytest.param({"nonce": None}, id="no nonce"),
        pytest.param({"exp": 1_700_000_000}, id="expired"),
        pytest.param({"exp": None}, id="no expiry"),
        pytest.param({"sub": None}, id="no subject"),
    ],
)
def test_rejects_an_invalid_token(overrides):
    assert get_error(post_id_token(create_id_token(**overrides))) == (400, "provider_token_invalid")


def test_rejects_the_token_of_the_development_verifier():
    assert get_error(post_id_token("dev:subject-a")) == (400, "provider_token_invalid")


def test_an_unconfigured_provider_is_unavailable():
    response = post_id_token(create_id_token(), provider="apple")

    assert get_error(response) == (503, "provider_unavailable")


def test_a_provider_with_an_unreachable_key_set_is_unavailable(settings, closed_port):
    settings.IDENTITY_PROVIDERS["google"]["jwks_url"] = f"http://127.0.0.1:{closed_port}/keys"

    assert get_error(post_id_token(create_id_token())) == (503, "provider_unavailable")


def test_a_provider_with_a_malformed_key_set_is_unavailable(settings, key_server_url):
    settings.IDENTITY_PROVIDERS["google"]["jwks_url"] = f"{key_server_url}/maintenance"

    assert get_error(post_id_token(create_id_token())) == (503, "provider_unavailable")
