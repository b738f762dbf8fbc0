from datetime import datetime
from uuid import UUID

from sqlmodel import Field

from topset.core.tables import TableModel


class PasswordCode(TableModel, table=True):
    """A user's latest invitation or password reset code. Issuing another replaces it."""

    __tablename__ = "password_codes"

    user_id: UUID = Field(foreign_key="users.id", primary_key=True)
    code_hash: str = Field(unique=True, repr=False)
    expires_at: datetime
    # None until the mail server has accepted the mail.
    sent_at: datetime | None = None
    used_at: datetime | None = None
