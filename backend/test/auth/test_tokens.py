from datetime import timedelta

import pytest
from jose import jwt

from test.api_client import get_error
from test.factories.auth import get_profile, post_login, post_refresh
from test.factories.users import update_user

INVALID_TOKEN = (401, "invalid_token")


@pytest.fixture
async def tokens(anonymous_client, member):
    return (await post_login(anonymous_client, member.user.email)).json()


async def post_logout(client, refresh_token):
    return await client.post("/auth/logout", json={"refreshToken": refresh_token})


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
async def test_access_token_lasts_15_minutes(anonymous_client, tokens, clock, minutes, expected_status):
    clock.advance_time(timedelta(minutes=minutes))

    assert (await get_profile(anonymous_client, tokens["accessToken"])).status_code == expected_status


async def test_token_signed_with_another_key_is_rejected(anonymous_client, tokens):
    token = jwt.encode(jwt.get_unverified_claims(tokens["accessToken"]), "another key")

    assert get_error(await get_profile(anonymous_client, token)) == INVALID_TOKEN


async def test_refresh_token_is_not_an_access_token(anonymous_client, tokens):
    assert get_error(await get_profile(anonymous_client, tokens["refreshToken"])) == INVALID_TOKEN


async def test_access_token_is_not_a_refresh_token(anonymous_client, tokens):
    assert get_error(await post_refresh(anonymous_client, {"refreshToken": tokens["accessToken"]})) == INVALID_TOKEN


async def test_refresh_replaces_an_expired_access_token(anonymous_client, tokens, clock):
    clock.advance_time(timedelta(hours=1))

    successor = (await post_refresh(anonymous_client, tokens)).json()

    assert (await get_profile(anonymous_client, successor["accessToken"])).status_code == 200


async def test_refresh_can_be_repeated_after_a_lost_response(anonymous_client, tokens):
    await post_refresh(anonymous_client, tokens)

    successor = (await post_refresh(anonymous_client, tokens)).json()

    assert (await post_refresh(anonymous_client, successor)).status_code == 200


async def test_refresh_token_is_rejected_once_its_successor_is_used(anonymous_client, tokens):
    successor = (await post_refresh(anonymous_client, tokens)).json()
    await post_refresh(anonymous_client, successor)

    assert get_error(await post_refresh(anonymous_client, tokens)) == INVALID_TOKEN


async def test_refresh_token_expires_after_90_days(anonymous_client, tokens, clock):
    clock.advance_time(timedelta(days=90))

    assert get_error(await post_refresh(anonymous_client, tokens)) == INVALID_TOKEN


async def test_each_refresh_extends_the_sign_in(anonymous_client, tokens, clock):
    clock.advance_time(timedelta(days=89))
    successor = (await post_refresh(anonymous_client, tokens)).json()
    clock.advance_time(timedelta(days=89))

    assert (await post_refresh(anonymous_client, successor)).status_code == 200


async def test_logout_revokes_the_refresh_token(anonymous_client, tokens):
    await post_logout(anonymous_client, tokens["refreshToken"])

    assert get_error(await post_refresh(anonymous_client, tokens)) == INVALID_TOKEN


async def test_logout_keeps_other_phones_signed_in(anonymous_client, member, tokens):
    other_tokens = (await post_login(anonymous_client, member.user.email)).json()
    await post_logout(anonymous_client, tokens["refreshToken"])

    assert (await post_refresh(anonymous_client, other_tokens)).status_code == 200


async def test_logout_with_an_invalid_token_succeeds(anonymous_client):
    assert (await post_logout(anonymous_client, "not a token")).status_code == 204


@pytest.mark.parametrize("changes", [{"is_active": False}, {"auth_subject": "replaced"}], ids=str)
async def test_deactivation_or_a_new_auth_subject_revokes_both_tokens(
    anonymous_client, database, member, tokens, changes
):
    await update_user(database, member.user, **changes)

    assert get_error(await get_profile(anonymous_client, tokens["accessToken"])) == INVALID_TOKEN
    assert get_error(await post_refresh(anonymous_client, tokens)) == INVALID_TOKEN
