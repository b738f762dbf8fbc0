from sqlmodel import col, select, update

from topset.core.context import TransactionContext
from topset.schedule.models import MISSED_DELAY, ScheduledWorkout, ScheduleStatus


async def mark_missed_workouts(context: TransactionContext) -> None:
    overdue_ids = (
        select(ScheduledWorkout.id)
        .filter_by(status=ScheduleStatus.PLANNED)
        .where(ScheduledWorkout.starts_at <= context.now - MISSED_DELAY)
        .with_for_update(skip_locked=True)
    )
    statement = update(ScheduledWorkout).where(col(ScheduledWorkout.id).in_(overdue_ids))
    await context.session.exec(statement.values(status=ScheduleStatus.MISSED))
