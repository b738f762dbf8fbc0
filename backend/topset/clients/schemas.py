from datetime import datetime
from uuid import UUID

from pydantic import Field

from topset.core.pagination import Page
from topset.core.schemas import Schema


class ClientOutput(Schema):
    id: UUID
    name: str
    avatar_url: str | None
    created_at: datetime
    last_workout_at: datetime | None
    last_workout_title: str | None
    recent_workout_count: int = Field(description="Logs of the last 7 days")
    recent_personal_best_count: int = Field(description="Current personal bests that were set in the last 7 days")
    missed_count: int = Field(description="Missed workouts since the last log")
    plan_count: int


class ClientPage(Page[ClientOutput]):
    """The coach's members whose accounts are active, ordered by name."""
