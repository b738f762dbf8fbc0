from datetime import datetime
from uuid import UUID, uuid4

from sqlmodel import Field

from topset.core.tables import TableModel


class TokenFamily(TableModel, table=True):
    """The sequence of refresh tokens that one sign-in starts. Deleting the row revokes them all."""

    __tablename__ = "token_families"

    id: UUID = Field(default_factory=uuid4, primary_key=True)
    user_id: UUID = Field(foreign_key="users.id", index=True)
    last_used_generation: int = 0
    expires_at: datetime


class RateLimitWindow(TableModel, table=True):
    __tablename__ = "rate_limit_windows"

    action: str = Field(primary_key=True)
    subject: str = Field(primary_key=True)
    attempt_count: int
    expires_at: datetime = Field(index=True)
