from datetime import date
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import and_, col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.errors import NotFoundError
from topset.memberships.models import Membership, MembershipStatus, generate_pass_code
from topset.memberships.schemas import MembershipInput
from topset.users.models import User


def build_valid_pass_condition(today: date) -> ColumnElement[bool]:
    """The pass validity rule, for a statement that joins users and memberships."""
    return and_(
        col(User.is_active),
        col(Membership.status) == MembershipStatus.ACTIVE,
        or_(col(Membership.end_date).is_(None), col(Membership.end_date) >= today),
    )


async def find_membership(session: AsyncSession, member_id: UUID) -> Membership | None:
    return (await session.exec(select(Membership).where(Membership.member_id == member_id))).first()


async def get_membership(session: AsyncSession, member_id: UUID) -> Membership:
    membership = await find_membership(session, member_id)
    if membership is None:
        raise NotFoundError(f"User {member_id} has no membership")
    return membership


async def update_membership(session: AsyncSession, member_id: UUID, body: MembershipInput) -> None:
    membership = await get_membership(session, member_id)
    membership.sqlmodel_update(body.model_dump())


async def rotate_pass_code(session: AsyncSession, member_id: UUID) -> None:
    membership = await get_membership(session, member_id)
    membership.pass_code = generate_pass_code()
