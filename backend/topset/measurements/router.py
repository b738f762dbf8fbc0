from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentMember, RequestedMember
from topset.access.records import get_member_record
from topset.core.dependencies import CurrentTime, RequestSession
from topset.core.pagination import Cursor
from topset.measurements import series, service
from topset.measurements.models import Measurement, MeasurementMetric
from topset.measurements.schemas import (
    MeasurementEditInput,
    MeasurementInput,
    MeasurementOutput,
    MeasurementPage,
    MeasurementSeriesOutput,
)

router = APIRouter(tags=["measurements"])


@router.get("/measurements")
async def list_measurements(
    session: RequestSession, member: RequestedMember, metric: MeasurementMetric | None = None, cursor: Cursor = None
) -> MeasurementPage:
    return await service.list_measurements(session, member.id, metric, cursor)


@router.get("/measurement-series/{metric}")
async def get_measurement_series(
    session: RequestSession, member: RequestedMember, metric: MeasurementMetric
) -> MeasurementSeriesOutput:
    return await series.get_series(session, member.id, metric)


@router.post("/measurements", status_code=201)
async def create_measurement(
    session: RequestSession, member: CurrentMember, now: CurrentTime, body: MeasurementInput
) -> MeasurementOutput:
    return service.create_measurement(session, member.id, body, now)


@router.patch("/measurements/{id}")
async def update_measurement(
    session: RequestSession, member: CurrentMember, now: CurrentTime, id: UUID, body: MeasurementEditInput
) -> MeasurementOutput:
    measurement = await get_member_record(session, member, Measurement, id, for_update=True)
    return service.update_measurement(measurement, body, now)


@router.delete("/measurements/{id}", status_code=204)
async def delete_measurement(session: RequestSession, member: CurrentMember, id: UUID) -> None:
    measurement = await get_member_record(session, member, Measurement, id, for_update=True)
    await service.delete_measurement(session, measurement)
