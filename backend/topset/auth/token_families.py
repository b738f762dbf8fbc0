from datetime import datetime, timedelta
from typing import Literal
from uuid import UUID

from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import get_token_user
from topset.access.tokens import Claims, create_access_token, decode_token, encode_token
from topset.auth.models import TokenFamily
from topset.auth.schemas import TokenPairOutput
from topset.core.errors import InvalidTokenError
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.realtime.service import disconnect_user
from topset.users.models import User, generate_auth_subject

REFRESH_TOKEN_LIFETIME = timedelta(days=90)


class RefreshClaims(Claims):
    type: Literal["refresh"]
    family_id: UUID
    generation: int


def create_token_pair(user: User, family: TokenFamily, settings: Settings, now: datetime) -> TokenPairOutput:
    claims = RefreshClaims(
        type="refresh",
        sub=user.auth_subject,
        exp=int(family.expires_at.timestamp()),
        family_id=family.id,
        generation=family.last_used_generation + 1,
    )
    return TokenPairOutput(
        access_token=create_access_token(user, settings, now), refresh_token=encode_token(claims, settings)
    )


async def start_token_family(session: AsyncSession, user: User, settings: Settings, now: datetime) -> TokenPairOutput:
    await session.exec(delete(TokenFamily).filter_by(user_id=user.id).where(col(TokenFamily.expires_at) <= now))
    family = TokenFamily(user_id=user.id, expires_at=now + REFRESH_TOKEN_LIFETIME)
    session.add(family)
    return create_token_pair(user, family, settings, now)


async def rotate_refresh_token(session: AsyncSession, token: str, settings: Settings, now: datetime) -> TokenPairOutput:
    """Exchange `token` for its successor. It stays valid until that is used, so a lost response signs nobody out."""
    claims = decode_token(token, RefreshClaims, settings, now)
    user = await get_token_user(session, claims)
    family = await session.get(TokenFamily, claims.family_id, with_for_update=True)
    if family is None or claims.generation < family.last_used_generation:
        raise InvalidTokenError("refreshToken is revoked or superseded")
    family.last_used_generation = claims.generation
    family.expires_at = now + REFRESH_TOKEN_LIFETIME
    return create_token_pair(user, family, settings, now)


async def revoke_token_family(session: AsyncSession, token: str, settings: Settings, now: datetime) -> None:
    try:
        claims = decode_token(token, RefreshClaims, settings, now)
    except InvalidTokenError:
        # An invalid token grants nothing, so there is nothing to revoke.
        return
    await session.exec(delete(TokenFamily).filter_by(id=claims.family_id))


async def revoke_user_tokens(session: AsyncSession, sockets: SocketGateway, user: User) -> None:
    """Invalidate every access and refresh token of `user` and close their sockets, which signs out every device."""
    await session.exec(delete(TokenFamily).filter_by(user_id=user.id))
    user.auth_subject = generate_auth_subject()
    await disconnect_user(session, sockets, user.id)
