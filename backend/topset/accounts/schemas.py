from datetime import datetime
from enum import StrEnum
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from topset.core.fields import Email, Text
from topset.core.pagination import Page
from topset.core.schemas import Schema
from topset.memberships.schemas import MembershipInput, MembershipTermsOutput
from topset.users.models import MAX_NAME_LENGTH, Role


class AccountFilter(StrEnum):
    MEMBERS = "members"
    ACTIVE = "active"
    ENDING_SOON = "ending_soon"
    INACTIVE = "inactive"
    TEAM = "team"
    ACTIVE_COACHES = "active_coaches"


class InvitationStatus(StrEnum):
    SENT = "sent"
    UNSENT = "unsent"
    EXPIRED = "expired"


class AccountInput(Schema):
    role: Role
    name: Text = Field(min_length=1, max_length=MAX_NAME_LENGTH)
    email: Email
    membership: MembershipInput | None = None

    @model_validator(mode="after")
    def check_membership(self) -> Self:
        if (self.role is Role.MEMBER) != (self.membership is not None):
            raise ValueError(f"membership is required for role member and forbidden otherwise, got role {self.role}")
        return self


class AccountEmailInput(Schema):
    email: Email


class CoachAssignmentInput(Schema):
    coach_id: UUID | None


class CreatedAccountOutput(Schema):
    id: UUID


class InvitationOutput(Schema):
    status: InvitationStatus
    sent_at: datetime | None


class AccountIdentityOutput(Schema):
    id: UUID
    name: str
    avatar_url: str | None


class AccountSummaryOutput(AccountIdentityOutput):
    role: Role
    email: str
    is_active: bool
    membership: MembershipTermsOutput | None
    invitation: InvitationOutput | None = Field(description="Null once the user has set a password")


class AccountOutput(AccountSummaryOutput):
    phone: str | None
    emergency_contact: str | None
    coach: AccountIdentityOutput | None


class AccountPage(Page[AccountSummaryOutput]):
    """Ordered by name."""
