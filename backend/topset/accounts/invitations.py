from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.accounts.errors import AccountDeactivatedError, EmailTakenError, InvitationAcceptedError
from topset.accounts.schemas import AccountInput
from topset.memberships.models import Membership
from topset.password_codes.issuing import CodeIssuer
from topset.users.models import User


async def save_user(session: AsyncSession, user: User) -> None:
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        # The other unique columns hold random values.
        raise EmailTakenError("email belongs to another account") from error


def require_pending_invitation(user: User) -> None:
    if user.password_hash is not None:
        raise InvitationAcceptedError(f"User {user.id} has already set a password")
    if not user.is_active:
        raise AccountDeactivatedError(f"User {user.id} is deactivated")


async def invite_user(session: AsyncSession, issuer: CodeIssuer, body: AccountInput, now: datetime) -> User:
    user = User(role=body.role, name=body.name, email=body.email, created_at=now)
    await save_user(session, user)
    if body.membership:
        session.add(Membership(member_id=user.id, **body.membership.model_dump()))
    await issuer.issue_code(session, user, now)
    return user


async def resend_invitation(session: AsyncSession, issuer: CodeIssuer, user: User, now: datetime) -> None:
    require_pending_invitation(user)
    await issuer.issue_code(session, user, now)


async def correct_email(session: AsyncSession, issuer: CodeIssuer, user: User, email: str, now: datetime) -> None:
    require_pending_invitation(user)
    user.email = email
    await save_user(session, user)
    await issuer.issue_code(session, user, now)
