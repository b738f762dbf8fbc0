"""The interface of the providers whose measurements the server fetches."""

from asyncio import Semaphore
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import datetime
from enum import StrEnum
from typing import Protocol

MAX_CONCURRENT_REFRESHES = 3


class Provider(StrEnum):
    HEALTH_STORE = "healthstore"
    FITBIT = "fitbit"
    WITHINGS = "withings"


@dataclass(frozen=True)
class WearableRecord:
    external_id: str
    metric: str
    value: float
    taken_at: datetime


@dataclass(frozen=True, repr=False)
class ProviderTokens:
    access_token: str
    refresh_token: str


@dataclass(frozen=True, repr=False)
class AuthorizationRequest:
    state: str
    code_verifier: str
    redirect_uri: str


class WearableSource(Protocol):
    async def pull_measurements(self, since: datetime) -> list[WearableRecord]:
        """Return the records of every page, converted to the units of their metrics."""


class ProviderClient(Protocol):
    def build_authorization_url(self, request: AuthorizationRequest) -> str: ...

    async def exchange_code(self, request: AuthorizationRequest, code: str) -> ProviderTokens: ...

    async def refresh_tokens(self, tokens: ProviderTokens) -> ProviderTokens: ...

    async def revoke_tokens(self, tokens: ProviderTokens) -> None: ...

    def create_source(self, access_token: str, is_first_sync: bool) -> WearableSource: ...


@dataclass(frozen=True)
class WearableGateway:
    # Only the providers that the club has configured.
    clients: Mapping[Provider, ProviderClient]
    # A refresh holds a database connection until the provider responds, so refreshes get only part of the pool.
    refresh_semaphore: Semaphore = field(default_factory=lambda: Semaphore(MAX_CONCURRENT_REFRESHES))
