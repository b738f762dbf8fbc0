from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field, Index

from topset.core.tables import TableModel


class Announcement(TableModel, table=True):
    __tablename__ = "announcements"
    __table_args__ = (Index(None, "published_at", "id"), Index(None, "created_at", "id"))

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    author_id: UUID = Field(foreign_key="users.id")
    title: str
    body: str
    published: bool = False
    # The first publication, so that an edit does not move the announcement to the top of the list.
    published_at: datetime | None = None
    # The push gateway's id of the one notification.
    notification_id: UUID | None = None
    created_at: datetime

    @property
    def push_sent(self) -> bool:
        return self.notification_id is not None


class AnnouncementRead(TableModel, table=True):
    __tablename__ = "announcement_reads"

    announcement_id: UUID = Field(primary_key=True, foreign_key="announcements.id", ondelete="CASCADE")
    user_id: UUID = Field(primary_key=True, foreign_key="users.id")
    read_at: datetime
