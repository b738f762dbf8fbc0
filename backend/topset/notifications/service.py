from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.notifications.models import Notification, PendingDelivery
from topset.notifications.schemas import NotificationOutput, NotificationPage

NOTIFICATION_PAGINATOR = Paginator(
    [col(Notification.due_at), col(Notification.id)], TypeAdapter(tuple[Timestamp, UUID]), page_size=200
)


def build_notification_output(notification: Notification, now: datetime) -> NotificationOutput:
    return NotificationOutput(**notification.model_dump(), is_due=notification.due_at <= now)


async def list_notifications(
    session: AsyncSession, user_id: UUID, cursor: str | None, now: datetime
) -> NotificationPage:
    statement = (
        select(Notification)
        .join(PendingDelivery)
        .where(PendingDelivery.user_id == user_id, Notification.expires_at > now)
    )
    notifications, next_cursor = await NOTIFICATION_PAGINATOR.fetch_page(session, statement, cursor)
    items = [build_notification_output(notification, now) for notification in notifications]
    return NotificationPage(items=items, next_cursor=next_cursor)


async def acknowledge_notification(session: AsyncSession, user_id: UUID, notification_id: UUID) -> None:
    await session.exec(delete(PendingDelivery).filter_by(notification_id=notification_id, user_id=user_id))
