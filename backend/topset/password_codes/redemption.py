from datetime import datetime

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.auth.passwords import hash_password
from topset.auth.token_families import revoke_user_tokens
from topset.core.errors import ApiError
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.password_codes.codes import hash_code
from topset.password_codes.models import PasswordCode
from topset.password_codes.schemas import SetPasswordInput
from topset.users.models import User
from topset.users.service import find_user_for_update


class UnknownCodeError(ApiError):
    status_code = 422
    code = "code_unknown"


class UsedCodeError(ApiError):
    status_code = 410
    code = "code_used"


class ExpiredCodeError(ApiError):
    status_code = 410
    code = "code_expired"


async def redeem_code(session: AsyncSession, code: str, now: datetime) -> User:
    has_code = PasswordCode.code_hash == hash_code(code)
    # The code is read after the user's lock is held, so that a concurrent use or replacement is visible.
    user = await find_user_for_update(session, col(User.id).in_(select(PasswordCode.user_id).where(has_code)))
    record = (await session.exec(select(PasswordCode).where(has_code))).first()
    if user is None or record is None:
        raise UnknownCodeError("code is incorrect, revoked or replaced by a newer one")
    if record.used_at is not None:
        raise UsedCodeError("code has already been used")
    if record.expires_at <= now:
        raise ExpiredCodeError(f"code expired at {record.expires_at.isoformat()}")
    record.used_at = now
    return user


async def set_password(
    session: AsyncSession, sockets: SocketGateway, body: SetPasswordInput, settings: Settings, now: datetime
) -> User:
    user = await redeem_code(session, body.code, now)
    user.password_hash = await hash_password(body.password, settings)
    await revoke_user_tokens(session, sockets, user)
    return user
