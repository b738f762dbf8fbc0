"""Last write wins per record. Write times are capped at the server's time, and the incoming write wins a tie.

Both operations lock the member row, so the caller can recompute derived data without a concurrent write.
"""

from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import require_member_access
from topset.core.errors import ApiError
from topset.offline_writes.models import OfflineRecord, Tombstone
from topset.users.models import User
from topset.users.service import lock_user

RecordT = TypeVar("RecordT", bound=OfflineRecord)


class RecordDeletedError(ApiError):
    status_code = 410
    code = "record_deleted"


async def save_record(session: AsyncSession, member: User, incoming: RecordT, now: datetime) -> tuple[RecordT, bool]:
    """Store `incoming` unless a newer write exists. Return the stored record and whether `incoming` was applied."""
    incoming.updated_at = min(incoming.updated_at, now)
    record = await _find_record_for_write(session, member, type(incoming), incoming.id)
    if record is None:
        tombstone = await session.get(Tombstone, (member.id, incoming.__tablename__, incoming.id))
        if tombstone and tombstone.deleted_at > incoming.updated_at:
            raise RecordDeletedError(f"Record {incoming.id} was deleted after updatedAt {incoming.updated_at}")
        record = incoming
        session.add(record)
    elif record.updated_at > incoming.updated_at:
        return record, False
    else:
        record.sqlmodel_update(incoming)
    await session.flush()
    return record, True


async def resolve_deletion(
    session: AsyncSession,
    member: User,
    model: type[RecordT],
    record_id: UUID,
    updated_at: datetime | None,
    now: datetime,
) -> RecordT | None:
    """Store a tombstone unless a newer edit exists. Return the record that the caller must delete, if any."""
    deleted_at = min(updated_at or now, now)
    record = await _find_record_for_write(session, member, model, record_id)
    if record and record.updated_at > deleted_at:
        return None
    table_name = str(model.__tablename__)
    tombstone = await session.get(Tombstone, (member.id, table_name, record_id))
    if tombstone:
        tombstone.deleted_at = max(tombstone.deleted_at, deleted_at)
    else:
        session.add(Tombstone(member_id=member.id, table_name=table_name, record_id=record_id, deleted_at=deleted_at))
    return record


async def _find_record_for_write(
    session: AsyncSession, member: User, model: type[RecordT], record_id: UUID
) -> RecordT | None:
    await lock_user(session, member.id)
    record = await session.get(model, record_id)
    if record:
        await require_member_access(session, member, record.member_id)
    return record
