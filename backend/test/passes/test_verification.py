from datetime import datetime

import pytest

from test.factories.accounts import MEMBERSHIP, get_pass_code


async def verify_pass(staff, pass_code):
    verification = (await staff.post("/passes/verify", json={"passCode": pass_code})).json()
    return verification["isValid"], verification["reason"]


@pytest.fixture
async def pass_code(member):
    return await get_pass_code(member)


async def test_code_is_accepted_in_upper_case_with_whitespace(staff, pass_code):
    assert await verify_pass(staff, f" {pass_code.upper()}\n") == (True, None)


@pytest.mark.parametrize("status", ["frozen", "expired", "cancelled"])
async def test_inactive_status_is_the_reason(staff, member, pass_code, status):
    await staff.put(f"/users/{member.user.id}/membership", json=MEMBERSHIP | {"status": status})

    assert await verify_pass(staff, pass_code) == (False, status)


@pytest.mark.parametrize(
    ("now", "expected"), [("2027-03-10T22:58Z", (True, None)), ("2027-03-10T23:00Z", (False, "expired"))]
)
async def test_pass_ends_at_midnight_in_the_club_time_zone(staff, member, pass_code, clock, now, expected):
    await staff.put(f"/users/{member.user.id}/membership", json=MEMBERSHIP | {"endDate": "2027-03-10"})
    clock.set_time(datetime.fromisoformat(now))

    assert await verify_pass(staff, pass_code) == expected


async def test_pass_of_a_deactivated_member_is_rejected(staff, member, pass_code):
    await staff.post(f"/users/{member.user.id}/deactivate")

    assert await verify_pass(staff, pass_code) == (False, "deactivated")


async def test_rotation_replaces_the_code_at_once(staff, member, pass_code):
    await staff.post(f"/users/{member.user.id}/pass-code")

    assert await verify_pass(staff, pass_code) == (False, "unknown_code")
    assert await verify_pass(staff, await get_pass_code(member)) == (True, None)
