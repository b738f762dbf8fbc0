from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.tokens import Claims
from topset.core.errors import AccessDeniedError, InvalidTokenError
from topset.users.models import Role, User
from topset.users.service import find_user, find_user_for_update


async def get_token_user(session: AsyncSession, claims: Claims, *, for_update: bool = False) -> User:
    """`for_update` locks the user, which serializes the caller with a revocation of the user's tokens."""
    has_subject = User.auth_subject == claims.sub
    user = await (find_user_for_update if for_update else find_user)(session, has_subject)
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
