from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from topset.access.records import MemberRecord
from topset.core.tables import TableModel


class OfflineRecord(MemberRecord):
    """Base of the tables that the phone writes through its queue. The phone generates `id` and `updated_at`."""

    updated_at: datetime


class Tombstone(TableModel, table=True):
    """The time of a record's latest deletion, kept so that an older edit cannot restore the record."""

    __tablename__ = "tombstones"

    member_id: UUID = Field(foreign_key="users.id", primary_key=True)
    table_name: str = Field(primary_key=True)
    record_id: UUID = Field(primary_key=True)
    deleted_at: datetime
