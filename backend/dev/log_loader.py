"""Bulk loading of workout logs for the seed and the benchmarks, through the server's own derivation code."""

from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID, uuid4

from sqlmodel import insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.exercise_history.series_writes import insert_points
from topset.exercises.models import Exercise
from topset.exercises.service import get_exercise_units
from topset.log_writes.service import update_derived_data
from topset.workouts.models import WorkoutLog
from topset.workouts.schemas import SetInput, WorkoutLogOutput
from topset.workouts.sets import build_set_output, insert_sets


async def get_exercises_by_name(session: AsyncSession) -> dict[str, Exercise]:
    return {exercise.name: exercise for exercise in await session.exec(select(Exercise).order_by(Exercise.name))}


def build_log(
    member_id: UUID,
    title: str,
    started_at: datetime,
    duration: timedelta,
    sets: Sequence[tuple[Exercise, Mapping[str, float]]],
    note: str | None = None,
) -> WorkoutLogOutput:
    return WorkoutLogOutput(
        id=uuid4(),
        member_id=member_id,
        title=title,
        started_at=started_at,
        ended_at=started_at + duration,
        updated_at=started_at + duration,
        note=note,
        scheduled_workout_id=None,
        sets=[
            build_set_output(SetInput(id=uuid4(), exercise_id=exercise.id, set_index=index, **values), exercise.unit)
            for index, (exercise, values) in enumerate(sets)
        ],
    )


async def insert_logs(session: AsyncSession, member_id: UUID, logs: Sequence[WorkoutLogOutput]) -> None:
    units = await get_exercise_units(session, {entry.exercise_id for log in logs for entry in log.sets})
    await session.exec(insert(WorkoutLog), params=[log.model_dump(exclude={"sets"}) for log in logs])
    await insert_sets(session, logs)
    await insert_points(session, logs, units)
    await update_derived_data(session, member_id, units.keys())
