"""Writing and publishing announcements, for staff."""

from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.announcements.models import Announcement
from topset.announcements.schemas import AnnouncementInput, StaffAnnouncementOutput, StaffAnnouncementPage
from topset.announcements.service import CURSOR_TYPE, PAGE_SIZE
from topset.core.errors import NotFoundError
from topset.core.pagination import Paginator
from topset.core.push import PushGateway, PushPayload
from topset.users.models import Role, User

STAFF_PAGINATOR = Paginator(
    [col(Announcement.created_at), col(Announcement.id)], CURSOR_TYPE, PAGE_SIZE, is_descending=True
)


async def list_staff_announcements(session: AsyncSession, cursor: str | None) -> StaffAnnouncementPage:
    announcements, next_cursor = await STAFF_PAGINATOR.fetch_page(session, select(Announcement), cursor)
    return StaffAnnouncementPage(items=announcements, next_cursor=next_cursor)


async def lock_announcement(session: AsyncSession, announcement_id: UUID) -> Announcement:
    """Lock the row, so that concurrent edits cannot both send the push."""
    announcement = await session.get(Announcement, announcement_id, with_for_update=True)
    if announcement is None:
        raise NotFoundError(f"Announcement {announcement_id} does not exist")
    return announcement


async def notify_members(session: AsyncSession, push: PushGateway, announcement: Announcement) -> None:
    member_ids = (await session.exec(select(User.id).where(User.role == Role.MEMBER, col(User.is_active)))).all()
    payload = PushPayload(announcement.title, announcement.body, f"topset://announcements/{announcement.id}")
    announcement.notification_id = await push.send_notification(session, member_ids, payload)


async def withdraw_notification(session: AsyncSession, push: PushGateway, announcement: Announcement) -> None:
    if announcement.notification_id:
        await push.cancel_notification(session, announcement.notification_id)


async def save_announcement(
    session: AsyncSession, push: PushGateway, announcement: Announcement, body: AnnouncementInput, now: datetime
) -> StaffAnnouncementOutput:
    announcement.sqlmodel_update(body.model_dump(exclude={"send_push"}))
    session.add(announcement)
    if announcement.published:
        announcement.published_at = announcement.published_at or now
        if body.send_push and not announcement.push_sent:
            await notify_members(session, push, announcement)
    else:
        await withdraw_notification(session, push, announcement)
    return StaffAnnouncementOutput.model_validate(announcement)


async def delete_announcement(session: AsyncSession, push: PushGateway, announcement_id: UUID) -> None:
    announcement = await lock_announcement(session, announcement_id)
    await withdraw_notification(session, push, announcement)
    await session.delete(announcement)
