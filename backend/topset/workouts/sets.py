from collections import defaultdict
from collections.abc import Collection, Sequence
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, delete, insert, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.bulk_reads import fetch_as_schemas
from topset.exercises.models import ExerciseUnit
from topset.workouts.models import SetEntry
from topset.workouts.schemas import SetInput, SetOutput, WorkoutLogOutput
from topset.workouts.scoring import compute_set_score, convert_score_to_value


class StoredSet(SetOutput):
    log_id: UUID


STORED_SET_LIST_TYPE = TypeAdapter(list[StoredSet])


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
    statement = select(SetEntry).where(col(SetEntry.log_id).in_(log_ids))
    if exercise_id:
        statement = statement.filter_by(exercise_id=exercise_id)
    sets_by_log: dict[UUID, list[SetOutput]] = defaultdict(list)
    for entry in await fetch_as_schemas(session, statement, STORED_SET_LIST_TYPE, order_by=("set_index",)):
        sets_by_log[entry.log_id].append(entry)
    return sets_by_log
