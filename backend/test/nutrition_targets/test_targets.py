import pytest

from test.api_client import get_invalid_fields
from test.factories.nutrition import build_target


@pytest.fixture
def post_target(coach, member):
    return lambda **overrides: coach.post("/nutrition-targets", json=build_target(member, **overrides))


async def test_targets_are_listed_latest_valid_from_first(member, post_target):
    for valid_from in ("2024-02-01", "2024-03-01", "2024-01-01"):
        await post_target(validFrom=valid_from)

    targets = await member.list_items("/nutrition-targets")

    assert [target["validFrom"] for target in targets] == ["2024-03-01", "2024-02-01", "2024-01-01"]


async def test_newest_target_wins_for_equal_valid_from(member, post_target):
    await post_target(kcal=2000)
    await post_target(kcal=1800)

    assert [target["kcal"] for target in await member.list_items("/nutrition-targets")] == [1800]


async def test_target_records_its_coach(coach, post_target):
    assert (await post_target()).json()["coachId"] == str(coach.user.id)


@pytest.mark.parametrize(("field", "value"), [("kcal", 2), ("kcal", 2000.5), ("fatG", -1), ("validFrom", "soon")])
async def test_invalid_value_names_its_field(post_target, field, value):
    assert get_invalid_fields(await post_target(**{field: value})) == [field]
