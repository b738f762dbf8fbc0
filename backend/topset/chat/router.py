from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, File, Query

from topset.access.dependencies import CurrentUser
from topset.chat import images, messages, threads
from topset.chat.schemas import ChatImageOutput, MessagePage, ThreadPage
from topset.core.dependencies import AppSettings, CurrentTime, RequestSession
from topset.core.pagination import Cursor
from topset.images.routing import ImageUploadRoute
from topset.images.schemas import ImageInput, ImageSize
from topset.images.service import JpegResponse, build_image_response

router = APIRouter(tags=["chat"], route_class=ImageUploadRoute)

MemberFilter = Annotated[UUID | None, Query(alias="memberId", description="Limits a coach's list to one client")]


@router.get("/threads")
async def list_threads(
    session: RequestSession, user: CurrentUser, member_id: MemberFilter = None, cursor: Cursor = None
) -> ThreadPage:
    return await threads.list_threads(session, user, member_id, cursor)


@router.get("/threads/{thread_id}/messages")
async def list_messages(
    session: RequestSession, user: CurrentUser, thread_id: UUID, cursor: Cursor = None
) -> MessagePage:
    return await messages.list_messages(session, user, thread_id, cursor)


@router.post("/threads/{thread_id}/images", status_code=201)
async def upload_chat_image(
    session: RequestSession,
    user: CurrentUser,
    settings: AppSettings,
    now: CurrentTime,
    thread_id: UUID,
    body: Annotated[ImageInput, File()],
) -> ChatImageOutput:
    image_path = await images.upload_image(session, settings, user, thread_id, body.file.file, now)
    return ChatImageOutput(image_path=image_path)


@router.get("/threads/{thread_id}/images/{image_id}", response_class=JpegResponse)
async def get_chat_image(
    session: RequestSession,
    user: CurrentUser,
    settings: AppSettings,
    thread_id: UUID,
    image_id: UUID,
    size: ImageSize = ImageSize.FULL,
) -> JpegResponse:
    await images.require_image_access(session, user, thread_id, image_id)
    return await build_image_response(settings, image_id, size)
