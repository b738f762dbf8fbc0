"""Dependencies are `async` because FastAPI runs synchronous ones in a thread pool."""

from collections.abc import AsyncIterator
from datetime import datetime
from typing import Annotated, cast

from fastapi import Depends, Request
from sqlmodel.ext.asyncio.session import AsyncSession

from topset.core.database import Database
from topset.core.gateways import Gateways
from topset.core.settings import Settings


async def get_settings(request: Request) -> Settings:
    return cast(Settings, request.app.state.settings)


async def get_gateways(request: Request) -> Gateways:
    return cast(Gateways, request.app.state.gateways)


async def get_database(request: Request) -> Database:
    return cast(Database, request.app.state.database)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppGateways = Annotated[Gateways, Depends(get_gateways)]
AppDatabase = Annotated[Database, Depends(get_database)]


async def get_current_time(gateways: AppGateways) -> datetime:
    return gateways.clock.get_time()


async def open_session(database: AppDatabase) -> AsyncIterator[AsyncSession]:
    async with database.begin_transaction() as session:
        yield session


CurrentTime = Annotated[datetime, Depends(get_current_time)]
# scope="function" commits before the response is sent, so a failed commit is never reported as success.
RequestSession = Annotated[AsyncSession, Depends(open_session, scope="function")]
