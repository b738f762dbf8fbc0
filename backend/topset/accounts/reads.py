from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.accounts.schemas import AccountOutput, AccountSummaryOutput, InvitationOutput, InvitationStatus
from topset.core.errors import NotFoundError
from topset.memberships.models import Membership
from topset.password_codes.models import PasswordCode
from topset.users.models import User


def build_invitation(code: PasswordCode | None, now: datetime) -> InvitationOutput:
    if code is None or code.sent_at is None:
        return InvitationOutput(status=InvitationStatus.UNSENT, sent_at=None)
    status = InvitationStatus.EXPIRED if code.expires_at <= now else InvitationStatus.SENT
    return InvitationOutput(status=status, sent_at=code.sent_at)


async def summarize_accounts(
    session: AsyncSession, user_ids: Sequence[UUID], now: datetime
) -> list[AccountSummaryOutput]:
    """Return the accounts of `user_ids`, ordered by name."""
    rows = await session.exec(
        select(User, Membership, PasswordCode)
        .select_from(User)
        .outerjoin(Membership)
        .outerjoin(PasswordCode)
        .where(col(User.id).in_(user_ids))
        .order_by(col(User.search_text), col(User.id))
    )
    return [
        AccountSummaryOutput(
            **user.model_dump(),
            membership=membership,
            invitation=build_invitation(code, now) if user.password_hash is None else None,
        )
        for user, membership, code in rows
    ]


async def get_account(session: AsyncSession, user_id: UUID, now: datetime) -> AccountOutput:
    user = await session.get(User, user_id)
    if user is None:
        raise NotFoundError(f"User {user_id} does not exist")
    [summary] = await summarize_accounts(session, [user_id], now)
    return AccountOutput(
        **summary.model_dump(),
        phone=user.phone,
        emergency_contact=user.emergency_contact,
        coach=await session.get(User, user.coach_id) if user.coach_id else None,
    )
