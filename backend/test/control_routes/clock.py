from datetime import UTC, datetime

from fastapi import APIRouter

from topset.core.dependencies import AppGateways
from topset.core.fields import Timestamp
from topset.core.schemas import Schema

router = APIRouter()


class ClockInput(Schema):
    now: Timestamp | None


@router.put("/clock", status_code=204)
async def set_clock(gateways: AppGateways, body: ClockInput):
    gateways.clock.set_time(body.now or datetime.now(UTC))
