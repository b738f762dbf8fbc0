from sqlmodel import col

from topset.core.context import TransactionContext
from topset.realtime.models import SocketConnection
from topset.realtime.service import EXPIRY_MARGIN, delete_connections


async def disconnect_expiring_sockets(context: TransactionContext) -> None:
    is_expiring = col(SocketConnection.token_expires_at) <= context.now + EXPIRY_MARGIN
    socket_ids = await delete_connections(context.session, is_expiring)
    context.gateways.sockets.disconnect_after_commit(context.session, socket_ids)
