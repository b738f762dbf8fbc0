from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index, text

from topset.core.tables import TableModel


class Notification(TableModel, table=True):
    __tablename__ = "notifications"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    title: str
    body: str
    url: str
    due_at: datetime
    expires_at: datetime


class PendingDelivery(TableModel, table=True):
    """A recipient who has not acknowledged a notification. The acknowledgement deletes the row."""

    __tablename__ = "pending_deliveries"
    __table_args__ = (Index(None, "next_attempt_at", postgresql_where=text("next_attempt_at IS NOT NULL")),)

    notification_id: UUID = Field(primary_key=True, foreign_key="notifications.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id", index=True)
    attempt_count: int = 0
    # None once the server has stopped emitting. The phone can still fetch the notification.
    next_attempt_at: datetime | None


class PushToken(TableModel, table=True):
    __tablename__ = "push_tokens"

    token: str = Field(primary_key=True)
    user_id: UUID = Field(foreign_key="users.id")
    platform: str
    updated_at: datetime
