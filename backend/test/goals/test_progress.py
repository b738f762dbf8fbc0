from datetime import UTC, datetime

import pytest

from test.factories.progress import (
    build_exercise_goal,
    build_goal,
    create_goal,
    create_measurement,
    insert_imported_measurement,
)
from test.factories.workouts import build_set, save_log


async def get_progress(member):
    [goal] = await member.list_items("/goals")
    return goal["status"], goal["progressPct"]


@pytest.mark.parametrize(
    ("weights", "expected"),
    [
        pytest.param([], ("active", 0), id="no measurement"),
        pytest.param([85.5], ("active", 45), id="part of the way"),
        pytest.param([82, 85], ("active", 50), id="latest counts"),
        pytest.param([95], ("active", 0), id="clamped"),
        pytest.param([80], ("achieved", 100), id="exactly on target"),
        pytest.param([79, 85], ("achieved", 100), id="achieved persists"),
    ],
)
async def test_goal_follows_measurements(member, weights, expected):
    await create_goal(member)
    for weight in weights:
        await create_measurement(member, weight)

    assert await get_progress(member) == expected


async def test_goal_follows_imported_measurement(member):
    await create_goal(member)
    await insert_imported_measurement(member, value=85)

    assert await get_progress(member) == ("active", 50)


async def test_other_metrics_and_members_do_not_count(member, create_client):
    await create_goal(member)
    await create_measurement(member, 75, metric="waistCm")
    await create_measurement(await create_client(), 75)

    assert await get_progress(member) == ("active", 0)


async def test_measurements_count_from_start_of_first_club_day(member, clock):
    clock.set_time(datetime(2027, 3, 10, 18, tzinfo=UTC))
    await create_goal(member)
    await create_measurement(member, 79, takenAt="2027-03-09T23:59:00+01:00")
    await create_measurement(member, 85, takenAt="2027-03-10T00:00:00+01:00")

    assert await get_progress(member) == ("active", 50)


async def test_correcting_achieving_measurement_reactivates_goal(member):
    await create_goal(member)
    measurement = await create_measurement(member, 58)
    assert await get_progress(member) == ("achieved", 100)

    await member.patch(f"/measurements/{measurement['id']}", json={"value": 85})

    assert await get_progress(member) == ("active", 50)


async def test_deleting_achieving_log_reactivates_goal(member, bench_press_id):
    await create_goal(member, **build_exercise_goal(bench_press_id))
    await save_log(member, [build_set(bench_press_id, 105, 5)])
    log = await save_log(member, [build_set(bench_press_id, 100, 9)], day_offset=1)
    assert await get_progress(member) == ("achieved", 100)

    await member.delete(f"/logs/{log['id']}")

    assert await get_progress(member) == ("active", 70)


async def test_distance_goal_compares_metres(member, exercise_ids):
    exercise_id = exercise_ids["Rowing machine"]
    await create_goal(member, **build_exercise_goal(exercise_id, metric="maxDistance", startValue=0, targetValue=5000))
    await save_log(member, [{"exerciseId": exercise_id, "meters": 2000}])

    assert await get_progress(member) == ("active", 40)


async def test_abandoned_goal_is_achieved_only_after_resuming(member):
    goal = await create_goal(member)
    await member.patch(f"/goals/{goal['id']}", json={"status": "abandoned"})
    await create_measurement(member, 79)
    assert (await get_progress(member))[0] == "abandoned"

    await member.patch(f"/goals/{goal['id']}", json={"status": "active"})

    assert await get_progress(member) == ("achieved", 100)


async def test_editing_target_recomputes_progress(member):
    goal = await create_goal(member)
    await create_measurement(member, 80)

    response = await member.put(f"/goals/{goal['id']}", json=build_goal(targetValue=70))

    assert response.json()["progressPct"] == 50
