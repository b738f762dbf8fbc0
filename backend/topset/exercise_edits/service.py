"""Edits to the catalogue. They read logs and plans, which import `exercises`, so they are a separate package."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError
from sqlmodel import col, exists, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import ApiError, NotFoundError
from topset.exercises.models import Exercise
from topset.exercises.schemas import ExerciseEditInput, ExerciseOutput
from topset.exercises.service import NameTakenError
from topset.goals.models import Goal
from topset.plans.models import TrainingPlan
from topset.workouts.models import SetEntry


class ExerciseInUseError(ApiError):
    status_code = 409
    code = "exercise_in_use"


async def is_exercise_referenced(session: AsyncSession, exercise_id: UUID) -> bool:
    is_logged = exists().where(col(SetEntry.exercise_id) == exercise_id)
    is_planned = exists().where(col(TrainingPlan.days).contains([{"items": [{"exercise_id": str(exercise_id)}]}]))
    has_goal = exists().where(col(Goal.exercise_id) == exercise_id)
    return bool(await session.scalar(select(or_(is_logged, is_planned, has_goal))))


async def update_exercise(session: AsyncSession, exercise_id: UUID, body: ExerciseEditInput) -> ExerciseOutput:
    # The lock waits for transactions that read the unit through `get_exercise_units`.
    exercise = await session.get(Exercise, exercise_id, with_for_update=True)
    if exercise is None:
        raise NotFoundError(f"Exercise {exercise_id} does not exist")
    if body.unit is not exercise.unit and await is_exercise_referenced(session, exercise_id):
        raise ExerciseInUseError(f"unit of a referenced exercise must stay {exercise.unit}, got {body.unit}")
    exercise.sqlmodel_update(body.model_dump())
    try:
        await session.flush()
    except IntegrityError as error:
        raise NameTakenError(body.name) from error
    return ExerciseOutput.model_validate(exercise)
