from datetime import datetime
from uuid import UUID

from pydantic import Field

from topset.core.fields import Text
from topset.core.pagination import Page
from topset.core.schemas import Schema


class PushTokenInput(Schema):
    token: Text = Field(min_length=1, max_length=255)
    platform: Text = Field(min_length=1, max_length=20)


class NotificationReference(Schema):
    id: UUID


class NotificationOutput(NotificationReference):
    title: str
    body: str
    url: str
    due_at: datetime
    expires_at: datetime
    is_due: bool = Field(description="By the server's clock, which the phone's clock may differ from")


class NotificationPage(Page[NotificationOutput]):
    """The unacknowledged notifications, due and upcoming, earliest first."""
