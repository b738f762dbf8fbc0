import pytest

from test.api_client import get_error, get_invalid_fields
from topset.users.models import Role


async def put_coach(staff, member, coach):
    return await staff.put(f"/users/{member.user.id}/coach", json={"coachId": coach and str(coach.user.id)})


async def test_account_names_the_assigned_coach(staff, member, create_client):
    await put_coach(staff, member, await create_client(Role.COACH, name="Elena Petrova"))

    assert (await staff.get_json(f"/users/{member.user.id}"))["coach"]["name"] == "Elena Petrova"


async def test_cleared_coach_loses_access(staff, member, coach):
    await put_coach(staff, member, None)

    assert get_error(await coach.get(f"/logs?memberId={member.user.id}")) == (403, "access_denied")


@pytest.mark.parametrize(("role", "is_active"), [(Role.STAFF, True), (Role.MEMBER, True), (Role.COACH, False)])
async def test_only_an_active_coach_can_be_assigned(staff, member, create_client, role, is_active):
    response = await put_coach(staff, member, await create_client(role, is_active=is_active))

    assert get_invalid_fields(response) == ["coachId"]


async def test_only_a_member_can_have_a_coach(staff, coach):
    assert get_error(await put_coach(staff, staff, coach)) == (404, "not_found")
