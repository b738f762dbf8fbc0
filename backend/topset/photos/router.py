from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File

from topset.access.dependencies import CurrentMember, CurrentUser, RequestedMember
from topset.access.records import get_member_record
from topset.core.dependencies import AppSettings, CurrentTime, RequestSession
from topset.core.pagination import Cursor
from topset.images.routing import ImageUploadRoute
from topset.images.schemas import ImageSize
from topset.images.service import JpegResponse, build_image_response
from topset.photos import service
from topset.photos.models import ProgressPhoto
from topset.photos.schemas import PhotoEditInput, PhotoInput, PhotoOutput, PhotoPage

router = APIRouter(tags=["photos"], route_class=ImageUploadRoute)


@router.get("/photos")
async def list_photos(session: RequestSession, member: RequestedMember, cursor: Cursor = None) -> PhotoPage:
    return await service.list_photos(session, member.id, cursor)


@router.post("/photos", status_code=201)
async def create_photo(
    session: RequestSession,
    member: CurrentMember,
    settings: AppSettings,
    now: CurrentTime,
    body: Annotated[PhotoInput, File()],
) -> PhotoOutput:
    return await service.create_photo(session, settings, member.id, body, now)


@router.get("/photos/{id}/file", response_class=JpegResponse)
async def get_photo_file(
    session: RequestSession, user: CurrentUser, settings: AppSettings, id: UUID, size: ImageSize = ImageSize.FULL
) -> JpegResponse:
    photo = await get_member_record(session, user, ProgressPhoto, id)
    return await build_image_response(settings, photo.image_id, size)


@router.patch("/photos/{id}")
async def update_photo(
    session: RequestSession, member: CurrentMember, now: CurrentTime, id: UUID, body: PhotoEditInput
) -> PhotoOutput:
    photo = await get_member_record(session, member, ProgressPhoto, id, for_update=True)
    return service.update_photo(photo, body, now)


@router.delete("/photos/{id}", status_code=204)
async def delete_photo(session: RequestSession, member: CurrentMember, settings: AppSettings, id: UUID) -> None:
    photo = await get_member_record(session, member, ProgressPhoto, id, for_update=True)
    await service.delete_photo(session, settings, photo)
