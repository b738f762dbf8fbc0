"""Saves and deletes a workout log together with all data that depends on it, in one transaction.

No feature imports this package, so it can call any feature without an import cycle.
"""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.exercise_history.series_writes import delete_points, insert_points, replace_revisions
from topset.exercises.service import get_exercise_units
from topset.log_writes.schemas import SavedWorkoutLogOutput
from topset.offline_writes.service import resolve_deletion, save_record
from topset.personal_bests.schemas import NewPersonalBestOutput
from topset.personal_bests.service import recompute_personal_bests
from topset.schedule.log_links import link_log
from topset.schedule.reminders import ReminderScheduler
from topset.users.models import User
from topset.workouts.models import WorkoutLog
from topset.workouts.schemas import WorkoutLogInput, WorkoutLogOutput
from topset.workouts.service import get_log
from topset.workouts.sets import build_set_output, delete_sets, insert_sets
from topset.workouts.validation import validate_entries


async def save_log(
    session: AsyncSession,
    reminders: ReminderScheduler,
    member: User,
    log_id: UUID,
    body: WorkoutLogInput,
    now: datetime,
) -> SavedWorkoutLogOutput:
    units = await get_exercise_units(session, {entry.exercise_id for entry in body.sets})
    validate_entries(body.sets, units, "sets")

    incoming = WorkoutLog(**body.model_dump(exclude={"sets"}), id=log_id, member_id=member.id)
    record, is_applied = await save_record(session, member, incoming, now)
    if not is_applied:
        return SavedWorkoutLogOutput(**dict(await get_log(session, member, log_id)), new_personal_bests=[])

    sets = [build_set_output(entry, units[entry.exercise_id]) for entry in body.sets]
    log = WorkoutLogOutput(**record.model_dump(), sets=sorted(sets, key=lambda entry: entry.set_index))
    await link_log(session, reminders, record, record.scheduled_workout_id, now)
    await delete_sets(session, log_id)
    await insert_sets(session, [log])
    previous_exercise_ids = await delete_points(session, log_id)
    await insert_points(session, [log], units)
    new_personal_bests = await update_derived_data(session, member.id, previous_exercise_ids | units.keys())
    return SavedWorkoutLogOutput(**dict(log), new_personal_bests=new_personal_bests)


async def delete_log(
    session: AsyncSession,
    reminders: ReminderScheduler,
    member: User,
    log_id: UUID,
    updated_at: datetime | None,
    now: datetime,
) -> None:
    record = await resolve_deletion(session, member, WorkoutLog, log_id, updated_at, now)
    if record is None:
        return
    await link_log(session, reminders, record, None, now)
    exercise_ids = await delete_points(session, log_id)
    await session.delete(record)
    await update_derived_data(session, member.id, exercise_ids)


async def update_derived_data(
    session: AsyncSession, member_id: UUID, exercise_ids: Collection[UUID]
) -> list[NewPersonalBestOutput]:
    """Update everything that is computed from the series of `exercise_ids`, and return the new personal bests."""
    await replace_revisions(session, member_id, exercise_ids)
    return await recompute_personal_bests(session, member_id, exercise_ids)
