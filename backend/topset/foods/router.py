from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentMember, RequestedMember
from topset.core.dependencies import CurrentTime, RequestSession
from topset.core.fields import CalendarDate
from topset.core.pagination import Cursor
from topset.foods import service
from topset.foods.schemas import FoodEntryInput, FoodEntryOutput, FoodEntryPage
from topset.offline_writes.dependencies import DeletionTime

router = APIRouter(tags=["nutrition"])


@router.get("/foods")
async def list_food_entries(
    session: RequestSession, member: RequestedMember, date: CalendarDate, cursor: Cursor = None
) -> FoodEntryPage:
    """One day's entries, ordered by id."""
    return await service.list_day_entries(session, member.id, date, cursor)


@router.get("/recent-foods")
async def list_recent_foods(session: RequestSession, member: CurrentMember) -> FoodEntryPage:
    """The latest entry of each recently eaten food, newest first. Names are compared ignoring case."""
    return await service.list_recent_foods(session, member.id)


@router.put("/foods/{id}")
async def save_food_entry(
    session: RequestSession, member: CurrentMember, id: UUID, body: FoodEntryInput, now: CurrentTime
) -> FoodEntryOutput:
    """The later `updatedAt` wins. Losing to an edit returns the stored entry; losing to a deletion returns 410."""
    return await service.save_entry(session, member, id, body, now)


@router.delete("/foods/{id}", status_code=204)
async def delete_food_entry(
    session: RequestSession, member: CurrentMember, id: UUID, now: CurrentTime, updated_at: DeletionTime = None
) -> None:
    """Also returns 204 for an unknown id, and for a deletion that loses to a newer edit."""
    await service.delete_entry(session, member, id, updated_at, now)
