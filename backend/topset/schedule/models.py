from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, text

from topset.access.records import MemberRecord
from topset.core.tables import build_enum_column

MISSED_DELAY = timedelta(hours=24)


class ScheduleStatus(StrEnum):
    PLANNED = "planned"
    DONE = "done"
    MISSED = "missed"
    CANCELLED = "cancelled"


class ScheduledWorkout(MemberRecord, table=True):
    __tablename__ = "scheduled_workouts"
    __table_args__ = (
        Index("ix_scheduled_workouts_by_time", "member_id", "starts_at", "id"),
        Index("ix_scheduled_workouts_planned", "starts_at", postgresql_where=text("status = 'planned'")),
    )

    plan_id: UUID | None = Field(default=None, foreign_key="training_plans.id", ondelete="SET NULL", index=True)
    day_index: int | None = None
    title: str
    starts_at: datetime
    reminder_minutes: int
    status: ScheduleStatus = Field(default=ScheduleStatus.PLANNED, sa_column=build_enum_column(ScheduleStatus))
    log_id: UUID | None = Field(default=None, foreign_key="workout_logs.id", ondelete="SET NULL", index=True)
    # The reminder's id at the `PushGateway`.
    notification_id: UUID | None = None

    def reset_status(self, now: datetime) -> None:
        """Set the status of a workout that has no log and is not cancelled."""
        self.status = ScheduleStatus.MISSED if self.starts_at <= now - MISSED_DELAY else ScheduleStatus.PLANNED
