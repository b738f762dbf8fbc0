from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentStaff, CurrentUser
from topset.announcements import editing, service
from topset.announcements.models import Announcement
from topset.announcements.schemas import (
    AnnouncementInput,
    AnnouncementOutput,
    AnnouncementPage,
    StaffAnnouncementOutput,
    StaffAnnouncementPage,
)
from topset.core.dependencies import AppGateways, CurrentTime, RequestSession
from topset.core.pagination import Cursor

router = APIRouter(tags=["announcements"])


@router.get("/announcements")
async def list_announcements(session: RequestSession, user: CurrentUser, cursor: Cursor = None) -> AnnouncementPage:
    return await service.list_announcements(session, user.id, cursor)


@router.get("/announcements/{announcement_id}")
async def get_announcement(session: RequestSession, user: CurrentUser, announcement_id: UUID) -> AnnouncementOutput:
    return await service.get_announcement(session, user.id, announcement_id)


@router.post("/announcements/{announcement_id}/read", status_code=204)
async def mark_announcement_read(
    session: RequestSession, user: CurrentUser, announcement_id: UUID, now: CurrentTime
) -> None:
    await service.mark_announcement_read(session, user.id, announcement_id, now)


@router.get("/staff/announcements")
async def list_staff_announcements(
    session: RequestSession, _staff: CurrentStaff, cursor: Cursor = None
) -> StaffAnnouncementPage:
    return await editing.list_staff_announcements(session, cursor)


@router.post("/announcements", status_code=201)
async def create_announcement(
    session: RequestSession, staff: CurrentStaff, gateways: AppGateways, body: AnnouncementInput, now: CurrentTime
) -> StaffAnnouncementOutput:
    announcement = Announcement(author_id=staff.id, title=body.title, body=body.body, created_at=now)
    return await editing.save_announcement(session, gateways.push, announcement, body, now)


@router.put("/announcements/{announcement_id}")
async def update_announcement(
    session: RequestSession,
    _staff: CurrentStaff,
    gateways: AppGateways,
    announcement_id: UUID,
    body: AnnouncementInput,
    now: CurrentTime,
) -> StaffAnnouncementOutput:
    announcement = await editing.lock_announcement(session, announcement_id)
    return await editing.save_announcement(session, gateways.push, announcement, body, now)


@router.delete("/announcements/{announcement_id}", status_code=204)
async def delete_announcement(
    session: RequestSession, _staff: CurrentStaff, gateways: AppGateways, announcement_id: UUID
) -> None:
    await editing.delete_announcement(session, gateways.push, announcement_id)
