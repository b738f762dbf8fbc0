import secrets
from datetime import date, datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlmodel import Column, Computed, Field, Index, Text

from topset.core.tables import TableModel, build_enum_column

MAX_NAME_LENGTH = 100


class Role(StrEnum):
    MEMBER = "member"
    COACH = "coach"
    STAFF = "staff"


def generate_auth_subject() -> str:
    return secrets.token_urlsafe(16)


class User(TableModel, table=True):
    __tablename__ = "users"
    __table_args__ = (
        Index("ix_users_role", "role"),
        Index("ix_users_search_text_id", "search_text", "id", postgresql_include=["role", "is_active"]),
        Index(
            "ix_users_search_trigrams",
            "search_text",
            postgresql_using="gin",
            postgresql_ops={"search_text": "gin_trgm_ops"},
        ),
    )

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
    # The search and sort key of the staff's member list, maintained by PostgreSQL.
    search_text: str | None = Field(
        default=None,
        exclude=True,
        sa_column=Column(Text(collation="C"), Computed("fold_text(name || ' ' || email)", persisted=True)),
    )
