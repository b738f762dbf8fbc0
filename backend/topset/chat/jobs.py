from datetime import timedelta

from sqlmodel import col, delete

from topset.chat.models import ChatImage
from topset.core.context import TransactionContext
from topset.images.service import delete_image

UNATTACHED_IMAGE_LIFETIME = timedelta(days=1)


async def prune_unattached_images(context: TransactionContext) -> None:
    is_expired = col(ChatImage.uploaded_at) <= context.now - UNATTACHED_IMAGE_LIFETIME
    statement = delete(ChatImage).where(~col(ChatImage.is_attached), is_expired).returning(col(ChatImage.id))
    for image_id in (await context.session.exec(statement)).scalars():
        delete_image(context.session, context.settings, image_id)
