import asyncio
from collections import Counter

from test.api_client import get_error
from test.factories.auth import post_login
from topset.auth.service import LOGIN_RATE_LIMIT

MAX_ATTEMPTS = LOGIN_RATE_LIMIT.max_attempts


async def fail_logins(client, email, attempt_count=MAX_ATTEMPTS):
    return await asyncio.gather(*(post_login(client, email, "wrong password") for _ in range(attempt_count)))


async def test_limit_blocks_even_the_correct_password(anonymous_client, member):
    await fail_logins(anonymous_client, member.user.email)

    response = await post_login(anonymous_client, member.user.email)

    assert get_error(response) == (429, "rate_limited")
    assert 0 < int(response.headers["Retry-After"]) <= LOGIN_RATE_LIMIT.window.total_seconds()


async def test_unknown_email_is_limited_like_an_account(anonymous_client):
    await fail_logins(anonymous_client, "unknown@example.com")

    assert get_error(await post_login(anonymous_client, "unknown@example.com")) == (429, "rate_limited")


async def test_concurrent_attempts_cannot_exceed_the_limit(anonymous_client, member):
    responses = await fail_logins(anonymous_client, member.user.email, MAX_ATTEMPTS + 5)

    assert Counter(response.status_code for response in responses) == {401: MAX_ATTEMPTS, 429: 5}


async def test_limit_does_not_affect_other_accounts(anonymous_client, member, coach):
    await fail_logins(anonymous_client, member.user.email)

    assert (await post_login(anonymous_client, coach.user.email)).status_code == 200


async def test_limit_ends_with_its_window(anonymous_client, member, clock):
    await fail_logins(anonymous_client, member.user.email)
    clock.advance_time(LOGIN_RATE_LIMIT.window)

    assert (await post_login(anonymous_client, member.user.email)).status_code == 200


async def test_successful_login_resets_the_count(anonymous_client, member):
    await fail_logins(anonymous_client, member.user.email, MAX_ATTEMPTS - 1)
    await post_login(anonymous_client, member.user.email)

    assert (await post_login(anonymous_client, member.user.email)).status_code == 200
