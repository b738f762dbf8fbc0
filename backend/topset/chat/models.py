from datetime import datetime
from uuid import UUID, uuid4

import sqlalchemy
from sqlmodel import Field, Index, UniqueConstraint

from topset.core.tables import TableModel


class ChatThread(TableModel, table=True):
    """The conversation of one pair. It is open while the coach is assigned to the member, and closed otherwise."""

    __tablename__ = "chat_threads"
    __table_args__ = (UniqueConstraint("member_id", "coach_id"),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="users.id")
    coach_id: UUID = Field(foreign_key="users.id", index=True)
    last_sequence: int = 0


class ChatImage(TableModel, table=True):
    __tablename__ = "chat_images"

    id: UUID = Field(primary_key=True)
    path: str = Field(unique=True)
    thread_id: UUID = Field(foreign_key="chat_threads.id")
    uploader_id: UUID = Field(foreign_key="users.id")
    uploaded_at: datetime
    is_attached: bool = False


class Message(TableModel, table=True):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("thread_id", "sequence"),
        UniqueConstraint("sender_id", "client_id"),
        Index(
            "ix_messages_unread",
            "thread_id",
            "sender_id",
            "sequence",
            postgresql_where=sqlalchemy.text("read_at IS NULL"),
        ),
    )

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    thread_id: UUID = Field(foreign_key="chat_threads.id")
    # Counts from 1 within the thread, in commit order and without gaps, so a client can detect a missed message.
    sequence: int
    sender_id: UUID = Field(foreign_key="users.id")
    client_id: str
    text: str | None = None
    image_path: str | None = None
    sent_at: datetime
    read_at: datetime | None = None
    # The push gateway's id of the recipient's notification.
    notification_id: UUID | None = None
