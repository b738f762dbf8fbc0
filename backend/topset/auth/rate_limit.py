import math
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.auth.models import RateLimitWindow
from topset.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    """A fixed-window limit per subject, stored in PostgreSQL so that every worker shares it."""

    action: str
    max_attempts: int
    window: timedelta

    async def record_attempt(self, session: AsyncSession, subject: str, now: datetime) -> None:
        """Count an attempt, or raise RateLimitedError. The count persists only if `session` commits."""
        await session.exec(delete(RateLimitWindow).where(col(RateLimitWindow.expires_at) <= now))
        result = await session.exec(
            insert(RateLimitWindow)
            .values(action=self.action, subject=subject, attempt_count=1, expires_at=now + self.window)
            .on_conflict_do_update(
                index_elements=["action", "subject"], set_={"attempt_count": RateLimitWindow.attempt_count + 1}
            )
            .returning(col(RateLimitWindow.attempt_count), col(RateLimitWindow.expires_at))
        )
        attempt_count, expires_at = result.one()
        if attempt_count > self.max_attempts:
            retry_seconds = math.ceil((expires_at - now).total_seconds())
            raise RateLimitedError(
                f"{self.action} is limited to {self.max_attempts} attempts; retry in {retry_seconds} seconds",
                headers={"Retry-After": str(retry_seconds)},
            )

    async def reset_attempts(self, session: AsyncSession, subject: str) -> None:
        await session.exec(delete(RateLimitWindow).filter_by(action=self.action, subject=subject))
