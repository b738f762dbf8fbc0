"""bcrypt is CPU-bound, so it runs in a thread."""

import asyncio

import bcrypt

from topset.core.settings import Settings

MAX_PASSWORD_BYTES = 72


async def hash_password(password: str, settings: Settings) -> str:
    password_hash = await asyncio.to_thread(bcrypt.hashpw, password.encode(), bcrypt.gensalt(settings.bcrypt_rounds))
    return password_hash.decode()


async def verify_password(password: str, password_hash: str | None, settings: Settings) -> bool:
    if password_hash is None:
        # Take as long as a real check, so that the response time does not reveal which accounts exist.
        await hash_password(password, settings)
        return False
    return await asyncio.to_thread(bcrypt.checkpw, password.encode(), password_hash.encode())
