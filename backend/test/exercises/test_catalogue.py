import pytest

from test.api_client import get_invalid_fields
from test.factories.exercises import build_exercise


async def test_built_in_catalogue_has_exercises_of_every_unit(member):
    units = {exercise["name"]: exercise["unit"] for exercise in await member.list_items("/exercises")}

    assert len(units) >= 60
    assert (units["Bench press"], units["Plank"], units["Rowing machine"]) == ("kg_reps", "time_s", "distance_m")


async def test_created_exercise_is_listed_for_the_whole_club(coach, create_client):
    unassigned_member = await create_client()

    exercise = (await coach.post("/exercises", json=build_exercise())).json()

    assert exercise in await unassigned_member.list_items("/exercises")


async def test_name_is_unique_ignoring_case_and_surrounding_spaces(coach):
    response = await coach.post("/exercises", json=build_exercise(name=" BENCH PRESS "))

    assert [(error["field"], error["code"]) for error in response.json()["fieldErrors"]] == [("name", "name_taken")]


@pytest.mark.parametrize(
    ("field", "value"), [("name", "  "), ("name", "x" * 81), ("muscleGroup", "Ears"), ("unit", "lb")]
)
async def test_invalid_exercise_names_the_field(coach, field, value):
    assert get_invalid_fields(await coach.post("/exercises", json=build_exercise(**{field: value}))) == [field]
