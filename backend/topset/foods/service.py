from datetime import date, datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import distinct_on
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.pagination import Paginator
from topset.foods.models import FoodEntry
from topset.foods.schemas import FoodEntryInput, FoodEntryOutput, FoodEntryPage
from topset.offline_writes.service import resolve_deletion, save_record
from topset.users.models import User

DAY_PAGINATOR = Paginator([col(FoodEntry.id)], TypeAdapter(tuple[UUID]), page_size=100)
RECENT_FOOD_COUNT = 30
# Recent foods come from this many entries, so that their cost does not grow with the history.
RECENT_ENTRY_COUNT = 200


def build_entry(member_id: UUID, entry_id: UUID, body: FoodEntryInput) -> FoodEntry:
    macro_kcal = round(4 * body.protein_g + 4 * body.carbs_g + 9 * body.fat_g, 2)
    return FoodEntry(
        **body.model_dump(exclude={"kcal"}),
        id=entry_id,
        member_id=member_id,
        kcal=macro_kcal if body.kcal is None else body.kcal,
        is_kcal_automatic=body.kcal is None,
    )


async def save_entry(
    session: AsyncSession, member: User, entry_id: UUID, body: FoodEntryInput, now: datetime
) -> FoodEntryOutput:
    record, _ = await save_record(session, member, build_entry(member.id, entry_id, body), now)
    return FoodEntryOutput.model_validate(record)


async def delete_entry(
    session: AsyncSession, member: User, entry_id: UUID, updated_at: datetime | None, now: datetime
) -> None:
    if record := await resolve_deletion(session, member, FoodEntry, entry_id, updated_at, now):
        await session.delete(record)


async def list_day_entries(session: AsyncSession, member_id: UUID, day: date, cursor: str | None) -> FoodEntryPage:
    statement = select(FoodEntry).where(FoodEntry.member_id == member_id, FoodEntry.date == day)
    rows, next_cursor = await DAY_PAGINATOR.fetch_page(session, statement, cursor)
    return FoodEntryPage(items=rows, next_cursor=next_cursor)


async def list_recent_foods(session: AsyncSession, member_id: UUID) -> FoodEntryPage:
    newest_first = col(FoodEntry.date).desc(), col(FoodEntry.id).desc()
    latest_entries = (
        select(col(FoodEntry.id), col(FoodEntry.date), func.lower(FoodEntry.name).label("name"))
        .where(FoodEntry.member_id == member_id)
        .order_by(*newest_first)
        .limit(RECENT_ENTRY_COUNT)
        .subquery()
    )
    latest_id_per_name = (
        select(latest_entries.c.id)
        .ext(distinct_on(latest_entries.c.name))
        .order_by(latest_entries.c.name, latest_entries.c.date.desc(), latest_entries.c.id.desc())
    )
    statement = select(FoodEntry).where(col(FoodEntry.id).in_(latest_id_per_name))
    rows = await session.exec(statement.order_by(*newest_first).limit(RECENT_FOOD_COUNT))
    return FoodEntryPage(items=rows.all(), next_cursor=None)
