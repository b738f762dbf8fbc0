from topset.core.schemas import Schema
from topset.memberships.schemas import MembershipOutput
from topset.users.schemas import UserOutput


class ClubOutput(Schema):
    name: str
    time_zone: str


class ProfileOutput(UserOutput):
    club: ClubOutput
    membership: MembershipOutput | None
