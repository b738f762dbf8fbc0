from collections.abc import Awaitable, Callable
from typing import Annotated
from uuid import UUID

from fastapi import Depends, Query
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from topset.access.service import get_token_user, require_member_access
from topset.access.tokens import AccessClaims, decode_token
from topset.core.dependencies import AppSettings, CurrentTime, RequestSession
from topset.core.errors import AccessDeniedError, InvalidTokenError
from topset.users.models import Role, User

BearerHeader = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]
MemberIdQuery = Annotated[UUID | None, Query(alias="memberId", description="Defaults to the signed-in user")]


async def get_current_user(
    session: RequestSession, header: BearerHeader, settings: AppSettings, now: CurrentTime
) -> User:
    if header is None:
        raise InvalidTokenError("Authorization header must contain a bearer token")
    return await get_token_user(session, decode_token(header.credentials, AccessClaims, settings, now))


CurrentUser = Annotated[User, Depends(get_current_user)]


def require_role(role: Role) -> Callable[[User], Awaitable[User]]:
    async def check_role(user: CurrentUser) -> User:
        if user.role is not role:
            raise AccessDeniedError(f"role must be {role}, got {user.role}")
        return user

    return check_role


async def get_requested_member(session: RequestSession, user: CurrentUser, requested_id: MemberIdQuery = None) -> User:
    return await require_member_access(session, user, requested_id or user.id)


CurrentMember = Annotated[User, Depends(require_role(Role.MEMBER))]
CurrentCoach = Annotated[User, Depends(require_role(Role.COACH))]
CurrentStaff = Annotated[User, Depends(require_role(Role.STAFF))]
# The member whose data is read: the signed-in member, or a coach's client named by `?memberId=`.
RequestedMember = Annotated[User, Depends(get_requested_member)]
