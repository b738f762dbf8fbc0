from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam
from sqlalchemy.orm import Bundle
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.accounts.schemas import AccountOutput, AccountSummaryOutput, InvitationOutput, InvitationStatus
from topset.core.errors import NotFoundError
from topset.memberships.models import Membership
from topset.password_codes.models import PasswordCode
from topset.users.models import User

# Plain rows, because ORM instances would dominate the time of a search.
USER_COLUMNS: Bundle[Any] = Bundle(
    "user", col(User.id), col(User.name), col(User.avatar_url), col(User.role), col(User.email), col(User.is_active)
)
MEMBERSHIP_COLUMNS: Bundle[Any] = Bundle(
    "membership",
    col(Membership.plan_name),
    col(Membership.start_date),
    col(Membership.end_date),
    col(Membership.status),
)
SUMMARY_STATEMENT = (
    select(USER_COLUMNS, MEMBERSHIP_COLUMNS, col(User.password_hash).is_(None), PasswordCode)
    .select_from(User)
    .outerjoin(Membership)
    .outerjoin(PasswordCode)
    .where(col(User.id) == any_(bindparam("user_ids", type_=ARRAY(Uuid))))
    .order_by(col(User.search_text), col(User.id))
)


def build_invitation(code: PasswordCode | None, now: datetime) -> InvitationOutput:
    if code is None or code.sent_at is None:
        return InvitationOutput(status=InvitationStatus.UNSENT, sent_at=None)
    status = InvitationStatus.EXPIRED if code.expires_at <= now else InvitationStatus.SENT
    return InvitationOutput(status=status, sent_at=code.sent_at)


async def summarize_accounts(
    session: AsyncSession, user_ids: Sequence[UUID], now: datetime
) -> list[AccountSummaryOutput]:
    """Return the accounts of `user_ids`, ordered by name."""
    rows = await session.exec(SUMMARY_STATEMENT, params={"user_ids": user_ids})
    return [
        AccountSummaryOutput(
            **user._asdict(),
            membership=membership._asdict() if membership.status else None,
            invitation=build_invitation(code, now) if is_pending else None,
        )
        for user, membership, is_pending, code in rows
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
