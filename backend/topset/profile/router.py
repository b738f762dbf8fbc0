from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Path

from topset.access.dependencies import CurrentUser
from topset.core.dependencies import AppSettings, RequestSession
from topset.images.routing import ImageUploadRoute
from topset.images.schemas import ImageInput, ImageSize
from topset.images.service import JpegResponse, build_image_response
from topset.memberships.dependencies import ClubToday
from topset.profile import avatars, service
from topset.profile.schemas import ProfileInput, ProfileOutput

router = APIRouter(tags=["profile"], route_class=ImageUploadRoute)


@router.get("/me")
async def get_profile(session: RequestSession, user: CurrentUser, settings: AppSettings) -> ProfileOutput:
    return await service.get_profile(session, user, settings)


@router.patch("/me")
async def update_profile(
    session: RequestSession, user: CurrentUser, settings: AppSettings, today: ClubToday, body: ProfileInput
) -> ProfileOutput:
    service.update_profile(user, body, today)
    return await service.get_profile(session, user, settings)


@router.put("/me/avatar")
async def replace_avatar(
    session: RequestSession, user: CurrentUser, settings: AppSettings, body: Annotated[ImageInput, File()]
) -> ProfileOutput:
    await avatars.replace_avatar(session, settings, user, body.file.file)
    return await service.get_profile(session, user, settings)


@router.delete("/me/avatar")
async def remove_avatar(session: RequestSession, user: CurrentUser, settings: AppSettings) -> ProfileOutput:
    await avatars.remove_avatar(session, settings, user)
    return await service.get_profile(session, user, settings)


@router.get("/users/{userId}/avatars/{imageId}", response_class=JpegResponse)
async def get_avatar(
    session: RequestSession,
    user: CurrentUser,
    settings: AppSettings,
    owner_id: Annotated[UUID, Path(alias="userId")],
    image_id: Annotated[UUID, Path(alias="imageId")],
    size: ImageSize = ImageSize.FULL,
) -> JpegResponse:
    await avatars.require_avatar_access(session, user, owner_id, image_id)
    return await build_image_response(settings, image_id, size)
