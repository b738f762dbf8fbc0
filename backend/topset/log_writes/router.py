from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentMember
from topset.core.dependencies import CurrentTime, RequestSession
from topset.log_writes import service
from topset.log_writes.schemas import SavedWorkoutLogOutput
from topset.offline_writes.dependencies import DeletionTime
from topset.schedule.reminders import Reminders
from topset.workouts.schemas import WorkoutLogInput

router = APIRouter(tags=["workouts"])


@router.put("/logs/{id}")
async def save_log(
    session: RequestSession,
    reminders: Reminders,
    member: CurrentMember,
    id: UUID,
    body: WorkoutLogInput,
    now: CurrentTime,
) -> SavedWorkoutLogOutput:
    """The later `updatedAt` wins. Losing to an edit returns the stored log; losing to a deletion returns 410."""
    return await service.save_log(session, reminders, member, id, body, now)


@router.delete("/logs/{id}", status_code=204)
async def delete_log(
    session: RequestSession,
    reminders: Reminders,
    member: CurrentMember,
    id: UUID,
    now: CurrentTime,
    updated_at: DeletionTime = None,
) -> None:
    """Also returns 204 for an unknown id, and for a deletion that loses to a newer edit."""
    await service.delete_log(session, reminders, member, id, updated_at, now)
