from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.schedule.models import ScheduledWorkout, ScheduleStatus
from topset.schedule.reminders import ReminderScheduler
from topset.workouts.models import WorkoutLog


async def link_log(
    session: AsyncSession, reminders: ReminderScheduler, log: WorkoutLog, workout_id: UUID | None, now: datetime
) -> None:
    """Mark the scheduled workout `workout_id` as done by `log`, and unlink `log` from any other.

    An unknown, cancelled or other member's `workout_id` is ignored, so that it never causes a log's rejection.
    """
    statement = (
        select(ScheduledWorkout)
        .where(ScheduledWorkout.member_id == log.member_id, ScheduledWorkout.status != ScheduleStatus.CANCELLED)
        .where(or_(ScheduledWorkout.id == workout_id, ScheduledWorkout.log_id == log.id))
        .with_for_update()
    )
    for workout in (await session.exec(statement)).all():
        if workout.id == workout_id:
            workout.log_id = workout.log_id or log.id
        else:
            workout.log_id = await _find_other_log_id(session, workout, log.id)
        if workout.log_id:
            workout.status = ScheduleStatus.DONE
        else:
            workout.reset_status(now)
        await reminders.replace_reminder(session, workout, now)


async def _find_other_log_id(session: AsyncSession, workout: ScheduledWorkout, excluded_id: UUID) -> UUID | None:
    """Two offline phones can each log the same scheduled workout."""
    statement = (
        select(WorkoutLog.id)
        .filter_by(member_id=workout.member_id, scheduled_workout_id=workout.id)
        .where(WorkoutLog.id != excluded_id)
        .order_by(col(WorkoutLog.started_at))
    )
    return (await session.exec(statement)).first()
