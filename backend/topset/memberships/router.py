from uuid import UUID

from fastapi import APIRouter, Depends

from topset.access.dependencies import require_role
from topset.core.dependencies import RequestSession
from topset.memberships import service
from topset.memberships.schemas import MembershipInput
from topset.users.models import Role

router = APIRouter(tags=["memberships"], dependencies=[Depends(require_role(Role.STAFF))])


@router.put("/users/{user_id}/membership", status_code=204)
async def update_membership(session: RequestSession, user_id: UUID, body: MembershipInput) -> None:
    await service.update_membership(session, user_id, body)


@router.post("/users/{user_id}/pass-code", status_code=204)
async def rotate_pass_code(session: RequestSession, user_id: UUID) -> None:
    await service.rotate_pass_code(session, user_id)
