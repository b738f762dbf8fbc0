from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from topset.access.dependencies import CurrentMember, CurrentUser, RequestedMember
from topset.access.records import get_member_record
from topset.core.dependencies import CurrentTime, RequestSession
from topset.core.fields import Timestamp
from topset.core.pagination import Cursor
from topset.schedule import service
from topset.schedule.models import ScheduledWorkout
from topset.schedule.reminders import Reminders
from topset.schedule.schemas import (
    ScheduleBatchInput,
    ScheduleChangesInput,
    ScheduledWorkoutInput,
    ScheduledWorkoutOutput,
    SchedulePage,
)

router = APIRouter(tags=["schedule"])

RangeStart = Annotated[Timestamp | None, Query(alias="from", description="Inclusive lower bound of `startsAt`")]
RangeEnd = Annotated[Timestamp | None, Query(alias="to", description="Exclusive upper bound of `startsAt`")]


@router.get("/schedule")
async def list_scheduled_workouts(
    session: RequestSession,
    member: RequestedMember,
    start: RangeStart = None,
    end: RangeEnd = None,
    cursor: Cursor = None,
) -> SchedulePage:
    return await service.list_workouts(session, member.id, start, end, cursor)


@router.post("/schedule", status_code=201)
async def create_scheduled_workout(
    session: RequestSession, reminders: Reminders, member: CurrentMember, body: ScheduledWorkoutInput, now: CurrentTime
) -> ScheduledWorkoutOutput:
    return await service.create_workout(session, reminders, member, body, now)


@router.post("/schedule/batches", status_code=201)
async def create_scheduled_workouts(
    session: RequestSession, reminders: Reminders, member: CurrentMember, body: ScheduleBatchInput, now: CurrentTime
) -> list[ScheduledWorkoutOutput]:
    """Creates all of `workouts` or none. The phone expands a weekly repeat, because it knows the member's time zone."""
    return [await service.create_workout(session, reminders, member, workout, now) for workout in body.workouts]


@router.get("/schedule/{id}")
async def get_scheduled_workout(session: RequestSession, user: CurrentUser, id: UUID) -> ScheduledWorkoutOutput:
    return ScheduledWorkoutOutput.model_validate(await get_member_record(session, user, ScheduledWorkout, id))


@router.patch("/schedule/{id}")
async def update_scheduled_workout(
    session: RequestSession,
    reminders: Reminders,
    member: CurrentMember,
    id: UUID,
    body: ScheduleChangesInput,
    now: CurrentTime,
) -> ScheduledWorkoutOutput:
    """Replaces the reminder. A workout that is done returns 409."""
    workout = await get_member_record(session, member, ScheduledWorkout, id, for_update=True)
    return await service.update_workout(session, reminders, workout, body, now)


@router.delete("/schedule/{id}", status_code=204)
async def delete_scheduled_workout(
    session: RequestSession, reminders: Reminders, member: CurrentMember, id: UUID
) -> None:
    workout = await get_member_record(session, member, ScheduledWorkout, id, for_update=True)
    await service.delete_workout(session, reminders, workout)
