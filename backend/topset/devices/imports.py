from collections.abc import Sequence
from datetime import datetime
from typing import Any

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.past_times import MAX_CLOCK_SKEW
from topset.devices.models import DeviceLink
from topset.devices.schemas import DeviceSyncOutput
from topset.measurements.models import Measurement, MeasurementMetric, MeasurementSource, MeasurementTombstone
from topset.measurements.ranges import PLAUSIBLE_RANGES
from topset.wearables.gateway import WearableRecord

# Rounding removes the floating-point error of unit conversions.
VALUE_DECIMAL_COUNT = 2


def round_value(record: WearableRecord) -> float:
    return round(record.value, VALUE_DECIMAL_COUNT)


def is_plausible(record: WearableRecord, now: datetime) -> bool:
    return round_value(record) in PLAUSIBLE_RANGES[record.metric] and record.taken_at <= now + MAX_CLOCK_SKEW


async def import_records(
    session: AsyncSession, link: DeviceLink, records: Sequence[WearableRecord], now: datetime
) -> DeviceSyncOutput:
    """Upsert `records`, except edited and deleted ones. The caller locks `link`, so that imports run serially."""
    plausible_records = [record for record in records if is_plausible(record, now)]
    records_by_id = {record.external_id: record for record in plausible_records}
    key: dict[str, Any] = {"member_id": link.member_id, "provider": link.provider.value}

    # The rows are locked before the tombstones are read, so that a concurrent deletion appears in one of the two.
    stored_rows = select(Measurement).filter_by(**key).where(col(Measurement.external_id).in_(records_by_id))
    measurements_by_id = {row.external_id: row for row in await session.exec(stored_rows.with_for_update())}
    deleted_ids = set(await session.exec(select(MeasurementTombstone.external_id).filter_by(**key)))

    imported_count = 0
    for external_id, record in records_by_id.items():
        values: dict[str, Any] = {
            "metric": MeasurementMetric(record.metric),
            "value": round_value(record),
            "taken_at": record.taken_at,
        }
        if measurement := measurements_by_id.get(external_id):
            if measurement.source is not MeasurementSource.MANUAL:
                measurement.sqlmodel_update(values)
        elif external_id not in deleted_ids:
            source = MeasurementSource(link.provider)
            session.add(Measurement(**key, **values, external_id=external_id, source=source, created_at=now))
            imported_count += 1
    return DeviceSyncOutput(imported_count=imported_count, skipped_count=len(records) - len(plausible_records))
