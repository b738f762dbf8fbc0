from datetime import date
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import JSONB
from sqlmodel import Field, UniqueConstraint

from topset.core.tables import TableModel


class TrainingPlan(TableModel, table=True):
    __tablename__ = "training_plans"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    coach_id: UUID = Field(foreign_key="users.id", index=True)
    name: str
    description: str | None
    # Serialized `PlanDayInput` values, in display order.
    days: list[dict[str, Any]] = Field(sa_type=JSONB)
    # Never decreases, so a workout scheduled for a removed day cannot resolve to a day that was added later.
    next_day_index: int = 0


class PlanAssignment(TableModel, table=True):
    __tablename__ = "plan_assignments"
    __table_args__ = (UniqueConstraint("member_id", "plan_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    plan_id: UUID = Field(foreign_key="training_plans.id", ondelete="CASCADE", index=True)
    member_id: UUID = Field(foreign_key="users.id")
    start_date: date
    active: bool = True
