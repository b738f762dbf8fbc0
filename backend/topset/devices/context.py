from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends

from topset.access.dependencies import CurrentMember
from topset.core.database import Database
from topset.core.dependencies import AppDatabase, AppGateways, AppSettings, CurrentTime, RequestSession
from topset.core.settings import Settings
from topset.devices.errors import ProviderNotConfiguredError
from topset.users.models import User
from topset.wearables.gateway import Provider, ProviderClient, WearableGateway


@dataclass(frozen=True)
class ProviderContext:
    """The dependencies of a request that runs short transactions between its calls to `provider`."""

    provider: Provider
    database: Database
    settings: Settings
    wearables: WearableGateway
    now: datetime

    def get_client(self) -> ProviderClient:
        if self.provider not in self.wearables.clients:
            raise ProviderNotConfiguredError(f"Provider {self.provider} has no client credentials")
        return self.wearables.clients[self.provider]


async def get_provider_context(
    provider: Provider, database: AppDatabase, settings: AppSettings, gateways: AppGateways, now: CurrentTime
) -> ProviderContext:
    return ProviderContext(provider, database, settings, gateways.wearables, now)


async def release_request_connection(session: RequestSession, member: CurrentMember) -> User:
    await session.commit()
    return member


RequestedProvider = Annotated[ProviderContext, Depends(get_provider_context)]
# `CurrentMember` with the request's transaction ended, so that waiting for a provider holds no pooled connection.
DetachedMember = Annotated[User, Depends(release_request_connection)]
