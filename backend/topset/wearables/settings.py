from zoneinfo import ZoneInfo

import httpx
from pydantic import SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict

from topset.core.clock import Clock
from topset.wearables.fitbit import FitbitClient
from topset.wearables.gateway import Provider, ProviderClient
from topset.wearables.http import ClientCredentials, ProviderHttp
from topset.wearables.withings import WithingsClient


class WearableSettings(BaseSettings):
    model_config = SettingsConfigDict(frozen=True, hide_input_in_errors=True, env_ignore_empty=True)

    fitbit_client_id: str | None = None
    fitbit_client_secret: SecretStr | None = None
    withings_client_id: str | None = None
    withings_client_secret: SecretStr | None = None


def build_credentials(prefix: str, client_id: str | None, secret: SecretStr | None) -> ClientCredentials | None:
    if client_id and secret:
        return ClientCredentials(client_id, secret.get_secret_value())
    if client_id or secret:
        raise ValueError(f"{prefix}_CLIENT_ID and {prefix}_CLIENT_SECRET must be set together")
    return None


def create_provider_clients(
    settings: WearableSettings, time_zone: ZoneInfo, clock: Clock
) -> dict[Provider, ProviderClient]:
    http = ProviderHttp(httpx.AsyncHTTPTransport())
    clients: dict[Provider, ProviderClient] = {}
    if credentials := build_credentials("FITBIT", settings.fitbit_client_id, settings.fitbit_client_secret):
        clients[Provider.FITBIT] = FitbitClient(http, credentials, time_zone)
    if credentials := build_credentials("WITHINGS", settings.withings_client_id, settings.withings_client_secret):
        clients[Provider.WITHINGS] = WithingsClient(http, credentials, clock)
    return clients
