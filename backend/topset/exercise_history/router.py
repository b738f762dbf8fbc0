from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from topset.access.dependencies import RequestedMember
from topset.core.dependencies import RequestSession
from topset.core.pagination import Cursor
from topset.exercise_history import service
from topset.exercise_history.schemas import HistoryEntryPage, SeriesOutput, SeriesRevisionPage

router = APIRouter(tags=["exercise history"])


@router.get("/exercise-series")
async def list_series_revisions(
    session: RequestSession, member: RequestedMember, cursor: Cursor = None
) -> SeriesRevisionPage:
    return await service.list_series_revisions(session, member.id, cursor)


@router.get("/exercise-series/{exerciseId}")
async def get_exercise_series(
    session: RequestSession, member: RequestedMember, exercise_id: Annotated[UUID, Path(alias="exerciseId")]
) -> SeriesOutput:
    return await service.get_series(session, member.id, exercise_id)


@router.get("/exercises/{id}/history")
async def list_exercise_history(
    session: RequestSession, member: RequestedMember, id: UUID, cursor: Cursor = None
) -> HistoryEntryPage:
    return await service.list_history(session, member.id, id, cursor)
