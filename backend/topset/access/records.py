from typing import TypeVar
from uuid import UUID, uuid4

from sqlmodel import Field
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import require_member_access
from topset.core.errors import NotFoundError
from topset.core.tables import TableModel
from topset.users.models import User


class MemberRecord(TableModel):
    """Base of the tables whose rows belong to one member."""

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="users.id")


RecordT = TypeVar("RecordT", bound=MemberRecord)


async def get_member_record(
    session: AsyncSession, user: User, table: type[RecordT], record_id: UUID, *, for_update: bool = False
) -> RecordT:
    """Return a row that is open to `user`. `for_update` locks it, so that concurrent writes run serially."""
    record = await session.get(table, record_id, with_for_update=for_update)
    if record is None:
        raise NotFoundError(f"{table.__name__} {record_id} does not exist")
    await require_member_access(session, user, record.member_id)
    return record
