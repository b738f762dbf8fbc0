from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession


@dataclass(frozen=True)
class PushPayload:
    title: str
    body: str
    # The topset:// link that a tap opens.
    url: str
    # The notification is not delivered after this time. None selects the transport's default.
    expires_at: datetime | None = None


class PushGateway(Protocol):
    """Each call takes effect only if the transaction of `session` commits."""

    async def register_token(self, session: AsyncSession, user_id: UUID, token: str, platform: str) -> None:
        """Record that the app installation `token` belongs to `user_id`."""

    async def schedule_notification(
        self, session: AsyncSession, user_id: UUID, due_at: datetime, payload: PushPayload
    ) -> UUID:
        """Deliver `payload` at `due_at`, and return the notification's id."""

    async def cancel_notification(self, session: AsyncSession, notification_id: UUID) -> None:
        """Withdraw a notification from the users who have not received it. An unknown id is ignored."""

    async def send_notification(self, session: AsyncSession, user_ids: Sequence[UUID], payload: PushPayload) -> UUID:
        """Deliver `payload` now, and return the notification's id."""
