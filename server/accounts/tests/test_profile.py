import pytest

from common.tests.responses import get_invalid_fields


@pytest.mark.parametrize(
    "changes", [{"displayName": "🙂" * 24}, {"language": "ar"}, {"defaultBoardId": "taoist"}, {}]
)
def test_changes_only_the_given_fields(api_client, changes):
    profile = api_client.get("/me").json()

    response = api_client.patch("/me", changes)

    assert response.json() == api_client.get("/me").json() == {**profile, **changes}


@pytest.mark.parametrize("display_name", [None, "  "])
def test_clears_the_display_name(api_client, display_name):
    api_client.patch("/me", {"displayName": "Ann"})

    assert api_client.patch("/me", {"displayName": display_name}).json()["displayName"] == ""


def test_ignores_fields_that_only_a_sign_in_changes(api_client):
    profile = api_client.patch("/me", {"email": "ann@example.com", "isGuest": False}).json()

    assert (profile["email"], profile["isGuest"]) == (None, True)


@pytest.mark.parametrize(
    ("field", "value"), [("displayName", "a" * 25), ("language", "xx"), ("defaultBoardId", "chess")]
)
def test_names_an_invalid_field(api_client, field, value):
    assert get_invalid_fields(api_client.patch("/me", {field: value})) == [field]
