from datetime import datetime
from uuid import UUID

from pydantic import TypeAdapter
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.fields import Timestamp
from topset.core.pagination import Paginator
from topset.core.past_times import check_past_time
from topset.core.settings import Settings
from topset.images.service import delete_image, store_image
from topset.photos.models import ProgressPhoto
from topset.photos.schemas import PhotoEditInput, PhotoInput, PhotoOutput, PhotoPage

PHOTO_ORDER = (col(ProgressPhoto.taken_at), col(ProgressPhoto.id))
PHOTO_PAGINATOR = Paginator(PHOTO_ORDER, TypeAdapter(tuple[Timestamp, UUID]), page_size=60, is_descending=True)


async def list_photos(session: AsyncSession, member_id: UUID, cursor: str | None) -> PhotoPage:
    statement = select(ProgressPhoto).filter_by(member_id=member_id)
    photos, next_cursor = await PHOTO_PAGINATOR.fetch_page(session, statement, cursor)
    return PhotoPage(items=photos, next_cursor=next_cursor)


async def create_photo(
    session: AsyncSession, settings: Settings, member_id: UUID, body: PhotoInput, now: datetime
) -> PhotoOutput:
    taken_at = body.taken_at or now
    check_past_time("takenAt", taken_at, now)
    image = await store_image(session, settings, body.file.file)
    photo = ProgressPhoto(member_id=member_id, image_id=image.id, pose=body.pose, taken_at=taken_at)
    session.add(photo)
    return PhotoOutput.model_validate(photo)


def update_photo(photo: ProgressPhoto, body: PhotoEditInput, now: datetime) -> PhotoOutput:
    photo.sqlmodel_update(body.model_dump(exclude_none=True))
    check_past_time("takenAt", photo.taken_at, now)
    return PhotoOutput.model_validate(photo)


async def delete_photo(session: AsyncSession, settings: Settings, photo: ProgressPhoto) -> None:
    await session.delete(photo)
    delete_image(session, settings, photo.image_id)
