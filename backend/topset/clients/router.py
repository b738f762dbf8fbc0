from uuid import UUID

from fastapi import APIRouter

from topset.access.dependencies import CurrentCoach
from topset.access.service import require_member_access
from topset.clients import service
from topset.clients.schemas import ClientOutput, ClientPage
from topset.core.dependencies import CurrentTime, RequestSession
from topset.core.pagination import Cursor

router = APIRouter(tags=["clients"])


@router.get("/clients")
async def list_clients(
    session: RequestSession, coach: CurrentCoach, now: CurrentTime, cursor: Cursor = None
) -> ClientPage:
    return await service.list_clients(session, coach.id, cursor, now)


@router.get("/clients/{id}")
async def get_client(session: RequestSession, coach: CurrentCoach, id: UUID, now: CurrentTime) -> ClientOutput:
    [client] = await service.summarize_clients(session, [await require_member_access(session, coach, id)], now)
    return client
