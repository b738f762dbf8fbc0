from datetime import date, datetime
from uuid import UUID

from topset.core.schemas import Schema
from topset.users.models import Role


class UserOutput(Schema):
    id: UUID
    role: Role
    name: str
    email: str
    phone: str | None
    birth_date: date | None
    emergency_contact: str | None
    avatar_url: str | None
    coach_id: UUID | None
    created_at: datetime
