from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.clock import Clock
from topset.core.push import PushPayload


@dataclass
class RecordedNotification:
    user_ids: Sequence[UUID]
    due_at: datetime
    payload: PushPayload
    is_cancelled: bool = False


class FakePushGateway:
    """A `PushGateway` that records calls in memory. A notification fires when `clock` reaches its due time."""

    def __init__(self, clock: Clock) -> None:
        self._clock = clock
        self.tokens: dict[str, tuple[UUID, str]] = {}
        self.notifications: dict[UUID, RecordedNotification] = {}

    async def register_token(self, session: AsyncSession, user_id: UUID, token: str, platform: str) -> None:
        self.tokens[token] = (user_id, platform)

    async def schedule_notification(
        self, session: AsyncSession, user_id: UUID, due_at: datetime, payload: PushPayload
    ) -> UUID:
        return self._record_notification(RecordedNotification([user_id], due_at, payload))

    async def cancel_notification(self, session: AsyncSession, notification_id: UUID) -> None:
        notification = self.notifications.get(notification_id)
        if notification and notification.due_at > self._clock.get_time():
            notification.is_cancelled = True

    async def send_notification(self, session: AsyncSession, user_ids: Sequence[UUID], payload: PushPayload) -> UUID:
        return self._record_notification(RecordedNotification(user_ids, self._clock.get_time(), payload))

    def list_fired_notifications(self) -> list[RecordedNotification]:
        now = self._clock.get_time()
        return [item for item in self.notifications.values() if item.due_at <= now and not item.is_cancelled]

    def _record_notification(self, notification: RecordedNotification) -> UUID:
        notification_id = uuid4()
        self.notifications[notification_id] = notification
        return notification_id
