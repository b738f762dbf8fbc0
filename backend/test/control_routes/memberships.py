from uuid import UUID

from fastapi import APIRouter

from test.control_routes.users import MembershipOverrides
from topset.core.dependencies import RequestSession
from topset.memberships.service import find_membership

router = APIRouter()


@router.patch("/memberships/{member_id}", status_code=204)
async def update_test_membership(session: RequestSession, member_id: UUID, body: MembershipOverrides):
    (await find_membership(session, member_id)).sqlmodel_update(body.model_dump(exclude_unset=True))
