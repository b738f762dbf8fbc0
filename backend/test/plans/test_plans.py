import asyncio
from uuid import uuid4

import pytest

from test.api_client import get_error, get_invalid_fields
from test.factories.coaching import assign_plan, build_assignment, build_day, build_plan, create_plan, schedule_workout
from test.factories.users import update_user
from test.factories.workouts import build_set, save_log
from topset.users.models import Role


async def put_days(coach, plan, days):
    return (await coach.put(f"/plans/{plan['id']}", json=plan | {"days": days})).json()


async def post_items(coach, items):
    return await coach.post("/plans", json=build_plan({"title": "Day", "items": items}))


def list_days(plan):
    return [(day["dayIndex"], day["title"]) for day in plan["days"]]


async def test_reordering_keeps_each_day_index(coach):
    plan = await create_plan(coach, ["Push", "Pull"])

    assert list_days(await put_days(coach, plan, plan["days"][::-1])) == [(1, "Pull"), (0, "Push")]


async def test_new_day_never_reuses_the_index_of_a_removed_day(coach, bench_press_id):
    plan = await create_plan(coach, ["Push", "Pull"])
    await put_days(coach, plan, plan["days"][:1])

    edited = await put_days(coach, plan, [plan["days"][0], build_day(bench_press_id, title="Legs")])

    assert list_days(edited) == [(0, "Push"), (2, "Legs")]


async def test_editing_a_plan_changes_no_log(coach, member, bench_press_id):
    plan = (await assign_plan(coach, member))["plan"]
    workout = await schedule_workout(member, planId=plan["id"], dayIndex=0)
    await save_log(member, [build_set(plan["days"][0]["items"][0]["exerciseId"])], scheduledWorkoutId=workout["id"])
    expected = await member.list_items("/logs")

    await put_days(coach, plan, [build_day(bench_press_id, dayIndex=0, title="Renamed")])

    assert await member.list_items("/logs") == expected


@pytest.mark.parametrize(
    ("name", "field"), [("Bench press", "reps"), ("Plank", "seconds"), ("Rowing machine", "meters")]
)
async def test_unit_decides_the_required_target(coach, exercise_ids, name, field):
    response = await post_items(coach, [{"exerciseId": exercise_ids[name], "sets": 3}])

    assert get_invalid_fields(response) == [f"days.0.items.0.{field}"]


async def test_targets_of_other_units_are_dropped(coach, exercise_ids):
    response = await post_items(coach, [{"exerciseId": exercise_ids["Plank"], "sets": 3, "seconds": 60, "reps": 5}])

    [item] = response.json()["days"][0]["items"]
    assert (item["seconds"], item["reps"]) == (60, None)


async def test_unknown_exercise_is_rejected(coach):
    response = await coach.post("/plans", json=build_plan(build_day(str(uuid4()))))

    assert get_invalid_fields(response) == ["days.0.items.0.exerciseId"]


async def test_exercise_appears_once_per_day(coach, bench_press_id):
    assert get_invalid_fields(await post_items(coach, build_day(bench_press_id)["items"] * 2)) == ["days.0.items"]


async def test_day_holds_no_more_sets_than_a_log(coach, exercise_ids):
    items = [{"exerciseId": exercise_id, "sets": 20, "reps": 5} for exercise_id in list(exercise_ids.values())[:11]]

    assert get_invalid_fields(await post_items(coach, items)) == ["days.0.items"]


async def test_member_count_excludes_unassigned_members(coach, member, create_client):
    plan = (await assign_plan(coach, member))["plan"]
    assignment = await assign_plan(coach, await create_client(coach_id=coach.user.id), plan)

    await coach.delete(f"/plan-assignments/{assignment['id']}")

    assert [item["memberCount"] for item in await coach.list_items("/plans")] == [1]


async def test_concurrent_assignments_create_one_row(coach, member):
    plan = await create_plan(coach)

    await asyncio.gather(*(assign_plan(coach, member, plan) for _ in range(3)))

    assert len(await member.list_items("/plan-assignments")) == 1


async def test_unassigned_plan_can_be_assigned_again(coach, member):
    assignment = await assign_plan(coach, member)
    await coach.delete(f"/plan-assignments/{assignment['id']}")

    await assign_plan(coach, member, assignment["plan"])

    assert [item["planId"] for item in await member.list_items("/plan-assignments")] == [assignment["planId"]]


async def test_coach_cannot_assign_another_coachs_plan(coach, member, create_client):
    plan = await create_plan(await create_client(Role.COACH))

    assert get_error(await coach.post("/plan-assignments", json=build_assignment(plan, member))) == (
        403,
        "access_denied",
    )


async def test_new_coach_can_unassign_the_earlier_coachs_plan(database, coach, member, create_client):
    assignment = await assign_plan(coach, member)
    new_coach = await create_client(Role.COACH)
    await update_user(database, member.user, coach_id=new_coach.user.id)

    await new_coach.delete(f"/plan-assignments/{assignment['id']}")

    assert await member.list_items("/plan-assignments") == []


async def test_deleting_a_plan_keeps_its_scheduled_workouts(coach, member):
    plan_id = (await assign_plan(coach, member))["planId"]
    await schedule_workout(member, planId=plan_id, dayIndex=0)

    await coach.delete(f"/plans/{plan_id}")

    assert [(item["status"], item["planId"]) for item in await member.list_items("/schedule")] == [("planned", None)]
