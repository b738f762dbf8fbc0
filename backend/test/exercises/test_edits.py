from test.api_client import get_error, get_invalid_fields
from test.factories.coaching import create_exercise, create_plan
from test.factories.progress import build_exercise_goal, create_goal
from test.factories.workouts import build_log, build_set, put_log, save_log


async def put_exercise(coach, exercise, **changes):
    return await coach.put(f"/exercises/{exercise['id']}", json=exercise | changes)


async def test_unreferenced_exercise_can_change_every_field(coach):
    exercise = await create_exercise(coach)
    changes = {"name": "Yoke walk", "muscleGroup": "Full body", "unit": "distance_m"}

    await put_exercise(coach, exercise, **changes)

    assert exercise | changes in await coach.list_items("/exercises")


async def test_logged_exercise_keeps_its_unit(coach, member):
    exercise = await create_exercise(coach)
    await save_log(member, [build_set(exercise["id"])])

    assert get_error(await put_exercise(coach, exercise, unit="time_s")) == (409, "exercise_in_use")


async def test_planned_exercise_keeps_its_unit(coach):
    exercise = (await create_plan(coach))["days"][0]["items"][0]["exercise"]

    assert get_error(await put_exercise(coach, exercise, unit="time_s")) == (409, "exercise_in_use")


async def test_new_name_must_be_unique_ignoring_case(coach):
    response = await put_exercise(coach, await create_exercise(coach), name=" BENCH press ")

    assert get_invalid_fields(response) == ["name"]


async def test_archived_exercise_stays_in_its_plan(coach):
    exercise = (await create_plan(coach))["days"][0]["items"][0]["exercise"]

    await put_exercise(coach, exercise, isArchived=True)

    [plan] = await coach.list_items("/plans")
    assert plan["days"][0]["items"][0]["exercise"] == exercise | {"isArchived": True}


async def test_archived_exercise_can_be_logged(coach, member):
    exercise = await create_exercise(coach)
    await put_exercise(coach, exercise, isArchived=True)

    assert (await put_log(member, build_log([build_set(exercise["id"])]))).status_code == 200


async def test_exercise_of_a_goal_keeps_its_unit(coach, member):
    exercise = await create_exercise(coach)
    await create_goal(member, **build_exercise_goal(exercise["id"]))

    assert get_error(await put_exercise(coach, exercise, unit="time_s")) == (409, "exercise_in_use")
