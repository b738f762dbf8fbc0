from fastapi import APIRouter

from topset.access.dependencies import RequestedMember
from topset.core.dependencies import RequestSession
from topset.core.pagination import Cursor
from topset.personal_bests import service
from topset.personal_bests.schemas import PersonalBestPage

router = APIRouter(tags=["personal bests"])


@router.get("/personal-bests")
async def list_personal_bests(
    session: RequestSession, member: RequestedMember, cursor: Cursor = None
) -> PersonalBestPage:
    return await service.list_personal_bests(session, member.id, cursor)
