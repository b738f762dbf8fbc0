from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.memberships.models import Membership


async def find_membership(session: AsyncSession, member_id: UUID) -> Membership | None:
    return (await session.exec(select(Membership).where(Membership.member_id == member_id))).first()
