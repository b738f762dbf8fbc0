from datetime import timedelta

import pytest

from test.api_client import get_error
from test.factories.accounts import NEW_PASSWORD, get_latest_code, invite_user, post_password, post_password_reset
from test.factories.auth import get_profile, post_login, post_refresh


@pytest.fixture
async def reset_code(anonymous_client, member, mailer):
    await post_password_reset(anonymous_client, member.user.email)
    return get_latest_code(mailer)


async def test_reset_replaces_the_password(anonymous_client, member, reset_code):
    await post_password(anonymous_client, reset_code)

    assert (await post_login(anonymous_client, member.user.email)).status_code == 401
    assert (await post_login(anonymous_client, member.user.email, NEW_PASSWORD)).status_code == 200


async def test_reset_revokes_every_earlier_token(anonymous_client, member, reset_code):
    earlier_tokens = (await post_login(anonymous_client, member.user.email)).json()

    new_tokens = (await post_password(anonymous_client, reset_code)).json()

    assert (await post_refresh(anonymous_client, earlier_tokens)).status_code == 401
    assert (await get_profile(anonymous_client, earlier_tokens["accessToken"])).status_code == 401
    assert (await post_refresh(anonymous_client, new_tokens)).status_code == 200


@pytest.mark.parametrize(("minute_count", "expected"), [(59, (200, None)), (60, (410, "code_expired"))])
async def test_reset_code_lasts_one_hour(anonymous_client, clock, reset_code, minute_count, expected):
    clock.advance_time(timedelta(minutes=minute_count))

    assert get_error(await post_password(anonymous_client, reset_code)) == expected


@pytest.mark.parametrize("email", ["known@example.com", "unknown@example.com", "rejected@example.com"])
async def test_responses_and_rate_limit_are_alike_for_every_email(anonymous_client, create_client, mailer, email):
    await create_client(email="known@example.com")
    await create_client(email="rejected@example.com")
    mailer.rejected_recipients.add("rejected@example.com")

    status_codes = [(await post_password_reset(anonymous_client, email)).status_code for _ in range(4)]

    assert status_codes == [204, 204, 204, 429]


async def test_deactivated_user_gets_no_mail(anonymous_client, create_client, mailer):
    member = await create_client(is_active=False)

    await post_password_reset(anonymous_client, member.user.email)

    assert mailer.sent_mails == []


async def test_user_without_a_password_gets_a_new_invitation(anonymous_client, staff, mailer):
    await invite_user(staff, email="lena@example.com")

    await post_password_reset(anonymous_client, "lena@example.com")

    assert [mail.subject for mail in mailer.sent_mails] == ["Your invitation to Riverside Strength Club"] * 2
