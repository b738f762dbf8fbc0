from datetime import datetime, timedelta
from typing import Literal, TypeVar

from jose import JWTError, jwt
from pydantic import BaseModel, ValidationError

from topset.core.errors import InvalidTokenError
from topset.core.settings import Settings
from topset.users.models import User

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


class Claims(BaseModel):
    sub: str
    exp: int


class AccessClaims(Claims):
    type: Literal["access"]


ClaimsT = TypeVar("ClaimsT", bound=Claims)


def encode_token(claims: Claims, settings: Settings) -> str:
    return jwt.encode(claims.model_dump(mode="json"), settings.secret_key.get_secret_value(), ALGORITHM)


def decode_token(token: str, claims_class: type[ClaimsT], settings: Settings, now: datetime) -> ClaimsT:
    try:
        # python-jose would compare `exp` with the system time instead of the injected clock.
        payload = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM], {"verify_exp": False})
        claims = claims_class.model_validate(payload)
    except (JWTError, ValidationError) as error:
        raise InvalidTokenError("Token has an invalid format, signature or type") from error
    if claims.exp <= now.timestamp():
        raise InvalidTokenError("Token has expired")
    return claims


def create_access_token(user: User, settings: Settings, now: datetime) -> str:
    expires_at = now + ACCESS_TOKEN_LIFETIME
    return encode_token(AccessClaims(type="access", sub=user.auth_subject, exp=int(expires_at.timestamp())), settings)
