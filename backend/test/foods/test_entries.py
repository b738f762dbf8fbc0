import json
from pathlib import Path

import pytest

from test.api_client import get_error, get_invalid_fields
from test.factories.nutrition import FOOD_DATE, put_food, save_food
from test.factories.workouts import build_timestamp

# The app's test suite runs the same cases against the phone's implementation.
KCAL_CASES = json.loads((Path(__file__).parents[3] / "test-cases" / "kcal.json").read_text())


@pytest.mark.parametrize("case", KCAL_CASES, ids=lambda case: case["title"])
async def test_kcal_matches_shared_case(member, case):
    food = await save_food(member, **case["input"])

    assert {field: food[field] for field in case["expected"]} == case["expected"]


async def test_automatic_kcal_follows_macro_edit(member):
    food = await save_food(member)

    await save_food(member, id=food["id"], fatG=20)

    assert [entry["kcal"] for entry in await member.list_items("/foods", date=FOOD_DATE)] == [500]


async def test_day_lists_only_own_entries_of_that_date(member, create_client):
    food = await save_food(member)
    await save_food(member, date="2024-03-11")
    await save_food(await create_client())

    assert await member.list_items("/foods", date=FOOD_DATE) == [food]


async def test_edit_older_than_deletion_leaves_entry_deleted(member):
    food = await save_food(member)
    await member.delete(f"/foods/{food['id']}", params={"updatedAt": build_timestamp(2)})

    response = await put_food(member, id=food["id"], updatedAt=build_timestamp(1))

    assert get_error(response) == (410, "record_deleted")
    assert await member.list_items("/foods", date=FOOD_DATE) == []


async def test_deletion_older_than_edit_keeps_entry(member):
    food = await save_food(member, updatedAt=build_timestamp(2))

    await member.delete(f"/foods/{food['id']}", params={"updatedAt": build_timestamp(1)})

    assert await member.list_items("/foods", date=FOOD_DATE) == [food]


async def test_older_edit_returns_stored_entry(member):
    food = await save_food(member, updatedAt=build_timestamp(2))

    assert await save_food(member, id=food["id"], name="Toast", updatedAt=build_timestamp(1)) == food


@pytest.mark.parametrize("grams", [1, 5000])
async def test_grams_at_limit_is_accepted(member, grams):
    assert (await save_food(member, grams=grams))["grams"] == grams


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("grams", 0.5),
        ("grams", 5001),
        ("proteinG", -1),
        ("carbsG", -1),
        ("fatG", -1),
        ("kcal", -1),
        ("name", "  "),
        ("meal", "brunch"),
        ("date", "2024-02-30"),
        ("date", "0001-01-01"),
    ],
)
async def test_invalid_value_names_its_field(member, field, value):
    assert get_invalid_fields(await put_food(member, **{field: value})) == [field]
