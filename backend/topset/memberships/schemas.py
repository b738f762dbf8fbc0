from datetime import date

from pydantic import Field, ValidationInfo, field_validator

from topset.core.fields import CalendarDate, Text
from topset.core.schemas import Schema
from topset.memberships.models import MembershipStatus


class MembershipInput(Schema):
    plan_name: Text = Field(min_length=1, max_length=80)
    start_date: CalendarDate
    end_date: CalendarDate | None
    status: MembershipStatus

    @field_validator("end_date")
    @classmethod
    def check_date_order(cls, end_date: date | None, info: ValidationInfo) -> date | None:
        start_date = info.data.get("start_date")
        if start_date and end_date and end_date < start_date:
            raise ValueError(f"endDate must not precede startDate {start_date}, got {end_date}")
        return end_date


class MembershipTermsOutput(Schema):
    plan_name: str
    start_date: date
    end_date: date | None
    status: MembershipStatus


class MembershipOutput(MembershipTermsOutput):
    pass_code: str
