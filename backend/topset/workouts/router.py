from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentUser, RequestedMember
from topset.core.dependencies import RequestSession
from topset.core.pagination import Cursor
from topset.workouts import service
from topset.workouts.schemas import WorkoutLogOutput, WorkoutLogPage

router = APIRouter(tags=["workouts"])


@router.get("/logs")
async def list_logs(session: RequestSession, member: RequestedMember, cursor: Cursor = None) -> WorkoutLogPage:
    return await service.list_logs(session, member.id, cursor)


@router.get("/logs/{id}")
async def get_log(session: RequestSession, user: CurrentUser, id: UUID) -> WorkoutLogOutput:
    return await service.get_log(session, user, id)
