import pytest

from test.api_client import get_error, get_invalid_fields
from test.factories.accounts import MEMBERSHIP, get_pass_code


async def test_edit_changes_the_terms_and_keeps_the_pass_code(staff, member):
    pass_code = await get_pass_code(member)
    terms = {"planName": "Student", "startDate": "2027-01-01", "endDate": "2027-06-30", "status": "frozen"}

    await staff.put(f"/users/{member.user.id}/membership", json=terms)

    assert (await member.get_json("/me"))["membership"] == terms | {"passCode": pass_code}


@pytest.mark.parametrize(
    ("field", "value"),
    [("planName", " "), ("endDate", "2019-12-31"), ("startDate", "0001-01-01"), ("status", "paused")],
)
async def test_invalid_field_is_named(staff, member, field, value):
    response = await staff.put(f"/users/{member.user.id}/membership", json=MEMBERSHIP | {field: value})

    assert get_invalid_fields(response) == [field]


async def test_coach_has_no_membership_to_edit(staff, coach):
    assert get_error(await staff.put(f"/users/{coach.user.id}/membership", json=MEMBERSHIP)) == (404, "not_found")
