from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.chat.models import ChatThread
from topset.chat.notifications import withdraw_notification
from topset.core.gateways import Gateways
from topset.core.schemas import Schema

# Tells a user's phones to fetch their thread list.
THREADS_CHANGED_EVENT = "threads:changed"


async def publish_reassignment(
    session: AsyncSession, gateways: Gateways, member_id: UUID, coach_id: UUID | None
) -> None:
    """Update the participants' phones, and withdraw earlier coaches' notifications, which contain message text."""
    user_ids = {member_id, coach_id} if coach_id else {member_id}
    for thread in (await session.exec(select(ChatThread).filter_by(member_id=member_id))).all():
        if thread.coach_id != coach_id:
            user_ids.add(thread.coach_id)
            await withdraw_notification(session, gateways.push, thread.id, member_id)
    gateways.sockets.emit_after_commit(session, user_ids, THREADS_CHANGED_EVENT, Schema())
