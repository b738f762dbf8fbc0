from datetime import timedelta

from test.factories.exercises import build_exercise


def build_day(exercise_id, **overrides):
    return {"title": "Push day", "items": [{"exerciseId": exercise_id, "sets": 3, "reps": 5, "load": 100}]} | overrides


def build_plan(*days):
    return {"name": "Winter strength", "days": list(days)}


async def create_exercise(coach, **overrides):
    return await coach.create_resource("/exercises", json=build_exercise(**overrides))


async def create_plan(coach, day_titles=("Push day",)):
    exercise = await create_exercise(coach)
    days = [build_day(exercise["id"], title=title) for title in day_titles]
    return await coach.create_resource("/plans", json=build_plan(*days))


def build_assignment(plan, member):
    return {"planId": plan["id"], "memberId": str(member.user.id)}


async def assign_plan(coach, member, plan=None):
    return await coach.create_resource(
        "/plan-assignments", json=build_assignment(plan or await create_plan(coach), member)
    )


def build_scheduled_workout(member, delay=timedelta(minutes=20), **overrides):
    starts_at = member.app.state.gateways.clock.get_time() + delay
    return {"title": "Push day", "startsAt": starts_at.isoformat(), "reminderMinutes": 15} | overrides


async def schedule_workout(member, **options):
    return await member.create_resource("/schedule", json=build_scheduled_workout(member, **options))


async def get_schedule_state(member, workout):
    stored = await member.get_json(f"/schedule/{workout['id']}")
    return stored["status"], stored["logId"]
