import secrets
from datetime import date
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import Index
from sqlmodel import Field

from topset.core.tables import TableModel, build_enum_column

PASS_CODE_LENGTH = 32


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    FROZEN = "frozen"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


def generate_pass_code() -> str:
    return secrets.token_hex(PASS_CODE_LENGTH // 2)


class Membership(TableModel, table=True):
    __tablename__ = "memberships"
    __table_args__ = (Index("ix_memberships_validity", "member_id", postgresql_include=["status", "end_date"]),)

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    member_id: UUID = Field(foreign_key="users.id", unique=True)
    plan_name: str
    start_date: date
    end_date: date | None = Field(default=None, index=True)
    status: MembershipStatus = Field(sa_column=build_enum_column(MembershipStatus))
    pass_code: str = Field(default_factory=generate_pass_code, max_length=PASS_CODE_LENGTH, unique=True)
