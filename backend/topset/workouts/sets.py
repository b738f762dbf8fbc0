from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from uuid import UUID

from sqlalchemy import inspect, select
from sqlmodel import col, delete, insert
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import FieldError, InvalidInputError
from topset.exercises.models import ExerciseUnit
from topset.workouts.models import SetEntry
from topset.workouts.schemas import SetInput, SetOutput, WorkoutLogOutput
from topset.workouts.scoring import compute_set_score, convert_score_to_value

REQUIRED_FIELDS = {ExerciseUnit.KG_REPS: "reps", ExerciseUnit.TIME_S: "seconds", ExerciseUnit.DISTANCE_M: "meters"}


def validate_sets(sets: Sequence[SetInput], units: Mapping[UUID, ExerciseUnit]) -> None:
    errors = []
    for index, entry in enumerate(sets):
        unit = units.get(entry.exercise_id)
        if unit is None:
            message = f"exerciseId must identify an exercise, got {entry.exercise_id}"
            errors.append(FieldError(field=f"sets.{index}.exerciseId", code="not_found", message=message))
        elif getattr(entry, REQUIRED_FIELDS[unit]) is None:
            message = f"{REQUIRED_FIELDS[unit]} is required for an exercise with unit {unit}"
            errors.append(FieldError(field=f"sets.{index}.{REQUIRED_FIELDS[unit]}", code="missing", message=message))
    if errors:
        raise InvalidInputError(*errors)


def build_set_output(entry: SetInput, unit: ExerciseUnit) -> SetOutput:
    output = SetOutput(**entry.model_dump(), est1rm=None)
    if unit is ExerciseUnit.KG_REPS:
        # A bodyweight set may omit its weight.
        output.weight_kg = entry.weight_kg or 0.0
        if score := compute_set_score(unit, output):
            output.est1rm = convert_score_to_value(unit, score)
    return output


async def insert_sets(session: AsyncSession, logs: Sequence[WorkoutLogOutput]) -> None:
    rows = [{**entry.model_dump(), "log_id": log.id} for log in logs for entry in log.sets]
    await session.exec(insert(SetEntry).execution_options(render_nulls=True), params=rows)


async def delete_sets(session: AsyncSession, log_id: UUID) -> None:
    await session.exec(delete(SetEntry).filter_by(log_id=log_id))


async def get_sets_by_log(
    session: AsyncSession, log_ids: Collection[UUID], exercise_id: UUID | None = None
) -> dict[UUID, list[SetOutput]]:
    # A page holds hundreds of sets, and plain rows cost a fraction of ORM instances.
    statement = select(*inspect(SetEntry).columns).where(col(SetEntry.log_id).in_(log_ids))
    if exercise_id:
        statement = statement.filter_by(exercise_id=exercise_id)
    connection = await session.connection()
    sets_by_log = defaultdict(list)
    for row in await connection.execute(statement.order_by(col(SetEntry.set_index))):
        sets_by_log[row.log_id].append(SetOutput.model_validate(row._asdict()))
    return sets_by_log
