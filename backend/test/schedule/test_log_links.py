from datetime import timedelta

import pytest

from test.api_client import get_error
from test.factories.coaching import get_schedule_state, schedule_workout
from test.factories.jobs import run_all_jobs
from test.factories.workouts import build_set, put_log, save_log


@pytest.fixture
def log_workout(member, bench_press_id):
    async def save_linked_log(workout):
        return await save_log(member, [build_set(bench_press_id)], scheduledWorkoutId=workout["id"])

    return save_linked_log


@pytest.fixture
async def workout(member):
    return await schedule_workout(member)


async def test_log_marks_the_workout_done_and_cancels_its_reminder(member, workout, log_workout):
    log = await log_workout(workout)

    assert await get_schedule_state(member, workout) == ("done", log["id"])
    assert await member.list_items("/notifications") == []


async def test_deleting_the_log_restores_planned_with_its_reminder(member, workout, log_workout):
    log = await log_workout(workout)

    await member.delete(f"/logs/{log['id']}")

    assert await get_schedule_state(member, workout) == ("planned", None)
    assert len(await member.list_items("/notifications")) == 1


async def test_late_log_turns_missed_into_done(app, clock, member, workout, log_workout):
    clock.advance_time(timedelta(days=2))
    await run_all_jobs(app)

    log = await log_workout(workout)

    assert await get_schedule_state(member, workout) == ("done", log["id"])


async def test_deleting_the_log_after_24_hours_restores_missed(clock, member, workout, log_workout):
    log = await log_workout(workout)
    clock.advance_time(timedelta(days=2))

    await member.delete(f"/logs/{log['id']}")

    assert await get_schedule_state(member, workout) == ("missed", None)


async def test_workout_stays_done_while_another_log_refers_to_it(member, workout, log_workout):
    first_log = await log_workout(workout)
    second_log = await log_workout(workout)

    await member.delete(f"/logs/{first_log['id']}")

    assert await get_schedule_state(member, workout) == ("done", second_log["id"])


async def test_removing_the_reference_from_the_log_restores_planned(member, workout, log_workout):
    await put_log(member, await log_workout(workout) | {"scheduledWorkoutId": None})

    assert await get_schedule_state(member, workout) == ("planned", None)


async def test_log_leaves_a_cancelled_workout_cancelled(member, workout, log_workout):
    await member.patch(f"/schedule/{workout['id']}", json={"status": "cancelled"})

    await log_workout(workout)

    assert await get_schedule_state(member, workout) == ("cancelled", None)


async def test_log_of_a_deleted_workout_is_saved(member, workout, log_workout):
    await member.delete(f"/schedule/{workout['id']}")

    await log_workout(workout)

    assert len(await member.list_items("/logs")) == 1


async def test_log_never_changes_another_members_workout(create_client, log_workout):
    other_member = await create_client()
    other_workout = await schedule_workout(other_member)

    await log_workout(other_workout)

    assert await get_schedule_state(other_member, other_workout) == ("planned", None)


async def test_done_workout_cannot_be_cancelled(member, workout, log_workout):
    await log_workout(workout)

    response = await member.patch(f"/schedule/{workout['id']}", json={"status": "cancelled"})

    assert get_error(response) == (409, "workout_done")
