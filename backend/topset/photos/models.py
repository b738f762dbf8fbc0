from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, Index

from topset.access.records import MemberRecord
from topset.core.tables import build_enum_column


class Pose(StrEnum):
    FRONT = "front"
    SIDE = "side"
    BACK = "back"


class ProgressPhoto(MemberRecord, table=True):
    __tablename__ = "progress_photos"
    __table_args__ = (Index("ix_progress_photos_by_time", "member_id", "taken_at", "id"),)

    image_id: UUID
    pose: Pose = Field(sa_column=build_enum_column(Pose))
    taken_at: datetime

    @property
    def url(self) -> str:
        return f"/photos/{self.id}/file"
