from typing import Annotated

from pydantic import AfterValidator, Field

from topset.auth.passwords import MAX_PASSWORD_BYTES
from topset.core.fields import Email, Text
from topset.core.schemas import Schema
from topset.profile.schemas import ProfileOutput


def check_password_size(password: str) -> str:
    byte_count = len(password.encode())
    if byte_count > MAX_PASSWORD_BYTES:
        raise ValueError(f"password must be at most {MAX_PASSWORD_BYTES} bytes in UTF-8, got {byte_count}")
    return password


Password = Annotated[str, Field(min_length=1, max_length=MAX_PASSWORD_BYTES), AfterValidator(check_password_size)]
NewPassword = Annotated[str, Field(min_length=8, max_length=MAX_PASSWORD_BYTES), AfterValidator(check_password_size)]


class LoginInput(Schema):
    email: Email
    password: Password


class RefreshTokenInput(Schema):
    refresh_token: Text = Field(max_length=1000)


class TokenPairOutput(Schema):
    access_token: str
    refresh_token: str


class LoginOutput(TokenPairOutput):
    user: ProfileOutput
