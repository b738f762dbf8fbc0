from datetime import timedelta

import pytest

from test.api_client import get_invalid_fields
from test.factories.coaching import assign_plan, build_scheduled_workout, get_schedule_state, schedule_workout
from test.factories.jobs import run_all_jobs


async def test_range_includes_its_start_and_excludes_its_end(member):
    workouts = [await schedule_workout(member, delay=timedelta(days=day_count)) for day_count in (1, 2, 3)]

    items = await member.list_items("/schedule", **{"from": workouts[1]["startsAt"], "to": workouts[2]["startsAt"]})

    assert items == [workouts[1]]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("title", " "),
        ("title", None),
        ("reminderMinutes", -1),
        ("reminderMinutes", 1441),
        ("startsAt", "2027-01-10T17:30:00"),
        ("startsAt", None),
        ("status", "done"),
    ],
)
async def test_invalid_change_names_its_field(member, field, value):
    workout = await schedule_workout(member)

    assert get_invalid_fields(await member.patch(f"/schedule/{workout['id']}", json={field: value})) == [field]


async def test_day_index_must_exist_in_the_plan(coach, member):
    body = build_scheduled_workout(member, planId=(await assign_plan(coach, member))["planId"], dayIndex=1)

    assert get_invalid_fields(await member.post("/schedule", json=body)) == ["dayIndex"]


async def test_workout_stays_editable_after_its_plan_is_unassigned(coach, member):
    assignment = await assign_plan(coach, member)
    workout = await schedule_workout(member, planId=assignment["planId"], dayIndex=0)
    await coach.delete(f"/plan-assignments/{assignment['id']}")

    response = await member.patch(f"/schedule/{workout['id']}", json={"title": "Renamed"})

    assert response.json() == workout | {"title": "Renamed"}


async def test_job_marks_only_planned_workouts_older_than_24_hours(app, member):
    cancelled = await schedule_workout(member, delay=-timedelta(days=2))
    await member.patch(f"/schedule/{cancelled['id']}", json={"status": "cancelled"})
    await schedule_workout(member, delay=-timedelta(hours=24))
    await schedule_workout(member, delay=-timedelta(hours=23, minutes=50))

    await run_all_jobs(app)

    assert [item["status"] for item in await member.list_items("/schedule")] == ["cancelled", "missed", "planned"]


async def test_moving_a_missed_workout_to_the_future_makes_it_planned(app, member):
    workout = await schedule_workout(member, delay=-timedelta(days=2))
    await run_all_jobs(app)

    await member.patch(f"/schedule/{workout['id']}", json=build_scheduled_workout(member))

    assert await get_schedule_state(member, workout) == ("planned", None)


async def test_batch_with_one_invalid_workout_creates_none(coach, member):
    plan_id = (await assign_plan(coach, member))["planId"]
    workouts = [build_scheduled_workout(member, planId=plan_id, dayIndex=day_index) for day_index in (0, 1)]

    response = await member.post("/schedule/batches", json={"workouts": workouts})

    assert response.status_code == 422
    assert await member.list_items("/schedule") == []
