from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from topset.core.tables import TableModel


class SocketConnection(TableModel, table=True):
    """An open socket on any worker. The rows of a crashed worker remain until their tokens expire."""

    __tablename__ = "socket_connections"

    socket_id: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    token_expires_at: datetime
