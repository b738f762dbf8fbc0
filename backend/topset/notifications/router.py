from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentUser
from topset.core.dependencies import AppGateways, CurrentTime, RequestSession
from topset.core.pagination import Cursor
from topset.notifications import service
from topset.notifications.schemas import NotificationPage, PushTokenInput

router = APIRouter(tags=["notifications"])


@router.get("/notifications")
async def list_notifications(
    session: RequestSession, user: CurrentUser, now: CurrentTime, cursor: Cursor = None
) -> NotificationPage:
    return await service.list_notifications(session, user.id, cursor, now)


@router.post("/notifications/{notification_id}/acknowledge", status_code=204)
async def acknowledge_notification(session: RequestSession, user: CurrentUser, notification_id: UUID) -> None:
    await service.acknowledge_notification(session, user.id, notification_id)


@router.post("/push-tokens", status_code=204)
async def register_push_token(
    session: RequestSession, user: CurrentUser, gateways: AppGateways, body: PushTokenInput
) -> None:
    await gateways.push.register_token(session, user.id, body.token, body.platform)
