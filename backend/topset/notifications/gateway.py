from collections.abc import Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.clock import Clock
from topset.core.push import PushPayload
from topset.core.sockets import SocketGateway
from topset.notifications.models import Notification, PendingDelivery, PushToken
from topset.notifications.schemas import NotificationReference
from topset.notifications.service import build_notification_output

DUE_EVENT = "notification:due"
# Tells a user's phones to update their OS schedulers.
CHANGED_EVENT = "notification:changed"
DEFAULT_LIFETIME = timedelta(days=7)
# Shorter than the job interval, so that consecutive job runs each retry.
RETRY_DELAY = timedelta(seconds=10)
MAX_BODY_LENGTH = 180


def shorten_body(body: str) -> str:
    line = " ".join(body.split())
    return line if len(line) <= MAX_BODY_LENGTH else f"{line[: MAX_BODY_LENGTH - 1]}…"


async def insert_notification(session: AsyncSession, payload: PushPayload, due_at: datetime) -> Notification:
    notification = Notification(
        title=payload.title,
        body=shorten_body(payload.body),
        url=payload.url,
        due_at=due_at,
        expires_at=payload.expires_at or due_at + DEFAULT_LIFETIME,
    )
    session.add(notification)
    await session.flush()
    return notification


class DatabasePushGateway:
    """The `PushGateway` that stores notifications and emits them over Socket.IO. `jobs.py` emits later attempts."""

    def __init__(self, sockets: SocketGateway, clock: Clock) -> None:
        self._sockets = sockets
        self._clock = clock

    async def register_token(self, session: AsyncSession, user_id: UUID, token: str, platform: str) -> None:
        values = {"user_id": user_id, "platform": platform, "updated_at": self._clock.get_time()}
        statement = insert(PushToken).values(token=token, **values)
        await session.exec(statement.on_conflict_do_update(index_elements=["token"], set_=values))

    async def schedule_notification(
        self, session: AsyncSession, user_id: UUID, due_at: datetime, payload: PushPayload
    ) -> UUID:
        notification = await insert_notification(session, payload, due_at)
        session.add(PendingDelivery(notification_id=notification.id, user_id=user_id, next_attempt_at=due_at))
        self._sockets.emit_after_commit(session, [user_id], CHANGED_EVENT, NotificationReference(id=notification.id))
        return notification.id

    async def cancel_notification(self, session: AsyncSession, notification_id: UUID) -> None:
        statement = delete(PendingDelivery).filter_by(notification_id=notification_id)
        user_ids = (await session.exec(statement.returning(col(PendingDelivery.user_id)))).scalars().all()
        await session.exec(delete(Notification).filter_by(id=notification_id))
        self._sockets.emit_after_commit(session, user_ids, CHANGED_EVENT, NotificationReference(id=notification_id))

    async def send_notification(self, session: AsyncSession, user_ids: Sequence[UUID], payload: PushPayload) -> UUID:
        now = self._clock.get_time()
        notification = await insert_notification(session, payload, now)
        # One array parameter keeps this a single statement for any number of recipients.
        recipient_id = func.unnest(literal(user_ids, ARRAY(Uuid)))
        rows = select(literal(notification.id), recipient_id, literal(1), literal(now + RETRY_DELAY))
        columns = ["notification_id", "user_id", "attempt_count", "next_attempt_at"]
        await session.exec(insert(PendingDelivery).from_select(columns, rows))
        self._sockets.emit_after_commit(session, user_ids, DUE_EVENT, build_notification_output(notification, now))
        return notification.id
