from datetime import timedelta

import pytest

from test.api_client import get_error, get_invalid_fields
from test.factories.accounts import MEMBERSHIP, build_account, get_latest_code, invite_user, post_password


async def get_invitation_status(staff, path):
    return (await staff.get_json(path))["invitation"]["status"]


@pytest.mark.parametrize("role", ["member", "coach", "staff"])
async def test_invited_user_signs_in_with_the_chosen_role(staff, anonymous_client, mailer, role):
    await invite_user(staff, role=role)

    response = await post_password(anonymous_client, get_latest_code(mailer))

    assert response.json()["user"]["role"] == role


@pytest.mark.parametrize(("role", "membership"), [("member", None), ("coach", MEMBERSHIP)])
async def test_only_members_have_a_membership(staff, role, membership):
    assert get_invalid_fields(await staff.post("/users", json=build_account(role, membership=membership))) == ["body"]


async def test_taken_email_is_rejected_ignoring_case(staff, member, mailer):
    response = await staff.post("/users", json=build_account(email=member.user.email.upper()))

    assert get_error(response) == (409, "email_taken")
    assert mailer.sent_mails == []


async def test_name_is_escaped_in_the_html_part_only(staff, mailer):
    await invite_user(staff, name="<b>Lena</b> & Co")

    [mail] = mailer.sent_mails
    assert "&lt;b&gt;Lena&lt;/b&gt; &amp; Co" in mail.html
    assert "<b>Lena</b> & Co" in mail.text


async def test_failed_mail_is_reported_until_a_resend_succeeds(staff, mailer):
    mailer.rejected_recipients.add("lena@example.com")
    path = await invite_user(staff, email="lena@example.com")
    assert await get_invitation_status(staff, path) == "unsent"

    mailer.rejected_recipients.clear()
    await staff.post(f"{path}/invitation")

    assert await get_invitation_status(staff, path) == "sent"


async def test_invitation_is_reported_as_expired_after_seven_days(staff, clock):
    path = await invite_user(staff)
    clock.advance_time(timedelta(days=7))

    assert await get_invitation_status(staff, path) == "expired"


async def test_corrected_email_revokes_the_code_sent_to_the_earlier_address(staff, anonymous_client, mailer):
    path = await invite_user(staff)
    earlier_code = get_latest_code(mailer)

    await staff.put(f"{path}/email", json={"email": "corrected@example.com"})

    assert mailer.sent_mails[-1].recipient == "corrected@example.com"
    assert get_error(await post_password(anonymous_client, earlier_code)) == (422, "code_unknown")


async def test_email_cannot_be_corrected_to_a_taken_one(staff):
    path = await invite_user(staff)

    assert get_error(await staff.put(f"{path}/email", json={"email": staff.user.email})) == (409, "email_taken")


async def test_email_of_a_joined_user_cannot_be_changed(staff, member):
    response = await staff.put(f"/users/{member.user.id}/email", json={"email": "other@example.com"})

    assert get_error(response) == (409, "invitation_accepted")


async def test_deactivated_user_gets_no_invitation(staff):
    path = await invite_user(staff)
    await staff.post(f"{path}/deactivate")

    assert get_error(await staff.post(f"{path}/invitation")) == (409, "account_deactivated")
