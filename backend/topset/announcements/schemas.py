from datetime import datetime
from uuid import UUID

from pydantic import Field

from topset.core.fields import Text
from topset.core.pagination import Page
from topset.core.schemas import Schema


class AnnouncementInput(Schema):
    title: Text = Field(min_length=1, max_length=120)
    body: Text = Field(min_length=1, max_length=5000)
    published: bool
    send_push: bool = Field(default=False, description="Ignored for a draft, and once `pushSent` is true")


class AnnouncementContent(Schema):
    id: UUID
    title: str
    body: str
    published_at: datetime | None


class AnnouncementOutput(AnnouncementContent):
    is_read: bool


class StaffAnnouncementOutput(AnnouncementContent):
    author_id: UUID
    published: bool
    push_sent: bool
    created_at: datetime


class AnnouncementPage(Page[AnnouncementOutput]):
    """The published announcements, newest first."""


class StaffAnnouncementPage(Page[StaffAnnouncementOutput]):
    """Drafts and published announcements, most recently created first."""
