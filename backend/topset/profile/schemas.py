from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from topset.core.fields import MIN_YEAR, Text
from topset.core.schemas import Schema
from topset.memberships.schemas import MembershipOutput
from topset.users.models import MAX_NAME_LENGTH
from topset.users.schemas import UserOutput


class ClubOutput(Schema):
    name: str
    time_zone: str


class AssignedCoachOutput(Schema):
    id: UUID
    name: str
    avatar_url: str | None


class ProfileOutput(UserOutput):
    club: ClubOutput
    membership: MembershipOutput | None
    coach: AssignedCoachOutput | None


class ProfileInput(Schema):
    """An omitted field keeps its value. Null clears any field except `name`."""

    name: Text = Field(default_factory=str, min_length=1, max_length=MAX_NAME_LENGTH)
    phone: Annotated[Text, Field(min_length=1, max_length=30)] | None = None
    birth_date: Annotated[date, Field(ge=date(MIN_YEAR, 1, 1))] | None = None
    emergency_contact: Annotated[Text, Field(min_length=1, max_length=200)] | None = None
