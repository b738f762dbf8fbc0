from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.core.past_times import check_past_time
from topset.measurements.models import Measurement, MeasurementMetric, MeasurementSource, MeasurementTombstone
from topset.measurements.ranges import PLAUSIBLE_RANGES
from topset.measurements.schemas import MeasurementEditInput, MeasurementInput, MeasurementOutput, MeasurementPage

# Of two measurements with the same `taken_at`, the one entered last is the later one.
MEASUREMENT_ORDER = (col(Measurement.taken_at), col(Measurement.created_at), col(Measurement.id))
NEWEST_FIRST = [column.desc() for column in MEASUREMENT_ORDER]
MEASUREMENT_PAGINATOR = Paginator(
    MEASUREMENT_ORDER, TypeAdapter(tuple[Timestamp, Timestamp, UUID]), page_size=30, is_descending=True
)


async def list_measurements(
    session: AsyncSession, member_id: UUID, metric: MeasurementMetric | None, cursor: str | None
) -> MeasurementPage:
    statement = select(Measurement).filter_by(member_id=member_id)
    if metric:
        statement = statement.filter_by(metric=metric)
    measurements, next_cursor = await MEASUREMENT_PAGINATOR.fetch_page(session, statement, cursor)
    return MeasurementPage(items=measurements, next_cursor=next_cursor)


def check_measurement(measurement: Measurement, now: datetime) -> None:
    PLAUSIBLE_RANGES[measurement.metric].check_value("value", measurement.value)
    check_past_time("takenAt", measurement.taken_at, now)


def create_measurement(
    session: AsyncSession, member_id: UUID, body: MeasurementInput, now: datetime
) -> MeasurementOutput:
    measurement = Measurement(
        member_id=member_id,
        metric=body.metric,
        value=body.value,
        taken_at=body.taken_at or now,
        created_at=now,
        source=MeasurementSource.MANUAL,
    )
    check_measurement(measurement, now)
    session.add(measurement)
    return MeasurementOutput.model_validate(measurement)


def update_measurement(measurement: Measurement, body: MeasurementEditInput, now: datetime) -> MeasurementOutput:
    changes = body.model_dump(exclude_none=True)
    if changes != measurement.model_dump(include=set(changes)):
        measurement.sqlmodel_update(changes | {"source": MeasurementSource.MANUAL})
        check_measurement(measurement, now)
    return MeasurementOutput.model_validate(measurement)


async def delete_measurement(session: AsyncSession, measurement: Measurement) -> None:
    if measurement.provider:
        session.add(MeasurementTombstone.model_validate(measurement))
    await session.delete(measurement)
