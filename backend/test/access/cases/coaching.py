from test.access.matrix import MEMBER_AND_COACH, AccessCase, prepare_member_query
from test.factories.coaching import (
    assign_plan,
    build_assignment,
    build_scheduled_workout,
    create_exercise,
    create_plan,
    schedule_workout,
)

COACHES = {"coach", "other_coach"}


async def prepare_exercise_edit(actors):
    exercise = await create_exercise(actors.coach)
    return {"url": f"/exercises/{exercise['id']}", "json": exercise}


async def prepare_new_plan(actors):
    return {"json": await create_plan(actors.coach)}


async def prepare_plan_edit(actors):
    plan = await create_plan(actors.coach)
    return {"url": f"/plans/{plan['id']}", "json": plan}


async def prepare_new_assignment(actors):
    return {"json": build_assignment(await create_plan(actors.coach), actors.member)}


async def prepare_assignment_url(actors):
    assignment = await assign_plan(actors.coach, actors.member)
    return {"url": f"/plan-assignments/{assignment['id']}"}


async def prepare_plan_day_workout(actors):
    assignment = await assign_plan(actors.coach, actors.member)
    return {"json": build_scheduled_workout(actors.member, planId=assignment["planId"], dayIndex=0)}


async def prepare_workout_batch(actors):
    return {"json": {"workouts": [(await prepare_plan_day_workout(actors))["json"]]}}


async def prepare_workout_url(actors):
    workout = await schedule_workout(actors.member)
    return {"url": f"/schedule/{workout['id']}"}


async def prepare_workout_edit(actors):
    return await prepare_workout_url(actors) | {"json": {"status": "cancelled"}}


async def prepare_client_url(actors):
    return {"url": f"/clients/{actors.member.user.id}"}


CASES = [
    AccessCase("PUT", "/exercises/{id}", COACHES, prepare_exercise_edit),
    AccessCase("GET", "/plans", COACHES),
    AccessCase("POST", "/plans", COACHES, prepare_new_plan),
    AccessCase("PUT", "/plans/{id}", {"coach"}, prepare_plan_edit),
    AccessCase("DELETE", "/plans/{id}", {"coach"}, prepare_plan_edit),
    AccessCase("GET", "/plan-assignments", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("POST", "/plan-assignments", {"coach"}, prepare_new_assignment),
    AccessCase("DELETE", "/plan-assignments/{id}", {"coach"}, prepare_assignment_url),
    AccessCase("GET", "/schedule", MEMBER_AND_COACH, prepare_member_query),
    AccessCase("POST", "/schedule", {"member"}, prepare_plan_day_workout),
    AccessCase("POST", "/schedule/batches", {"member"}, prepare_workout_batch),
    AccessCase("GET", "/schedule/{id}", MEMBER_AND_COACH, prepare_workout_url),
    AccessCase("PATCH", "/schedule/{id}", {"member"}, prepare_workout_edit),
    AccessCase("DELETE", "/schedule/{id}", {"member"}, prepare_workout_url),
    AccessCase("GET", "/clients", COACHES),
    AccessCase("GET", "/clients/{id}", {"coach"}, prepare_client_url),
]
