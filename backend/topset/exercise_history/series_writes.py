from collections import defaultdict
from collections.abc import Collection, Iterator, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlmodel import col, delete, func, insert, select, true
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.exercise_history.models import SeriesPoint, SeriesRevision
from topset.exercises.models import Exercise, ExerciseUnit
from topset.workouts.schemas import SetOutput, SetValues, WorkoutLogOutput
from topset.workouts.scoring import compute_set_score


def select_best_set(unit: ExerciseUnit, sets: Sequence[SetOutput]) -> SetOutput:
    """The highest score wins; with no scored set, the most reps, then the heaviest. The earliest set wins a tie."""

    def rank_set(entry: SetOutput) -> tuple[float, ...]:
        if score := compute_set_score(unit, entry):
            return (score, -entry.set_index)
        return (0, entry.reps or 0, entry.weight_kg or 0, -entry.set_index)

    return max(sets, key=rank_set)


def compute_weights_by_reps(sets: Sequence[SetOutput]) -> dict[str, float]:
    weights: dict[str, float] = defaultdict(float)
    for entry in sets:
        weights[str(entry.reps)] = max(weights[str(entry.reps)], entry.weight_kg or 0)
    return weights


def build_point_rows(log: WorkoutLogOutput, units: Mapping[UUID, ExerciseUnit]) -> Iterator[dict[str, Any]]:
    sets_by_exercise = defaultdict(list)
    for entry in log.sets:
        sets_by_exercise[entry.exercise_id].append(entry)
    for exercise_id, sets in sets_by_exercise.items():
        unit = units[exercise_id]
        best_set = select_best_set(unit, sets)
        yield {
            **best_set.model_dump(include=set(SetValues.model_fields)),
            "log_id": log.id,
            "exercise_id": exercise_id,
            "member_id": log.member_id,
            "started_at": log.started_at,
            "set_id": best_set.id,
            "score": compute_set_score(unit, best_set),
            "weights_by_reps": compute_weights_by_reps(sets) if unit is ExerciseUnit.KG_REPS else {},
        }


async def insert_points(
    session: AsyncSession, logs: Sequence[WorkoutLogOutput], units: Mapping[UUID, ExerciseUnit]
) -> None:
    rows = [row for log in logs for row in build_point_rows(log, units)]
    await session.exec(insert(SeriesPoint).execution_options(render_nulls=True), params=rows)


async def delete_points(session: AsyncSession, log_id: UUID) -> set[UUID]:
    """Delete the points of a log and return their exercise ids."""
    statement = delete(SeriesPoint).filter_by(log_id=log_id).returning(col(SeriesPoint.exercise_id))
    return set((await session.exec(statement)).scalars())


async def replace_revisions(session: AsyncSession, member_id: UUID, exercise_ids: Collection[UUID]) -> None:
    """Give each series a new revision, or none if it has no points left."""
    await session.exec(
        delete(SeriesRevision).filter_by(member_id=member_id).where(col(SeriesRevision.exercise_id).in_(exercise_ids))
    )
    first_point = (
        select(SeriesPoint.member_id)
        .where(SeriesPoint.member_id == member_id, SeriesPoint.exercise_id == Exercise.id)
        .order_by(col(SeriesPoint.started_at))
        .limit(1)
        .lateral()
    )
    revisions = (
        select(first_point.c.member_id, Exercise.id, func.gen_random_uuid())
        .join_from(Exercise, first_point, true())
        .where(col(Exercise.id).in_(exercise_ids))
    )
    await session.exec(insert(SeriesRevision).from_select(["member_id", "exercise_id", "revision"], revisions))
