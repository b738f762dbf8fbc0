from datetime import datetime
from typing import Literal

from pydantic import Field

from topset.core.fields import Number, Text, Timestamp
from topset.core.schemas import Schema
from topset.devices.models import LinkStatus
from topset.wearables.gateway import Provider

MAX_RECORD_VALUE = 1e12


class DeviceLinkOutput(Schema):
    provider: Provider
    is_configured: bool
    status: LinkStatus | None = Field(default=None, description="Null if the member has never connected")
    last_sync_at: datetime | None = None
    last_imported_count: int = 0
    last_skipped_count: int = 0
    sync_since: datetime | None = Field(default=None, description="The start of the next sync's range")


class DeviceLinkListOutput(Schema):
    items: list[DeviceLinkOutput]


class DeviceConnectionOutput(Schema):
    authorization_url: str | None = Field(description="Null for the health store, which is linked at once")


class DeviceCompletionInput(Schema):
    completion_code: Text = Field(max_length=100)


class HealthRecordInput(Schema):
    external_id: Text = Field(min_length=1, max_length=200)
    metric: Literal["weightKg", "bodyFatPct", "restingHr"]
    value: Number = Field(
        ge=-MAX_RECORD_VALUE, le=MAX_RECORD_VALUE, description="A value outside its metric's range is skipped"
    )
    taken_at: Timestamp


class DeviceSyncInput(Schema):
    """Read for the health store only."""

    records: list[HealthRecordInput] = Field(default_factory=list, max_length=2000)
    has_more: bool = Field(default=False, description="Another batch follows, so lastSyncAt must not advance yet")


class DeviceSyncOutput(Schema):
    imported_count: int = Field(description="New measurements")
    skipped_count: int = Field(description="Records with a value out of range or a time in the future")
