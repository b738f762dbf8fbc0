import pytest

from test.api_client import get_invalid_fields

DETAILS = {"name": "Zoë Jansen", "phone": "+44 7700 900142", "birthDate": "1994-03-18", "emergencyContact": "Chidi"}


async def test_details_are_saved(member):
    await member.patch("/me", json=DETAILS)

    assert (await member.get_json("/me")).items() >= DETAILS.items()


async def test_null_clears_a_field_and_omitted_fields_stay(member):
    await member.patch("/me", json=DETAILS)

    response = await member.patch("/me", json={"phone": None})

    assert response.json().items() >= (DETAILS | {"phone": None}).items()


async def test_role_email_and_coach_are_read_only(member):
    profile = await member.get_json("/me")

    await member.patch("/me", json={"role": "staff", "email": "new@example.com", "coachId": None, "avatarUrl": "/a"})

    assert await member.get_json("/me") == profile


@pytest.mark.parametrize(
    ("field", "value"),
    [("name", None), ("name", "  "), ("phone", "1" * 31), ("birthDate", "1899-12-31"), ("birthDate", "2199-01-01")],
)
async def test_invalid_value_names_its_field(member, field, value):
    assert get_invalid_fields(await member.patch("/me", json={field: value})) == [field]
