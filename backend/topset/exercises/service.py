from collections.abc import Collection
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import FieldError, InvalidInputError
from topset.core.fields import Text
from topset.core.pagination import Paginator
from topset.exercises.models import Exercise, ExerciseUnit
from topset.exercises.schemas import ExerciseInput, ExerciseOutput, ExercisePage

EXERCISE_PAGINATOR = Paginator([col(Exercise.name)], TypeAdapter(tuple[Text]), page_size=500)


class NameTakenError(InvalidInputError):
    def __init__(self, name: str) -> None:
        message = f"name must be unique ignoring case, got {name!r}"
        super().__init__(FieldError(field="name", code="name_taken", message=message))


async def list_exercises(session: AsyncSession, cursor: str | None) -> ExercisePage:
    exercises, next_cursor = await EXERCISE_PAGINATOR.fetch_page(session, select(Exercise), cursor)
    return ExercisePage(items=exercises, next_cursor=next_cursor)


async def create_exercise(session: AsyncSession, coach_id: UUID, body: ExerciseInput) -> ExerciseOutput:
    exercise = Exercise(**body.model_dump(), created_by=coach_id)
    statement = insert(Exercise).values(exercise.model_dump()).on_conflict_do_nothing().returning(col(Exercise.id))
    if await session.scalar(statement) is None:
        raise NameTakenError(body.name)
    return ExerciseOutput.model_validate(exercise)


async def get_exercise_units(session: AsyncSession, exercise_ids: Collection[UUID]) -> dict[UUID, ExerciseUnit]:
    """Map each of `exercise_ids` that exists, archived or not, to its unit. A shared lock keeps the units valid."""
    statement = select(Exercise.id, col(Exercise.unit)).where(col(Exercise.id).in_(exercise_ids))
    rows = await session.exec(statement.with_for_update(read=True, key_share=True))
    return dict(rows.all())
