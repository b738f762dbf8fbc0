from datetime import date
from uuid import UUID

from pydantic import Field, field_validator

from topset.core.fields import Integer, Number, Text
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.exercises.schemas import ExerciseOutput
from topset.workouts.limits import MAX_METERS, MAX_REPS, MAX_SECONDS, MAX_SET_COUNT, MAX_TITLE_LENGTH, MAX_WEIGHT_KG

MAX_DAY_INDEX = 1_000_000


class PlanItemInput(Schema):
    """The exercise's unit decides which of `reps`, `seconds` and `meters` is required."""

    exercise_id: UUID
    sets: Integer = Field(ge=1, le=20)
    reps: Integer | None = Field(default=None, ge=1, le=MAX_REPS)
    load: Number | None = Field(default=None, ge=0, le=MAX_WEIGHT_KG)
    seconds: Integer | None = Field(default=None, ge=1, le=MAX_SECONDS)
    meters: Number | None = Field(default=None, ge=1, le=MAX_METERS)


class PlanDayInput(Schema):
    """`dayIndex` identifies a day across edits, whatever its position. Omit it for a new day."""

    day_index: Integer | None = Field(default=None, ge=0, le=MAX_DAY_INDEX)
    title: Text = Field(min_length=1, max_length=MAX_TITLE_LENGTH)
    items: list[PlanItemInput] = Field(min_length=1, max_length=30)

    @field_validator("items")
    @classmethod
    def check_items_fit_one_log(cls, items: list[PlanItemInput]) -> list[PlanItemInput]:
        if len({item.exercise_id for item in items}) < len(items):
            raise ValueError("each item of a day must have a distinct exerciseId")
        set_count = sum(item.sets for item in items)
        if set_count > MAX_SET_COUNT:
            raise ValueError(f"a day must have at most {MAX_SET_COUNT} sets, got {set_count}")
        return items


class PlanInput(Schema):
    name: Text = Field(min_length=1, max_length=80)
    description: Text | None = Field(default=None, max_length=2000)
    days: list[PlanDayInput] = Field(min_length=1, max_length=14)

    @field_validator("days")
    @classmethod
    def check_unique_days(cls, days: list[PlanDayInput]) -> list[PlanDayInput]:
        indexes = [day.day_index for day in days if day.day_index is not None]
        if len(set(indexes)) < len(indexes):
            raise ValueError(f"each day must have a distinct dayIndex, got {indexes}")
        return days


class PlanItemOutput(PlanItemInput):
    # Embedded, so that a cached plan does not depend on the phone's cached catalogue.
    exercise: ExerciseOutput


class PlanDayOutput(Schema):
    day_index: int
    title: str
    items: list[PlanItemOutput]


class PlanOutput(Schema):
    id: UUID
    coach_id: UUID
    name: str
    description: str | None
    days: list[PlanDayOutput]


class LibraryPlanOutput(PlanOutput):
    member_count: int


class LibraryPlanPage(Page[LibraryPlanOutput]):
    """Ordered by name."""


class PlanAssignmentInput(Schema):
    plan_id: UUID
    member_id: UUID


class PlanAssignmentOutput(PlanAssignmentInput):
    id: UUID
    start_date: date
    active: bool
    plan: PlanOutput


class PlanAssignmentPage(Page[PlanAssignmentOutput]):
    """Active assignments, latest `startDate` first."""
