from datetime import UTC, datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import get_token_user
from topset.access.tokens import AccessClaims, decode_token
from topset.core.context import TransactionContext
from topset.core.jobs import JOB_INTERVAL_SECONDS
from topset.core.sockets import SocketGateway
from topset.realtime.models import SocketConnection
from topset.users.models import User

# Sockets treat a token as expired this much early, so that the interval job closes them while it is still valid.
EXPIRY_MARGIN = timedelta(seconds=2 * JOB_INTERVAL_SECONDS)


async def register_connection(context: TransactionContext, socket_id: str, token: str) -> User:
    claims = decode_token(token, AccessClaims, context.settings, context.now + EXPIRY_MARGIN)
    user = await get_token_user(context.session, claims, for_update=True)
    expires_at = datetime.fromtimestamp(claims.exp, UTC)
    context.session.add(SocketConnection(socket_id=socket_id, user_id=user.id, token_expires_at=expires_at))
    return user


async def delete_connections(session: AsyncSession, condition: ColumnElement[bool]) -> list[str]:
    statement = delete(SocketConnection).where(condition).returning(col(SocketConnection.socket_id))
    return list((await session.exec(statement)).scalars())


async def unregister_connection(session: AsyncSession, socket_id: str) -> None:
    await delete_connections(session, col(SocketConnection.socket_id) == socket_id)


async def disconnect_user(session: AsyncSession, sockets: SocketGateway, user_id: UUID) -> None:
    """Close the sockets of `user_id` on every worker once `session` has committed."""
    socket_ids = await delete_connections(session, col(SocketConnection.user_id) == user_id)
    sockets.disconnect_after_commit(session, socket_ids)
