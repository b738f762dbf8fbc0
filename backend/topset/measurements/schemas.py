from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from topset.core.fields import Number, Timestamp
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.measurements.models import MeasurementMetric, MeasurementSource
from topset.measurements.ranges import PLAUSIBLE_RANGES, build_value_field

MeasurementValue = Annotated[Number, build_value_field(PLAUSIBLE_RANGES)]


class MeasurementInput(Schema):
    metric: MeasurementMetric
    value: MeasurementValue
    taken_at: Timestamp | None = Field(default=None, description="Defaults to now")


class MeasurementEditInput(Schema):
    """An omitted field keeps its value."""

    value: MeasurementValue | None = None
    taken_at: Timestamp | None = None


class MeasurementPointOutput(Schema):
    value: float
    taken_at: datetime


class MeasurementOutput(MeasurementPointOutput):
    id: UUID
    member_id: UUID
    metric: MeasurementMetric
    source: MeasurementSource
    external_id: str | None


class MeasurementPage(Page[MeasurementOutput]):
    """Newest first."""


class MeasurementSeriesOutput(Schema):
    points: list[MeasurementPointOutput] = Field(
        description="Oldest first: the first measurement, an even sample of the older ones, and every recent one"
    )
