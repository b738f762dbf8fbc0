from collections import defaultdict
from urllib.parse import parse_qsl

import httpx
import pytest

from topset.wearables.fitbit import FitbitClient
from topset.wearables.gateway import Provider
from topset.wearables.http import ClientCredentials, ProviderHttp
from topset.wearables.withings import WithingsClient


class MockProviderApi:
    """Responds by the last path segment. The last response of a list repeats, and the default is `{}`."""

    def __init__(self):
        self.responses = defaultdict(lambda: [{}])
        self.requests = defaultdict(list)
        self.retry_delays = []

    async def handle_request(self, request):
        endpoint = request.url.path.rpartition("/")[2]
        self.requests[endpoint].append(request)
        responses = self.responses[endpoint]
        match responses.pop(0) if len(responses) > 1 else responses[0]:
            case Exception() as error:
                raise error
            case (status_code, body):
                return httpx.Response(status_code, json=body)
            case body:
                return httpx.Response(200, json=await body(request) if callable(body) else body)

    async def record_delay(self, seconds):
        self.retry_delays.append(seconds)

    def get_last_form(self, endpoint):
        return dict(parse_qsl(self.requests[endpoint][-1].content.decode()))


@pytest.fixture
def provider_api(app, clock):
    """Replace the fakes with the real clients on a mock transport."""
    api = MockProviderApi()
    http = ProviderHttp(httpx.MockTransport(api.handle_request))
    credentials = ClientCredentials("id", "secret")
    clients = app.state.gateways.wearables.clients
    clients[Provider.FITBIT] = FitbitClient(http, credentials, app.state.settings.club_time_zone, api.record_delay)
    clients[Provider.WITHINGS] = WithingsClient(http, credentials, clock)
    return api
