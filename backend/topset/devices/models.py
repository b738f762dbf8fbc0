from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field, UniqueConstraint

from topset.access.records import MemberRecord
from topset.core.tables import TableModel, build_enum_column
from topset.wearables.gateway import Provider


class LinkStatus(StrEnum):
    CONNECTED = "connected"
    EXPIRED = "expired"
    REVOKED = "revoked"


class DeviceLink(MemberRecord, table=True):
    __tablename__ = "device_links"
    __table_args__ = (UniqueConstraint("member_id", "provider"),)

    provider: Provider = Field(sa_column=build_enum_column(Provider))
    status: LinkStatus = Field(sa_column=build_enum_column(LinkStatus))
    initial_range_start: datetime
    last_sync_at: datetime | None = None
    last_imported_count: int = 0
    last_skipped_count: int = 0
    encrypted_tokens: str | None = None


class DeviceAuthorization(TableModel, table=True):
    """An OAuth flow in progress. The callback replaces `state_hash` with `completion_code_hash` and the tokens."""

    __tablename__ = "device_authorizations"

    id: UUID = Field(primary_key=True)
    member_id: UUID = Field(foreign_key="users.id", index=True)
    provider: Provider = Field(sa_column=build_enum_column(Provider))
    expires_at: datetime
    code_verifier: str
    state_hash: str | None = Field(unique=True)
    completion_code_hash: str | None = Field(default=None, unique=True)
    encrypted_tokens: str | None = None
