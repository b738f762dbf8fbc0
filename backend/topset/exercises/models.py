from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field, Index, text

from topset.core.tables import TableModel, build_enum_column


class ExerciseUnit(StrEnum):
    KG_REPS = "kg_reps"
    TIME_S = "time_s"
    DISTANCE_M = "distance_m"


class MuscleGroup(StrEnum):
    CHEST = "Chest"
    BACK = "Back"
    SHOULDERS = "Shoulders"
    ARMS = "Arms"
    LEGS = "Legs"
    GLUTES = "Glutes"
    CORE = "Core"
    CARDIO = "Cardio"
    FULL_BODY = "Full body"


class Exercise(TableModel, table=True):
    __tablename__ = "exercises"
    __table_args__ = (Index("uq_exercises_lower_name", text("lower(name)"), unique=True),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    name: str
    muscle_group: MuscleGroup = Field(sa_column=build_enum_column(MuscleGroup))
    unit: ExerciseUnit = Field(sa_column=build_enum_column(ExerciseUnit))
    is_archived: bool = False
    # None for the built-in catalogue.
    created_by: UUID | None = Field(default=None, foreign_key="users.id")
