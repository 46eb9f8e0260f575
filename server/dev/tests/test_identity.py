import pytest


@pytest.mark.parametrize(
    ("id_token", "expected_status"), [("dev:ann", 200), ("dev:", 400), ("ann", 400)]
)
def test_accepts_only_a_development_token(anonymous_client, id_token, expected_status):
    body = {"provider": "apple", "idToken": id_token, "nonce": "unused"}

    assert anonymous_client.post("/auth/provider", body).status_code == expected_status
