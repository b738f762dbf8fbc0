"""Each recipient has at most one pending notification per thread, for the newest unread message.

The server tracks no presence, because a suspended or disconnected phone cannot report that it has left a thread.
The phone that is displaying the thread suppresses the notification instead.
"""

from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.chat.models import ChatThread, Message
from topset.core.push import PushGateway, PushPayload
from topset.users.models import User


async def withdraw_notification(session: AsyncSession, push: PushGateway, thread_id: UUID, sender_id: UUID) -> None:
    statement = select(Message.notification_id).filter_by(thread_id=thread_id, sender_id=sender_id, read_at=None)
    if notification_id := await session.scalar(statement.order_by(col(Message.sequence).desc()).limit(1)):
        await push.cancel_notification(session, notification_id)


async def notify_recipient(
    session: AsyncSession, push: PushGateway, thread: ChatThread, sender: User, text: str | None
) -> UUID:
    """Replace the notification of the sender's previous message, and return the new one's id."""
    await withdraw_notification(session, push, thread.id, sender.id)
    if sender.id == thread.member_id:
        recipient_id, url = thread.coach_id, f"topset://clients/{thread.member_id}/chat"
    else:
        recipient_id, url = thread.member_id, "topset://chat"
    return await push.send_notification(session, [recipient_id], PushPayload(sender.name, text or "Sent a photo", url))
