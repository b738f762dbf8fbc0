from typing import Annotated
from uuid import UUID

from pydantic import Field, TypeAdapter
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.chat.access import require_open_thread, require_thread_access
from topset.chat.images import attach_image
from topset.chat.models import ChatThread, Message
from topset.chat.notifications import notify_recipient
from topset.chat.schemas import (
    MessageInput,
    MessageOutput,
    MessagePage,
    MessageReadInput,
    MessageReference,
    ReadReceiptOutput,
)
from topset.core.context import TransactionContext
from topset.core.errors import FieldError, InvalidInputError
from topset.core.pagination import Paginator
from topset.users.models import User

PAGE_SIZE = 40
# The range of a PostgreSQL integer.
SequenceNumber = Annotated[int, Field(ge=0, lt=2**31)]
MESSAGE_PAGINATOR = Paginator(
    [col(Message.sequence)], TypeAdapter(tuple[SequenceNumber]), PAGE_SIZE, is_descending=True
)


async def list_messages(session: AsyncSession, user: User, thread_id: UUID, cursor: str | None) -> MessagePage:
    await require_thread_access(session, user, thread_id)
    statement = select(Message).filter_by(thread_id=thread_id)
    messages, next_cursor = await MESSAGE_PAGINATOR.fetch_page(session, statement, cursor)
    return MessagePage(items=messages, next_cursor=next_cursor)


async def append_message(context: TransactionContext, thread: ChatThread, sender: User, body: MessageInput) -> Message:
    """Store and publish a new message. The caller holds the lock of `thread`."""
    session, gateways = context.session, context.gateways
    if body.image_path:
        await attach_image(session, sender, thread.id, body.image_path)
    notification_id = await notify_recipient(session, gateways.push, thread, sender, body.text)
    thread.last_sequence += 1
    message = Message(
        thread_id=thread.id,
        sequence=thread.last_sequence,
        sender_id=sender.id,
        client_id=body.client_id,
        text=body.text or None,
        image_path=body.image_path,
        # `context.now` precedes the lock, so its order could differ from that of `sequence`.
        sent_at=gateways.clock.get_time(),
        notification_id=notification_id,
    )
    session.add(message)
    output = MessageOutput.model_validate(message)
    gateways.sockets.emit_after_commit(session, [thread.member_id, thread.coach_id], "message:new", output)
    return message


async def send_message(context: TransactionContext, sender: User, body: MessageInput) -> MessageOutput:
    """A repeated `clientId` returns the stored message, even if the thread has closed since."""
    session = context.session
    thread, member = await require_thread_access(session, sender, body.thread_id, for_update=True)
    message = (await session.exec(select(Message).filter_by(sender_id=sender.id, client_id=body.client_id))).first()
    if message is None:
        require_open_thread(thread, member)
        message = await append_message(context, thread, sender, body)
    elif message.thread_id != thread.id:
        reason = f"clientId is already used in thread {message.thread_id}"
        raise InvalidInputError(FieldError(field="clientId", code="client_id_reused", message=reason))
    context.gateways.sockets.emit_after_commit(
        session, [sender.id], "message:delivered", MessageReference(id=message.id)
    )
    return MessageOutput.model_validate(message)


async def mark_messages_read(context: TransactionContext, reader: User, body: MessageReadInput) -> None:
    session, gateways = context.session, context.gateways
    thread, member = await require_thread_access(session, reader, body.thread_id, for_update=True)
    up_to_sequence = await session.scalar(select(Message.sequence).filter_by(id=body.up_to, thread_id=thread.id))
    if up_to_sequence is None:
        reason = f"upTo must identify a message of thread {thread.id}, got {body.up_to}"
        raise InvalidInputError(FieldError(field="upTo", code="message_unavailable", message=reason))

    statement = (
        update(Message)
        .filter_by(thread_id=thread.id, read_at=None)
        .where(col(Message.sender_id) != reader.id, col(Message.sequence) <= up_to_sequence)
        .values(read_at=context.now)
        .returning(Message)
    )
    read_messages = (await session.exec(statement)).scalars().all()
    if not read_messages:
        return
    newest_message = max(read_messages, key=lambda message: message.sequence)
    if newest_message.notification_id:
        await gateways.push.cancel_notification(session, newest_message.notification_id)
    receipt = ReadReceiptOutput(
        id=newest_message.id,
        thread_id=thread.id,
        reader_id=reader.id,
        up_to_sequence=up_to_sequence,
        read_at=context.now,
    )
    # The coach of a closed thread gets no event from it.
    user_ids = [member.id, thread.coach_id] if thread.coach_id == member.coach_id else [member.id]
    gateways.sockets.emit_after_commit(session, user_ids, "message:read", receipt)
