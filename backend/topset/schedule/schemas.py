from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, field_validator

from topset.core.fields import Integer, Text, Timestamp
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.plans.schemas import MAX_DAY_INDEX
from topset.schedule.models import ScheduleStatus
from topset.workouts.limits import MAX_TITLE_LENGTH

Title = Annotated[Text, Field(min_length=1, max_length=MAX_TITLE_LENGTH)]
ReminderMinutes = Annotated[Integer, Field(ge=0, le=1440)]
DayIndex = Annotated[Integer, Field(ge=0, le=MAX_DAY_INDEX)]


class ScheduledWorkoutInput(Schema):
    """Without `planId` it is a free workout."""

    title: Title
    starts_at: Timestamp
    reminder_minutes: ReminderMinutes
    plan_id: UUID | None = None
    day_index: DayIndex | None = None


class ScheduleBatchInput(Schema):
    workouts: list[ScheduledWorkoutInput] = Field(min_length=1, max_length=12)


class ScheduleChangesInput(Schema):
    """An omitted field keeps its value. The statuses `done` and `missed` are derived from logs and from the time."""

    title: Title | None = None
    starts_at: Timestamp | None = None
    reminder_minutes: ReminderMinutes | None = None
    status: Literal["planned", "cancelled"] | None = None
    plan_id: UUID | None = None
    day_index: DayIndex | None = None

    @field_validator("title", "starts_at", "reminder_minutes", "status")
    @classmethod
    def reject_null(cls, value: object) -> object:
        if value is None:
            raise ValueError("value must not be null; omit the field to keep its value")
        return value


class ScheduledWorkoutOutput(Schema):
    id: UUID
    member_id: UUID
    plan_id: UUID | None
    day_index: int | None
    title: str
    starts_at: datetime
    reminder_minutes: int
    status: ScheduleStatus
    log_id: UUID | None


class SchedulePage(Page[ScheduledWorkoutOutput]):
    """Earliest first."""
