from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import ColumnElement, func, literal
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.access.service import require_member_access
from topset.chat.models import ChatThread, Message
from topset.chat.schemas import ParticipantOutput, ThreadOutput, ThreadPage
from topset.core.pagination import Paginator
from topset.users.models import Role, User

THREAD_PAGINATOR = Paginator([col(ChatThread.id)], TypeAdapter(tuple[UUID]), page_size=200)


async def create_missing_threads(session: AsyncSession, member_filter: ColumnElement[bool]) -> None:
    """Give each assigned pair a thread, so that the app has a `threadId` before the first message."""
    has_thread = (
        select(ChatThread).where(ChatThread.member_id == User.id, ChatThread.coach_id == User.coach_id).exists()
    )
    rows = (
        select(func.gen_random_uuid(), col(User.id), col(User.coach_id), literal(0))
        .where(member_filter, col(User.coach_id).is_not(None), ~has_thread)
        # A fixed order prevents a deadlock between concurrent inserts.
        .order_by(col(User.id))
    )
    columns = ["id", "member_id", "coach_id", "last_sequence"]
    await session.exec(insert(ChatThread).from_select(columns, rows).on_conflict_do_nothing())


def build_thread_output(
    user: User, thread: ChatThread, peer: User, last_message: Message | None, unread_count: int
) -> ThreadOutput:
    member = user if user.id == thread.member_id else peer
    is_open = member.coach_id == thread.coach_id
    return ThreadOutput(
        id=thread.id,
        member_id=thread.member_id,
        coach_id=thread.coach_id,
        # A member has no access to the avatar of an earlier coach.
        peer=ParticipantOutput(id=peer.id, name=peer.name, avatar_url=peer.avatar_url if is_open else None),
        is_open=is_open,
        last_message=last_message,
        unread_count=unread_count,
    )


async def summarize_threads(session: AsyncSession, user: User, thread_ids: list[UUID]) -> list[ThreadOutput]:
    peer_id = ChatThread.member_id if user.role is Role.COACH else ChatThread.coach_id
    last_message = aliased(Message)
    is_last_message = (col(last_message.thread_id) == ChatThread.id) & (
        col(last_message.sequence) == ChatThread.last_sequence
    )
    unread_count = select(func.count()).where(
        Message.thread_id == ChatThread.id, Message.sender_id == peer_id, col(Message.read_at).is_(None)
    )
    statement = (
        select(ChatThread, User, last_message, unread_count.scalar_subquery())
        .select_from(ChatThread)
        .join(User, col(User.id) == peer_id)
        .outerjoin(last_message, is_last_message)
        .where(col(ChatThread.id).in_(thread_ids))
        .order_by(col(ChatThread.id))
    )
    return [build_thread_output(user, *row) for row in await session.exec(statement)]


async def list_threads(session: AsyncSession, user: User, member_id: UUID | None, cursor: str | None) -> ThreadPage:
    """List a member's open and closed threads, or a coach's open ones. `member_id` selects one client."""
    if user.role is Role.COACH and member_id is None:
        member_filter = col(User.coach_id) == user.id
    else:
        member = await require_member_access(session, user, member_id or user.id)
        member_filter = col(User.id) == member.id
    await create_missing_threads(session, member_filter)

    statement = select(ChatThread).join(User, col(User.id) == ChatThread.member_id).where(member_filter)
    if user.role is Role.COACH:
        statement = statement.where(ChatThread.coach_id == user.id)
    threads, next_cursor = await THREAD_PAGINATOR.fetch_page(session, statement, cursor)
    items = await summarize_threads(session, user, [thread.id for thread in threads])
    return ThreadPage(items=items, next_cursor=next_cursor)
