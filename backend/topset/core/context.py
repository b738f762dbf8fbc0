from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

from fastapi import FastAPI
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.gateways import Gateways
from topset.core.settings import Settings


@dataclass(frozen=True)
class TransactionContext:
    """The dependencies of a job or socket event, which runs outside FastAPI's injection."""

    session: AsyncSession
    settings: Settings
    gateways: Gateways
    now: datetime


@asynccontextmanager
async def open_transaction_context(app: FastAPI) -> AsyncIterator[TransactionContext]:
    async with app.state.database.begin_transaction() as session:
        yield TransactionContext(session, app.state.settings, app.state.gateways, app.state.gateways.clock.get_time())
