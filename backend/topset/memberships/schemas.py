from datetime import date

from topset.core.schemas import Schema
from topset.memberships.models import MembershipStatus


class MembershipOutput(Schema):
    plan_name: str
    start_date: date
    end_date: date | None
    status: MembershipStatus
    pass_code: str
