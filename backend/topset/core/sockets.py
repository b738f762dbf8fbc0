from collections.abc import Iterable
from functools import partial
from uuid import UUID

from socketio import AsyncRedisManager, AsyncServer
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.database import run_after_commit
from topset.core.schemas import Schema

REDIS_CHANNEL = "topset"


class SocketGateway:
    """The Socket.IO server, with one room per user. `topset.realtime` authenticates its connections."""

    def __init__(self, redis_url: str | None = None) -> None:
        """With `redis_url`, events and disconnections reach the sockets of every worker."""
        client_manager = AsyncRedisManager(redis_url, channel=REDIS_CHANNEL) if redis_url else None
        # Any origin is safe, because the handshake is authenticated by a token and never by a cookie.
        self.server = AsyncServer(
            client_manager=client_manager, async_mode="asgi", transports=["websocket"], cors_allowed_origins="*"
        )

    async def join_user_room(self, socket_id: str, user_id: UUID) -> None:
        await self.server.enter_room(socket_id, str(user_id))

    def emit_after_commit(self, session: AsyncSession, user_ids: Iterable[UUID], event: str, payload: Schema) -> None:
        rooms = [str(user_id) for user_id in user_ids]
        # Socket.IO treats an empty list of rooms as a broadcast.
        if rooms:
            data = payload.model_dump(mode="json", by_alias=True)
            run_after_commit(session, partial(self.server.emit, event, data, to=rooms))

    def disconnect_after_commit(self, session: AsyncSession, socket_ids: Iterable[str]) -> None:
        for socket_id in socket_ids:
            run_after_commit(session, partial(self.server.disconnect, socket_id))
