from datetime import date
from typing import Annotated

from pydantic import Field, ValidationInfo, field_validator

from topset.core.fields import MAX_YEAR, MIN_YEAR, Text
from topset.core.schemas import Schema
from topset.memberships.models import MembershipStatus

MembershipDate = Annotated[date, Field(ge=date(MIN_YEAR, 1, 1), le=date(MAX_YEAR, 12, 31))]


class MembershipInput(Schema):
    plan_name: Text = Field(min_length=1, max_length=80)
    start_date: MembershipDate
    end_date: MembershipDate | None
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
