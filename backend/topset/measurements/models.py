from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index, UniqueConstraint

from topset.access.records import MemberRecord
from topset.core.tables import TableModel, build_enum_column


class MeasurementMetric(StrEnum):
    WEIGHT_KG = "weightKg"
    BODY_FAT_PCT = "bodyFatPct"
    WAIST_CM = "waistCm"
    HIP_CM = "hipCm"
    CHEST_CM = "chestCm"
    ARM_CM = "armCm"
    THIGH_CM = "thighCm"
    RESTING_HR = "restingHr"


class MeasurementSource(StrEnum):
    MANUAL = "manual"
    HEALTH_STORE = "healthstore"
    FITBIT = "fitbit"
    WITHINGS = "withings"


class Measurement(MemberRecord, table=True):
    __tablename__ = "measurements"
    __table_args__ = (
        UniqueConstraint("member_id", "provider", "external_id"),
        Index(
            "ix_measurements_by_time",
            "member_id",
            "metric",
            "taken_at",
            "created_at",
            "id",
            postgresql_include=["value"],
        ),
    )

    metric: MeasurementMetric = Field(sa_column=build_enum_column(MeasurementMetric))
    value: float
    taken_at: datetime
    created_at: datetime
    source: MeasurementSource = Field(sa_column=build_enum_column(MeasurementSource))
    # The `source` of an imported record at its import. An edit keeps it, so that the next sync finds the record.
    provider: str | None = None
    external_id: str | None = None


class MeasurementTombstone(TableModel, table=True):
    """The key of a deleted imported record, kept so that a sync does not import the record again."""

    __tablename__ = "measurement_tombstones"

    member_id: UUID = Field(foreign_key="users.id", primary_key=True)
    provider: str = Field(primary_key=True)
    external_id: str = Field(primary_key=True)
