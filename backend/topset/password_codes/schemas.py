from pydantic import Field

from topset.auth.schemas import NewPassword
from topset.core.fields import Email, Text
from topset.core.schemas import Schema

MAX_CODE_INPUT_LENGTH = 100


class PasswordResetInput(Schema):
    email: Email


class SetPasswordInput(Schema):
    code: Text = Field(min_length=1, max_length=MAX_CODE_INPUT_LENGTH)
    password: NewPassword
