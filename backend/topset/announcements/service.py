"""Reading published announcements."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.announcements.models import Announcement, AnnouncementRead
from topset.announcements.schemas import AnnouncementOutput, AnnouncementPage
from topset.core.errors import NotFoundError
from topset.core.fields import Timestamp
from topset.core.pagination import Paginator

PAGE_SIZE = 20
CURSOR_TYPE = TypeAdapter(tuple[Timestamp, UUID])
PUBLISHED_PAGINATOR = Paginator(
    [col(Announcement.published_at), col(Announcement.id)], CURSOR_TYPE, PAGE_SIZE, is_descending=True
)


async def add_read_states(
    session: AsyncSession, user_id: UUID, announcements: Sequence[Announcement]
) -> list[AnnouncementOutput]:
    read_id = col(AnnouncementRead.announcement_id)
    statement = select(read_id).where(
        AnnouncementRead.user_id == user_id, read_id.in_([row.id for row in announcements])
    )
    read_ids = set(await session.exec(statement))
    return [AnnouncementOutput(**row.model_dump(), is_read=row.id in read_ids) for row in announcements]


async def list_announcements(session: AsyncSession, user_id: UUID, cursor: str | None) -> AnnouncementPage:
    statement = select(Announcement).where(col(Announcement.published))
    announcements, next_cursor = await PUBLISHED_PAGINATOR.fetch_page(session, statement, cursor)
    return AnnouncementPage(items=await add_read_states(session, user_id, announcements), next_cursor=next_cursor)


def require_published(announcement: Announcement | None) -> Announcement:
    if announcement is None or not announcement.published:
        raise NotFoundError("announcement_id must be the id of a published announcement")
    return announcement


async def get_announcement(session: AsyncSession, user_id: UUID, announcement_id: UUID) -> AnnouncementOutput:
    announcement = require_published(await session.get(Announcement, announcement_id))
    [output] = await add_read_states(session, user_id, [announcement])
    return output


async def mark_announcement_read(session: AsyncSession, user_id: UUID, announcement_id: UUID, now: datetime) -> None:
    # The shared lock keeps a concurrent deletion from violating the foreign key of the insert.
    require_published(await session.get(Announcement, announcement_id, with_for_update={"read": True}))
    statement = insert(AnnouncementRead).values(announcement_id=announcement_id, user_id=user_id, read_at=now)
    await session.exec(statement.on_conflict_do_nothing())
