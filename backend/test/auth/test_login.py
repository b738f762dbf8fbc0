import pytest

from test.api_client import get_error, get_invalid_fields
from test.factories.auth import get_profile, post_login
from test.factories.users import create_user


async def test_login_returns_the_profile_and_a_working_access_token(anonymous_client, member):
    login = (await post_login(anonymous_client, member.user.email)).json()

    assert (await get_profile(anonymous_client, login["accessToken"])).json() == login["user"]


async def test_email_is_trimmed_and_case_insensitive(anonymous_client, member):
    response = await post_login(anonymous_client, f" {member.user.email.upper()} ")

    assert response.status_code == 200


async def test_wrong_password_is_rejected(anonymous_client, member):
    response = await post_login(anonymous_client, member.user.email, "wrong password")

    assert get_error(response) == (401, "invalid_credentials")


async def test_unknown_email_gets_the_same_response_as_a_wrong_password(anonymous_client, member):
    known_response = await post_login(anonymous_client, member.user.email, "wrong password")
    unknown_response = await post_login(anonymous_client, "unknown@example.com")

    assert (unknown_response.status_code, unknown_response.text) == (known_response.status_code, known_response.text)


@pytest.mark.parametrize("overrides", [{"is_active": False}, {"password_hash": None}], ids=["deactivated", "invited"])
async def test_unusable_account_cannot_log_in(anonymous_client, database, overrides):
    user = await create_user(database, **overrides)

    assert get_error(await post_login(anonymous_client, user.email)) == (401, "invalid_credentials")


async def test_password_over_72_bytes_is_a_field_error(anonymous_client, member):
    assert get_invalid_fields(await post_login(anonymous_client, member.user.email, "é" * 37)) == ["password"]


async def test_malformed_email_is_a_field_error(anonymous_client):
    assert get_invalid_fields(await post_login(anonymous_client, "maya@")) == ["email"]
