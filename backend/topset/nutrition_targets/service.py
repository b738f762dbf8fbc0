from datetime import date
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import require_member_access
from topset.core.pagination import Paginator
from topset.nutrition_targets.models import NutritionTarget
from topset.nutrition_targets.schemas import NutritionTargetInput, NutritionTargetOutput, NutritionTargetPage
from topset.users.models import User

TARGET_PAGINATOR = Paginator(
    [col(NutritionTarget.valid_from)], TypeAdapter(tuple[date]), page_size=100, is_descending=True
)


async def set_target(session: AsyncSession, coach: User, body: NutritionTargetInput) -> NutritionTargetOutput:
    await require_member_access(session, coach, body.member_id)
    values = NutritionTarget(**body.model_dump(), coach_id=coach.id).model_dump()
    statement = insert(NutritionTarget).values(values)
    await session.exec(statement.on_conflict_do_update(index_elements=["member_id", "valid_from"], set_=values))
    return NutritionTargetOutput(**values)


async def list_targets(session: AsyncSession, member_id: UUID, cursor: str | None) -> NutritionTargetPage:
    statement = select(NutritionTarget).where(NutritionTarget.member_id == member_id)
    targets, next_cursor = await TARGET_PAGINATOR.fetch_page(session, statement, cursor)
    return NutritionTargetPage(items=targets, next_cursor=next_cursor)
