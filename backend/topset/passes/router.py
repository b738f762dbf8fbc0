from fastapi import APIRouter, Depends

from topset.access.dependencies import require_role
from topset.core.dependencies import CurrentTime, RequestSession
from topset.memberships.dependencies import ClubToday
from topset.passes import service
from topset.passes.schemas import PassVerificationInput, PassVerificationOutput
from topset.users.models import Role

router = APIRouter(tags=["passes"], dependencies=[Depends(require_role(Role.STAFF))])


@router.post("/passes/verify")
async def verify_pass(
    session: RequestSession, body: PassVerificationInput, today: ClubToday, now: CurrentTime
) -> PassVerificationOutput:
    return await service.verify_pass(session, body.pass_code, today, now)
