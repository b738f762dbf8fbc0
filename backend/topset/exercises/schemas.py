from uuid import UUID

from pydantic import Field

from topset.core.fields import Text
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.exercises.models import ExerciseUnit, MuscleGroup


class ExerciseInput(Schema):
    name: Text = Field(min_length=1, max_length=80)
    muscle_group: MuscleGroup
    unit: ExerciseUnit


class ExerciseEditInput(ExerciseInput):
    is_archived: bool


class ExerciseOutput(Schema):
    id: UUID
    name: str
    muscle_group: MuscleGroup
    unit: ExerciseUnit
    is_archived: bool


class ExercisePage(Page[ExerciseOutput]):
    """Ordered by name, archived exercises included."""
