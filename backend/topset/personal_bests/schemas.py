from datetime import datetime
from uuid import UUID

from pydantic import Field

from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.personal_bests.models import PersonalBestKind
from topset.workouts.schemas import SetValues


class PersonalBestOutput(SetValues):
    exercise_id: UUID
    kind: PersonalBestKind
    value: float = Field(description="Unrounded kilograms, seconds or metres")
    log_id: UUID
    set_id: UUID
    achieved_at: datetime


class PersonalBestPage(Page[PersonalBestOutput]):
    """One item for each exercise that has a personal best."""


class NewPersonalBestOutput(Schema):
    exercise_id: UUID
    kind: PersonalBestKind
    value: float
    previous_value: float | None = Field(description="Null for a first record")
