from datetime import date, datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.accounts.reads import summarize_accounts
from topset.memberships.models import Membership, MembershipStatus
from topset.memberships.service import build_valid_pass_condition
from topset.passes.schemas import PassVerificationOutput, RejectionReason
from topset.users.models import User


def get_rejection_reason(member: User, status: MembershipStatus) -> RejectionReason:
    if not member.is_active:
        return RejectionReason.DEACTIVATED
    # An invalid pass whose status is active is past its end date.
    return RejectionReason.EXPIRED if status is MembershipStatus.ACTIVE else RejectionReason(status)


async def verify_pass(session: AsyncSession, pass_code: str, today: date, now: datetime) -> PassVerificationOutput:
    statement = select(User, col(Membership.status), build_valid_pass_condition(today)).join_from(User, Membership)
    # A keyboard-mode scanner types upper case while Caps Lock is on.
    row = (await session.exec(statement.where(Membership.pass_code == pass_code.lower()))).first()
    if row is None:
        return PassVerificationOutput(is_valid=False, reason=RejectionReason.UNKNOWN_CODE, member=None)
    member, status, is_valid = row
    [summary] = await summarize_accounts(session, [member.id], now)
    reason = None if is_valid else get_rejection_reason(member, status)
    return PassVerificationOutput(is_valid=is_valid, reason=reason, member=summary)
