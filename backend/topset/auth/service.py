from datetime import datetime, timedelta

from sqlmodel.ext.asyncio.session import AsyncSession

from topset.auth.passwords import verify_password
from topset.auth.rate_limit import RateLimit
from topset.auth.schemas import LoginInput, LoginOutput
from topset.auth.token_families import start_token_family
from topset.core.database import Database
from topset.core.errors import ApiError
from topset.core.settings import Settings
from topset.profile.service import get_profile
from topset.users.models import User
from topset.users.service import find_user, find_user_for_update

# Limited per email instead of per IP address, because a whole club can share one address.
LOGIN_RATE_LIMIT = RateLimit(action="login", max_attempts=10, window=timedelta(minutes=15))


class InvalidCredentialsError(ApiError):
    status_code = 401
    code = "invalid_credentials"

    def __init__(self) -> None:
        super().__init__("email and password match no active account")


async def verify_credentials(database: Database, credentials: LoginInput, settings: Settings, now: datetime) -> User:
    # A separate transaction keeps a failed attempt counted, and releases the connection before bcrypt runs.
    async with database.begin_transaction() as session:
        await LOGIN_RATE_LIMIT.record_attempt(session, credentials.email, now)
        user = await find_user(session, User.email == credentials.email)
    is_password_correct = await verify_password(credentials.password, user.password_hash if user else None, settings)
    if user is None or not user.is_active or not is_password_correct:
        raise InvalidCredentialsError
    return user


async def lock_verified_user(session: AsyncSession, user: User) -> User:
    """A password reset or deactivation since `verify_credentials` has replaced `auth_subject`."""
    locked_user = await find_user_for_update(session, User.auth_subject == user.auth_subject)
    if locked_user is None:
        raise InvalidCredentialsError
    return locked_user


async def log_in_user(session: AsyncSession, user: User, settings: Settings, now: datetime) -> LoginOutput:
    """The caller holds the lock of `user`."""
    await LOGIN_RATE_LIMIT.reset_attempts(session, user.email)
    tokens = await start_token_family(session, user, settings, now)
    return LoginOutput(**tokens.model_dump(), user=await get_profile(session, user, settings))
