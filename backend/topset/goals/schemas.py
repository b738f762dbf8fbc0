from collections.abc import Mapping
from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, computed_field, field_validator

from topset.core.fields import MAX_YEAR, MIN_YEAR, Number, Text
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.goals.models import GoalDirection, GoalStatus
from topset.measurements.ranges import PLAUSIBLE_RANGES, ValueRange, build_value_field
from topset.personal_bests.models import PersonalBestKind
from topset.workouts.limits import MAX_METERS, MAX_SECONDS

# A goal for an exercise with no personal best yet starts at 0.
GOAL_RANGES: Mapping[str, ValueRange] = {
    **PLAUSIBLE_RANGES,
    PersonalBestKind.EST_1RM: ValueRange(0, 1400),
    PersonalBestKind.MAX_TIME: ValueRange(0, MAX_SECONDS),
    PersonalBestKind.MAX_DISTANCE: ValueRange(0, MAX_METERS),
}

GoalValue = Annotated[Number, build_value_field(GOAL_RANGES)]


class GoalInput(Schema):
    title: Text = Field(min_length=1, max_length=120)
    metric: Text = Field(max_length=32, json_schema_extra={"enum": list(GOAL_RANGES)})
    exercise_id: UUID | None = Field(default=None, description="Required when `metric` is a kind of personal best")
    start_value: GoalValue
    target_value: GoalValue
    direction: GoalDirection
    deadline: date | None = Field(default=None, ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))

    @field_validator("metric")
    @classmethod
    def check_metric(cls, metric: str) -> str:
        if metric not in GOAL_RANGES:
            raise ValueError(f"metric must be one of {', '.join(GOAL_RANGES)}, got {metric!r}")
        return metric


class GoalStatusInput(Schema):
    status: Literal[GoalStatus.ACTIVE, GoalStatus.ABANDONED]


class GoalOutput(Schema):
    id: UUID
    member_id: UUID
    title: str
    metric: str
    exercise_id: UUID | None
    exercise_name: str | None
    start_value: float
    target_value: float
    direction: GoalDirection
    deadline: date | None
    created_at: datetime
    abandoned_at: datetime | None
    current_value: float | None = Field(
        description="The personal best, or the latest measurement from the goal's first day on"
    )
    achieved_at: datetime | None = Field(description="The time of the first record that reached the target")

    @computed_field
    def status(self) -> GoalStatus:
        if self.achieved_at:
            return GoalStatus.ACHIEVED
        return GoalStatus.ABANDONED if self.abandoned_at else GoalStatus.ACTIVE

    @computed_field
    def progress_pct(self) -> float:
        if self.achieved_at:
            return 100
        if self.current_value is None:
            return 0
        fraction = (self.current_value - self.start_value) / (self.target_value - self.start_value)
        return round(100 * min(max(0, fraction), 1), 2)


class GoalPage(Page[GoalOutput]):
    """Most recently created first."""
