from datetime import datetime
from typing import BinaryIO
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.chat.access import require_open_thread, require_thread_access
from topset.chat.models import ChatImage
from topset.core.errors import FieldError, InvalidInputError, NotFoundError
from topset.core.settings import Settings
from topset.images.service import store_image
from topset.users.models import User


async def upload_image(
    session: AsyncSession, settings: Settings, user: User, thread_id: UUID, file: BinaryIO, now: datetime
) -> str:
    """Store `file` and return the `imagePath` for a message of `user` in this thread."""
    thread, member = await require_thread_access(session, user, thread_id)
    require_open_thread(thread, member)
    image = await store_image(session, settings, file)
    path = f"/threads/{thread_id}/images/{image.id}"
    session.add(ChatImage(id=image.id, path=path, thread_id=thread_id, uploader_id=user.id, uploaded_at=now))
    return path


async def attach_image(session: AsyncSession, sender: User, thread_id: UUID, path: str) -> None:
    statement = select(ChatImage).filter_by(path=path, thread_id=thread_id, uploader_id=sender.id)
    # The lock excludes the job that deletes unattached images.
    image = (await session.exec(statement.with_for_update())).first()
    if image is None:
        message = f"imagePath must be an upload of the sender to thread {thread_id}"
        raise InvalidInputError(FieldError(field="imagePath", code="image_unavailable", message=message))
    image.is_attached = True


async def require_image_access(session: AsyncSession, user: User, thread_id: UUID, image_id: UUID) -> None:
    await require_thread_access(session, user, thread_id)
    image = await session.get(ChatImage, image_id)
    if image is None or image.thread_id != thread_id or not (image.is_attached or image.uploader_id == user.id):
        raise NotFoundError(f"Image {image_id} is not in thread {thread_id}")
