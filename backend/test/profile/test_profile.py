from datetime import date
from unittest.mock import ANY


async def test_profile_holds_the_user_club_and_membership(create_client):
    member = await create_client(name="Maya Okafor", membership={"end_date": date(2030, 3, 10)})

    assert await member.get_json("/me") == {
        "id": str(member.user.id),
        "role": "member",
        "name": "Maya Okafor",
        "email": member.user.email,
        "phone": None,
        "birthDate": None,
        "emergencyContact": None,
        "avatarUrl": None,
        "coachId": None,
        "coach": None,
        "createdAt": ANY,
        "club": {"name": "Riverside Strength Club", "timeZone": "Europe/Berlin"},
        "membership": {
            "planName": "Monthly",
            "startDate": "2020-01-01",
            "endDate": "2030-03-10",
            "status": "active",
            "passCode": ANY,
        },
    }


async def test_pass_code_has_32_characters(member):
    assert len((await member.get_json("/me"))["membership"]["passCode"]) == 32


async def test_coach_has_no_membership(coach):
    assert (await coach.get_json("/me"))["membership"] is None


async def test_profile_names_the_assigned_coach(member, coach):
    profile = await member.get_json("/me")

    assert profile["coach"] == {
        "id": str(coach.user.id),
        "name": "Test coach",
        "avatarUrl": None,
    }
