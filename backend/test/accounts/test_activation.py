import asyncio
from uuid import uuid4

from test.api_client import get_error
from test.factories.accounts import get_latest_code, invite_user, post_password
from test.factories.auth import get_profile, post_login, post_refresh
from topset.users.models import Role


async def post_deactivation(staff, client):
    return await staff.post(f"/users/{client.user.id}/deactivate")


async def test_tokens_stay_revoked_after_reactivation(staff, member, anonymous_client):
    tokens = (await post_login(anonymous_client, member.user.email)).json()

    await post_deactivation(staff, member)
    await staff.post(f"/users/{member.user.id}/reactivate")

    assert get_error(await get_profile(anonymous_client, tokens["accessToken"])) == (401, "invalid_token")
    assert get_error(await post_refresh(anonymous_client, tokens)) == (401, "invalid_token")


async def test_reactivated_user_signs_in_with_the_same_password(staff, member, anonymous_client):
    await post_deactivation(staff, member)
    await staff.post(f"/users/{member.user.id}/reactivate")

    assert (await post_login(anonymous_client, member.user.email)).status_code == 200


async def test_deactivation_revokes_a_pending_invitation(staff, anonymous_client, mailer):
    await staff.post(f"{await invite_user(staff)}/deactivate")

    assert get_error(await post_password(anonymous_client, get_latest_code(mailer))) == (422, "code_unknown")


async def test_clients_of_a_deactivated_coach_have_no_coach(staff, coach, member):
    await post_deactivation(staff, coach)

    assert (await member.get_json("/me"))["coachId"] is None


async def test_last_staff_account_stays_active(staff):
    assert get_error(await post_deactivation(staff, staff)) == (409, "last_staff_account")


async def test_pending_staff_invitation_does_not_replace_the_last_staff_account(staff):
    await invite_user(staff, role="staff")

    assert get_error(await post_deactivation(staff, staff)) == (409, "last_staff_account")


async def test_concurrent_deactivations_leave_one_staff_account(create_client):
    clients = [await create_client(Role.STAFF) for _ in range(6)]

    responses = await asyncio.gather(*(post_deactivation(client, client) for client in clients))

    assert sorted(response.status_code for response in responses) == [204] * 5 + [409]


async def test_unknown_user_is_not_found(staff):
    assert get_error(await staff.post(f"/users/{uuid4()}/deactivate")) == (404, "not_found")
