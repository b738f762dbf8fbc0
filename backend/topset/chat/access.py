from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import require_member_access
from topset.chat.errors import ThreadClosedError
from topset.chat.models import ChatThread
from topset.core.errors import AccessDeniedError
from topset.users.models import User


async def require_thread_access(
    session: AsyncSession, user: User, thread_id: UUID, *, for_update: bool = False
) -> tuple[ChatThread, User]:
    """Return the thread and its member. The member always has access, and the thread's coach only while assigned.

    `for_update` locks both rows, which serializes the thread's writes with each other and with a reassignment.
    """
    statement = (
        select(ChatThread, User)
        .join(User, col(User.id) == ChatThread.member_id)
        .where(ChatThread.id == thread_id, (ChatThread.member_id == user.id) | (ChatThread.coach_id == user.id))
    )
    if for_update:
        statement = statement.with_for_update(key_share=True).execution_options(populate_existing=True)
    row = (await session.exec(statement)).first()
    if row is None:
        raise AccessDeniedError(f"threadId must identify a thread of user {user.id}, got {thread_id}")
    thread, member = row
    await require_member_access(session, user, member.id)
    return thread, member


def require_open_thread(thread: ChatThread, member: User) -> None:
    if thread.coach_id != member.coach_id:
        raise ThreadClosedError(f"Thread {thread.id} is read-only, because its coach is no longer assigned")
