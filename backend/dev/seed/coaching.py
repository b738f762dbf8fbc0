from collections.abc import Sequence
from datetime import datetime, timedelta
from itertools import cycle

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.seed.club import SeedClub
from dev.seed.plans import FOUNDATIONS, FULL_BODY, WINTER_STRENGTH, insert_plan
from topset.core.clock import SystemClock
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.notifications.gateway import DatabasePushGateway
from topset.plans.models import PlanAssignment
from topset.plans.schemas import PlanDayOutput, PlanOutput
from topset.schedule.models import ScheduledWorkout, ScheduleStatus
from topset.schedule.reminders import ReminderScheduler
from topset.users.models import User
from topset.workouts.models import WorkoutLog

PLAN_AGE = timedelta(days=28)


async def insert_schedule(
    session: AsyncSession, member: User, plan: PlanOutput, start_times: Sequence[datetime], now: datetime
) -> list[ScheduledWorkout]:
    """Assign `plan`. Add a done workout for each recent log, and a planned or missed one for each of `start_times`."""

    def add_workout(day: PlanDayOutput, starts_at: datetime) -> ScheduledWorkout:
        workout = ScheduledWorkout(
            member_id=member.id,
            plan_id=plan.id,
            day_index=day.day_index,
            title=day.title,
            starts_at=starts_at,
            reminder_minutes=15,
        )
        workout.reset_status(now)
        session.add(workout)
        return workout

    assigned_at = now - PLAN_AGE
    session.add(PlanAssignment(plan_id=plan.id, member_id=member.id, start_date=assigned_at.date()))
    days_by_title: dict[str | None, PlanDayOutput] = {day.title: day for day in plan.days}
    recent_logs = select(WorkoutLog).where(WorkoutLog.member_id == member.id, WorkoutLog.started_at >= assigned_at)
    for log in await session.exec(recent_logs):
        workout = add_workout(days_by_title[log.title], log.started_at.replace(minute=0))
        workout.status = ScheduleStatus.DONE
        workout.log_id = log.id
        log.scheduled_workout_id = workout.id
    return [add_workout(day, starts_at) for day, starts_at in zip(cycle(plan.days), start_times)]


def list_member_start_times(club: SeedClub) -> list[datetime]:
    """In the order of the plan's days: later today, the next ten days, and one missed workout."""
    soon = club.get_local_time(0, club.now.hour) + timedelta(hours=2)
    later_today = min(max(club.get_local_time(0, 17, 30), soon), club.get_local_time(0, 23, 59))
    upcoming = [club.get_local_time(day_offset, 17, 30) for day_offset in (2, 4, 7, 9)]
    return [later_today, *upcoming, club.get_local_time(-7, 9)]


async def seed_coaching(session: AsyncSession, club: SeedClub, settings: Settings) -> None:
    strength = await insert_plan(session, club.coach.id, WINTER_STRENGTH)
    foundations = await insert_plan(session, club.coach.id, FOUNDATIONS)
    full_body = await insert_plan(session, club.coach.id, FULL_BODY)

    reminders = ReminderScheduler(DatabasePushGateway(SocketGateway(), SystemClock()), settings.club_time_zone)
    for workout in await insert_schedule(session, club.member, strength, list_member_start_times(club), club.now):
        await reminders.replace_reminder(session, workout, club.now)

    # In the order of `club.clients`; a negative day offset is a missed workout. The last client has no plan.
    schedules = [
        (strength, [1, 3]),
        (foundations, [2]),
        (strength, [1]),
        (foundations, [1, 4]),
        (foundations, [2]),
        (strength, [3]),
        (foundations, [-4, 2]),
        (strength, [-10, -6, -3]),
        (foundations, [1]),
        (strength, []),
        (full_body, [2]),
    ]
    for client, (plan, day_offsets) in zip(club.clients, schedules, strict=False):
        start_times = [club.get_local_time(day_offset, 18) for day_offset in day_offsets]
        await insert_schedule(session, client, plan, start_times, club.now)
