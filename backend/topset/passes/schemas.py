from enum import StrEnum

from pydantic import Field

from topset.accounts.schemas import AccountSummaryOutput
from topset.core.fields import Text
from topset.core.schemas import Schema
from topset.memberships.models import PASS_CODE_LENGTH


class RejectionReason(StrEnum):
    UNKNOWN_CODE = "unknown_code"
    DEACTIVATED = "deactivated"
    FROZEN = "frozen"
    EXPIRED = "expired"
    CANCELLED = "cancelled"


class PassVerificationInput(Schema):
    pass_code: Text = Field(min_length=PASS_CODE_LENGTH, max_length=PASS_CODE_LENGTH)


class PassVerificationOutput(Schema):
    is_valid: bool
    reason: RejectionReason | None
    member: AccountSummaryOutput | None
