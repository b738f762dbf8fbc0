from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import ApiError
from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.plans.assignments import require_assigned_day
from topset.schedule.models import ScheduledWorkout, ScheduleStatus
from topset.schedule.reminders import ReminderScheduler
from topset.schedule.schemas import ScheduleChangesInput, ScheduledWorkoutInput, ScheduledWorkoutOutput, SchedulePage
from topset.users.models import User

SCHEDULE_PAGINATOR = Paginator(
    [col(ScheduledWorkout.starts_at), col(ScheduledWorkout.id)], TypeAdapter(tuple[Timestamp, UUID]), page_size=200
)


class WorkoutDoneError(ApiError):
    status_code = 409
    code = "workout_done"


async def list_workouts(
    session: AsyncSession, member_id: UUID, start: datetime | None, end: datetime | None, cursor: str | None
) -> SchedulePage:
    statement = select(ScheduledWorkout).filter_by(member_id=member_id)
    if start:
        statement = statement.where(ScheduledWorkout.starts_at >= start)
    if end:
        statement = statement.where(ScheduledWorkout.starts_at < end)
    workouts, next_cursor = await SCHEDULE_PAGINATOR.fetch_page(session, statement, cursor)
    return SchedulePage(items=workouts, next_cursor=next_cursor)


async def create_workout(
    session: AsyncSession, reminders: ReminderScheduler, member: User, body: ScheduledWorkoutInput, now: datetime
) -> ScheduledWorkoutOutput:
    workout = ScheduledWorkout(**body.model_dump(exclude={"plan_id", "day_index"}), member_id=member.id)
    await _set_plan_day(session, workout, body.plan_id, body.day_index)
    await reminders.replace_reminder(session, workout, now)
    session.add(workout)
    return ScheduledWorkoutOutput.model_validate(workout)


async def update_workout(
    session: AsyncSession,
    reminders: ReminderScheduler,
    workout: ScheduledWorkout,
    body: ScheduleChangesInput,
    now: datetime,
) -> ScheduledWorkoutOutput:
    if workout.status is ScheduleStatus.DONE:
        raise WorkoutDoneError(f"Scheduled workout {workout.id} has log {workout.log_id} and cannot be edited")
    changes = body.model_dump(exclude_unset=True, exclude={"status"})
    plan_id = changes.pop("plan_id", workout.plan_id)
    day_index = changes.pop("day_index", workout.day_index)
    await _set_plan_day(session, workout, plan_id, day_index)
    workout.sqlmodel_update(changes)
    if ScheduleStatus(body.status or workout.status) is ScheduleStatus.CANCELLED:
        workout.status = ScheduleStatus.CANCELLED
    else:
        workout.reset_status(now)
    await reminders.replace_reminder(session, workout, now)
    return ScheduledWorkoutOutput.model_validate(workout)


async def delete_workout(session: AsyncSession, reminders: ReminderScheduler, workout: ScheduledWorkout) -> None:
    await reminders.cancel_reminder(session, workout)
    await session.delete(workout)


async def _set_plan_day(
    session: AsyncSession, workout: ScheduledWorkout, plan_id: UUID | None, day_index: int | None
) -> None:
    # An unchanged reference is not checked, so a workout stays editable after its plan is unassigned.
    if plan_id and (plan_id, day_index) != (workout.plan_id, workout.day_index):
        await require_assigned_day(session, workout.member_id, plan_id, day_index)
    workout.plan_id = plan_id
    workout.day_index = day_index if plan_id else None
