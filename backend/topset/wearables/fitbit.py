"""Google OAuth for Fitbit accounts."""

import asyncio
from base64 import urlsafe_b64encode
from dataclasses import asdict, dataclass
from hashlib import sha256
from urllib.parse import urlencode
from zoneinfo import ZoneInfo

from topset.wearables.errors import ProviderError
from topset.wearables.fitbit_schemas import TokenResponse
from topset.wearables.fitbit_source import USER_URL, FitbitSource, Sleep, check_response
from topset.wearables.gateway import AuthorizationRequest, ProviderTokens
from topset.wearables.http import ClientCredentials, ProviderHttp, parse_response

AUTHORIZATION_URL = "https://accounts.google.com/o/oauth2/v2/auth"
TOKEN_URL = "https://oauth2.googleapis.com/token"
REVOCATION_URL = "https://oauth2.googleapis.com/revoke"
SCOPE = "https://www.googleapis.com/auth/googlehealth.health_metrics_and_measurements.readonly"


@dataclass(frozen=True)
class FitbitClient:
    http: ProviderHttp
    credentials: ClientCredentials
    time_zone: ZoneInfo
    sleep: Sleep = asyncio.sleep

    def build_authorization_url(self, request: AuthorizationRequest) -> str:
        params = {
            "response_type": "code",
            "client_id": self.credentials.client_id,
            "redirect_uri": request.redirect_uri,
            "scope": SCOPE,
            "state": request.state,
            "access_type": "offline",
            "prompt": "consent",
            "code_challenge": urlsafe_b64encode(sha256(request.code_verifier.encode()).digest()).decode().rstrip("="),
            "code_challenge_method": "S256",
        }
        return f"{AUTHORIZATION_URL}?{urlencode(params)}"

    async def exchange_code(self, request: AuthorizationRequest, code: str) -> ProviderTokens:
        body = await self._request_tokens(
            grant_type="authorization_code",
            code=code,
            redirect_uri=request.redirect_uri,
            code_verifier=request.code_verifier,
        )
        if not body.refresh_token:
            raise ProviderError("Google's response to the code exchange has no refresh_token")
        # This request fails for a Google account that has no health profile.
        check_response(await self.http.send_request("GET", f"{USER_URL}/identity", body.access_token))
        return ProviderTokens(body.access_token, body.refresh_token)

    async def refresh_tokens(self, tokens: ProviderTokens) -> ProviderTokens:
        body = await self._request_tokens(grant_type="refresh_token", refresh_token=tokens.refresh_token)
        return ProviderTokens(body.access_token, body.refresh_token or tokens.refresh_token)

    async def revoke_tokens(self, tokens: ProviderTokens) -> None:
        check_response(await self.http.send_request("POST", REVOCATION_URL, data={"token": tokens.refresh_token}))

    def create_source(self, access_token: str, is_first_sync: bool) -> FitbitSource:
        return FitbitSource(self.http, access_token, self.time_zone, self.sleep)

    async def _request_tokens(self, **fields: str) -> TokenResponse:
        response = await self.http.send_request("POST", TOKEN_URL, data=asdict(self.credentials) | fields)
        check_response(response)
        return parse_response(response, TokenResponse)
