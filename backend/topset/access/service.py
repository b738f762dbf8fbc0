from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.tokens import Claims
from topset.core.errors import AccessDeniedError, InvalidTokenError
from topset.users.models import Role, User


async def get_token_user(session: AsyncSession, claims: Claims) -> User:
    user = (await session.exec(select(User).where(User.auth_subject == claims.sub))).first()
    if user is None or not user.is_active:
        raise InvalidTokenError("Token subject is not an active user")
    return user


async def require_member_access(session: AsyncSession, user: User, member_id: UUID) -> User:
    """The ownership rule: a member's data is open to that member and their current coach only. Return the member.

    A route that only one of the two may call adds a role dependency.
    """
    member = user if user.id == member_id else await session.get(User, member_id)
    if member is None or member.role is not Role.MEMBER or user.id not in (member.id, member.coach_id):
        raise AccessDeniedError(f"User {user.id} is neither the member who owns this data nor their coach")
    return member
