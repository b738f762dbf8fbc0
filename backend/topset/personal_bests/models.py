from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from topset.core.tables import build_enum_column
from topset.exercises.models import ExerciseUnit
from topset.workouts.models import SetValueColumns
from topset.workouts.scoring import convert_score_to_value


class PersonalBestKind(StrEnum):
    EST_1RM = "est1rm"
    MAX_TIME = "maxTime"
    MAX_DISTANCE = "maxDistance"


KINDS_BY_UNIT = {
    ExerciseUnit.KG_REPS: PersonalBestKind.EST_1RM,
    ExerciseUnit.TIME_S: PersonalBestKind.MAX_TIME,
    ExerciseUnit.DISTANCE_M: PersonalBestKind.MAX_DISTANCE,
}


class PersonalBest(SetValueColumns, table=True):
    """A copy of the earliest series point with the highest score."""

    __tablename__ = "personal_bests"

    member_id: UUID = Field(foreign_key="users.id", primary_key=True)
    exercise_id: UUID = Field(foreign_key="exercises.id", primary_key=True)
    unit: ExerciseUnit = Field(sa_column=build_enum_column(ExerciseUnit))
    score: int
    log_id: UUID
    set_id: UUID
    achieved_at: datetime

    @property
    def kind(self) -> PersonalBestKind:
        return KINDS_BY_UNIT[self.unit]

    @property
    def value(self) -> float:
        return convert_score_to_value(self.unit, self.score)
