from datetime import date
from uuid import UUID

from fastapi import APIRouter

from test.factories.users import PASSWORD, create_user
from topset.core.dependencies import AppDatabase, CurrentTime
from topset.core.schemas import Schema
from topset.memberships.models import MembershipStatus
from topset.users.models import Role

router = APIRouter()


class MembershipOverrides(Schema):
    plan_name: str | None = None
    start_date: date | None = None
    end_date: date | None = None
    status: MembershipStatus | None = None


class UserOverrides(Schema):
    role: Role
    name: str | None = None
    coach_id: UUID | None = None
    membership: MembershipOverrides | None = None


@router.post("/users")
async def create_test_user(database: AppDatabase, body: UserOverrides, now: CurrentTime):
    user = await create_user(database, created_at=now, **body.model_dump(exclude_none=True))
    return {"id": user.id, "name": user.name, "email": user.email, "password": PASSWORD}
