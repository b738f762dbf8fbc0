from fastapi import APIRouter

from topset.access.dependencies import CurrentCoach, RequestedMember
from topset.core.dependencies import RequestSession
from topset.core.pagination import Cursor
from topset.nutrition_targets import service
from topset.nutrition_targets.schemas import NutritionTargetInput, NutritionTargetOutput, NutritionTargetPage

router = APIRouter(tags=["nutrition"])


@router.get("/nutrition-targets")
async def list_nutrition_targets(
    session: RequestSession, member: RequestedMember, cursor: Cursor = None
) -> NutritionTargetPage:
    return await service.list_targets(session, member.id, cursor)


@router.post("/nutrition-targets", status_code=201)
async def set_nutrition_target(
    session: RequestSession, coach: CurrentCoach, body: NutritionTargetInput
) -> NutritionTargetOutput:
    """Replaces the member's target with the same `validFrom`, if there is one."""
    return await service.set_target(session, coach, body)
