import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

logger = logging.getLogger(__name__)

AFTER_COMMIT_KEY = "after_commit_callbacks"
ON_ROLLBACK_KEY = "on_rollback_callbacks"

# Every wait has a timeout, so that a cut connection or a held lock cannot occupy the pool indefinitely.
CONNECTION_PARAMETERS = {
    "connect_timeout": 5,
    "keepalives_idle": 10,
    "keepalives_interval": 5,
    "tcp_user_timeout": 15_000,
    "options": "-c statement_timeout=30s -c timezone=UTC",
}


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def run_after_commit(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Defer a side effect until the transaction of `session` has committed. A rollback discards it."""
    session.info.setdefault(AFTER_COMMIT_KEY, []).append(callback)


def run_on_rollback(session: AsyncSession, callback: Callable[[], Awaitable[object]]) -> None:
    """Undo a side effect if the transaction fails before COMMIT. A COMMIT that raises may still have succeeded."""
    session.info.setdefault(ON_ROLLBACK_KEY, []).append(callback)


async def run_callbacks(session: AsyncSession, key: str) -> None:
    for callback in session.info.get(key, []):
        try:
            await callback()
        except Exception:
            # The outcome of the transaction is decided at this point, and the caller must still see it.
            logger.exception("A callback in %s failed", key)


class Database:
    def __init__(self, database_url: str) -> None:
        self._engine = create_async_engine(
            build_driver_url(database_url),
            connect_args=CONNECTION_PARAMETERS,
            hide_parameters=True,
            pool_size=10,
            max_overflow=0,
            pool_timeout=10,
            pool_pre_ping=True,
        )

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Run one request, job or socket event: commit on exit, roll back on an exception."""
        session = AsyncSession(self._engine, expire_on_commit=False)
        async with session, session.begin():
            try:
                yield session
                await session.flush()
            except BaseException:
                await run_callbacks(session, ON_ROLLBACK_KEY)
                raise
        await run_callbacks(session, AFTER_COMMIT_KEY)

    async def aclose(self) -> None:
        await self._engine.dispose()
