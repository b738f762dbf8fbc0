from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from topset.core.dependencies import RequestSession
from topset.core.schemas import Schema

router = APIRouter(tags=["health"])


class HealthOutput(Schema):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: RequestSession) -> HealthOutput:
    """200 when the database answers, otherwise 503."""
    await session.exec(select(1))
    return HealthOutput(status="ok")
