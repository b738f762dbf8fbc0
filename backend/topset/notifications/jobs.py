import logging
from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import case, tuple_
from sqlmodel import col, delete, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.context import TransactionContext
from topset.notifications.gateway import DUE_EVENT, RETRY_DELAY
from topset.notifications.models import Notification, PendingDelivery, PushToken
from topset.notifications.service import build_notification_output
from topset.realtime.models import SocketConnection

logger = logging.getLogger(__name__)

MAX_RETRY_COUNT = 3
MAX_ATTEMPT_COUNT = 1 + MAX_RETRY_COUNT
PUSH_TOKEN_LIFETIME = timedelta(days=90)


async def claim_due_deliveries(session: AsyncSession, now: datetime) -> list[tuple[UUID, UUID, int]]:
    """Count an attempt for each due delivery. Return (notification id, user id, attempt count) for connected users.

    A user with no socket gets no further attempt, because the phone fetches its notifications when it connects.
    """
    key_columns = col(PendingDelivery.notification_id), col(PendingDelivery.user_id)
    due_keys = select(*key_columns).where(col(PendingDelivery.next_attempt_at) <= now).with_for_update(skip_locked=True)
    connected_user_ids = select(SocketConnection.user_id)
    attempt_count = col(PendingDelivery.attempt_count)
    is_emitted = col(PendingDelivery.user_id).in_(connected_user_ids) & (attempt_count < MAX_ATTEMPT_COUNT)
    claimed = (
        update(PendingDelivery)
        .where(tuple_(*key_columns).in_(due_keys))
        .values(attempt_count=attempt_count + 1, next_attempt_at=case((is_emitted, now + RETRY_DELAY)))
        .returning(*key_columns, attempt_count)
        .cte()
    )
    statement = select(claimed.c.notification_id, claimed.c.user_id, claimed.c.attempt_count)
    return list(await session.exec(statement.where(claimed.c.user_id.in_(connected_user_ids))))


async def emit_due_notifications(context: TransactionContext) -> None:
    session, now = context.session, context.now
    recipient_ids: dict[UUID, list[UUID]] = defaultdict(list)
    for notification_id, user_id, attempt_count in await claim_due_deliveries(session, now):
        if attempt_count <= MAX_ATTEMPT_COUNT:
            recipient_ids[notification_id].append(user_id)
        else:
            message = "User %s did not acknowledge notification %s after %d retries"
            logger.warning(message, user_id, notification_id, MAX_RETRY_COUNT)

    statement = select(Notification).where(col(Notification.id).in_(list(recipient_ids)), Notification.expires_at > now)
    for notification in await session.exec(statement):
        output = build_notification_output(notification, now)
        context.gateways.sockets.emit_after_commit(session, recipient_ids[notification.id], DUE_EVENT, output)


async def prune_notifications(context: TransactionContext) -> None:
    await context.session.exec(delete(Notification).where(col(Notification.expires_at) <= context.now))
    await context.session.exec(delete(PushToken).where(col(PushToken.updated_at) <= context.now - PUSH_TOKEN_LIFETIME))
