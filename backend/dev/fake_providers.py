"""Stand-ins for Fitbit and Withings: a local consent page, and generated measurements."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path
from random import Random
from urllib.parse import urlencode, urljoin

from fastapi import APIRouter
from fastapi.responses import FileResponse

from topset.wearables.gateway import AuthorizationRequest, Provider, ProviderClient, ProviderTokens, WearableRecord

CONSENT_PATH = "/_dev/consent"
FAKE_TOKENS = ProviderTokens("dev-access-token", "dev-refresh-token")

consent_router = APIRouter(include_in_schema=False)


@consent_router.get(CONSENT_PATH)
async def get_consent_page() -> FileResponse:
    return FileResponse(Path(__file__).with_name("consent.html"))


@dataclass(frozen=True)
class GeneratedSource:
    mean_values: dict[str, float]

    async def pull_measurements(self, since: datetime) -> list[WearableRecord]:
        now = datetime.now(UTC)
        latest_time = now.replace(hour=6, minute=10, second=0, microsecond=0)
        times = [latest_time - timedelta(days=days_ago) for days_ago in range((now - since).days + 2)]
        return [
            WearableRecord(f"{metric}:{time.date()}", metric, mean + Random(str(time)).randint(-3, 3) / 10, time)
            for time in times
            if since <= time <= now
            for metric, mean in self.mean_values.items()
        ]


@dataclass(frozen=True)
class LocalProviderClient:
    name: str
    source: GeneratedSource

    def build_authorization_url(self, request: AuthorizationRequest) -> str:
        return urljoin(request.redirect_uri, f"{CONSENT_PATH}?{urlencode({'name': self.name, 'state': request.state})}")

    async def exchange_code(self, request: AuthorizationRequest, code: str) -> ProviderTokens:
        return FAKE_TOKENS

    async def refresh_tokens(self, tokens: ProviderTokens) -> ProviderTokens:
        return tokens

    async def revoke_tokens(self, tokens: ProviderTokens) -> None:
        """The stand-in stores no grants."""

    def create_source(self, access_token: str, is_first_sync: bool) -> GeneratedSource:
        return self.source


LOCAL_PROVIDER_CLIENTS: dict[Provider, ProviderClient] = {
    Provider.FITBIT: LocalProviderClient("Fitbit", GeneratedSource({"weightKg": 72.3, "restingHr": 59})),
    Provider.WITHINGS: LocalProviderClient("Withings", GeneratedSource({"weightKg": 72.2, "bodyFatPct": 25.1})),
}
