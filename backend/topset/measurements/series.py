"""The points of a metric's chart. Their number is bounded, whatever the length of the history."""

from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.orm import Bundle
from sqlmodel import func, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.bulk_reads import fetch_as_schemas
from topset.measurements.models import Measurement, MeasurementMetric
from topset.measurements.schemas import MeasurementPointOutput, MeasurementSeriesOutput
from topset.measurements.service import MEASUREMENT_ORDER

# A year of daily measurements is charted in full.
RECENT_POINT_COUNT = 370
MAX_SAMPLED_POINT_COUNT = 200
POINT_LIST_TYPE = TypeAdapter(list[MeasurementPointOutput])


async def get_series(session: AsyncSession, member_id: UUID, metric: MeasurementMetric) -> MeasurementSeriesOutput:
    conditions = (Measurement.member_id == member_id, Measurement.metric == metric)
    row_count = (await session.exec(select(func.count()).where(*conditions))).one()
    first_recent_index = max(row_count - RECENT_POINT_COUNT, 0)
    stride = first_recent_index // MAX_SAMPLED_POINT_COUNT + 1

    row_index = (func.row_number().over(order_by=MEASUREMENT_ORDER) - 1).label("row_index")
    rows = select(Measurement.value, Measurement.taken_at, row_index).where(*conditions).subquery()
    point: Any = Bundle("point", *rows.c)
    statement = select(point).where(or_(rows.c.row_index >= first_recent_index, rows.c.row_index % stride == 0))
    points = await fetch_as_schemas(session, statement, POINT_LIST_TYPE, order_by=("row_index",))
    return MeasurementSeriesOutput(points=points)
