from datetime import datetime
from uuid import UUID

from pydantic import Field

from topset.core.fields import Timestamp
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.images.schemas import ImageInput
from topset.photos.models import Pose


class PhotoInput(ImageInput):
    pose: Pose
    taken_at: Timestamp | None = Field(default=None, description="Defaults to now")


class PhotoEditInput(Schema):
    """An omitted field keeps its value."""

    pose: Pose | None = None
    taken_at: Timestamp | None = None


class PhotoOutput(Schema):
    id: UUID
    member_id: UUID
    url: str
    pose: Pose
    taken_at: datetime


class PhotoPage(Page[PhotoOutput]):
    """Newest first."""
