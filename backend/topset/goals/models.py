from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from topset.access.records import MemberRecord
from topset.core.tables import build_enum_column


class GoalDirection(StrEnum):
    UP = "up"
    DOWN = "down"


class GoalStatus(StrEnum):
    ACTIVE = "active"
    ACHIEVED = "achieved"
    ABANDONED = "abandoned"


class Goal(MemberRecord, table=True):
    """Progress and achievement are not stored: each read derives them from measurements and series points."""

    __tablename__ = "goals"
    __table_args__ = (Index("ix_goals_by_time", "member_id", "created_at", "id"),)

    title: str
    # A `MeasurementMetric` or, with `exercise_id`, a `PersonalBestKind`.
    metric: str
    exercise_id: UUID | None = Field(default=None, foreign_key="exercises.id", index=True)
    start_value: float
    target_value: float
    direction: GoalDirection = Field(sa_column=build_enum_column(GoalDirection))
    deadline: date | None = None
    created_at: datetime
    # The start of the goal's first day in the club's time zone. Earlier measurements do not count.
    starts_at: datetime
    abandoned_at: datetime | None = None
