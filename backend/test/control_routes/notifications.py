from uuid import UUID

from fastapi import APIRouter

from topset.core.dependencies import AppGateways, RequestSession
from topset.core.fields import Timestamp
from topset.core.push import PushPayload
from topset.core.schemas import Schema

router = APIRouter()


class ScheduledNotificationInput(Schema):
    user_id: UUID
    due_at: Timestamp
    payload: PushPayload


@router.post("/notifications")
async def schedule_test_notification(session: RequestSession, gateways: AppGateways, body: ScheduledNotificationInput):
    return {"id": await gateways.push.schedule_notification(session, body.user_id, body.due_at, body.payload)}


@router.delete("/notifications/{notification_id}", status_code=204)
async def cancel_test_notification(session: RequestSession, gateways: AppGateways, notification_id: UUID):
    await gateways.push.cancel_notification(session, notification_id)
