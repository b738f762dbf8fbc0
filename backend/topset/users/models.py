import secrets
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Field

from topset.core.tables import TableModel, build_enum_column


class Role(StrEnum):
    MEMBER = "member"
    COACH = "coach"
    STAFF = "staff"


def generate_auth_subject() -> str:
    return secrets.token_urlsafe(16)


class User(TableModel, table=True):
    __tablename__ = "users"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    # The `sub` claim of the user's tokens. Replacing it revokes every access and refresh token.
    auth_subject: str = Field(default_factory=generate_auth_subject, unique=True)
    role: Role = Field(sa_column=build_enum_column(Role))
    name: str
    email: str = Field(unique=True)
    # None until the user accepts the invitation.
    password_hash: str | None = Field(default=None, repr=False)
    is_active: bool = True
    phone: str | None = None
    birth_date: date | None = None
    emergency_contact: str | None = None
    avatar_url: str | None = None
    coach_id: UUID | None = Field(default=None, foreign_key="users.id", index=True)
    created_at: datetime
