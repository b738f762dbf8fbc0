from collections.abc import Mapping
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.measurements.models import Measurement, MeasurementMetric, MeasurementSource


async def insert_measurements(
    session: AsyncSession,
    member_id: UUID,
    metric: MeasurementMetric,
    source: MeasurementSource,
    values_by_time: Mapping[datetime, float],
) -> None:
    is_imported = source is not MeasurementSource.MANUAL
    rows = [
        {
            "id": uuid4(),
            "member_id": member_id,
            "metric": metric,
            "value": value,
            "taken_at": taken_at,
            "created_at": taken_at,
            "source": source,
            "provider": source.value if is_imported else None,
            "external_id": uuid4().hex if is_imported else None,
        }
        for taken_at, value in values_by_time.items()
    ]
    await session.exec(insert(Measurement), params=rows)
