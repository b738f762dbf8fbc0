"""Withings OAuth."""

from dataclasses import asdict, dataclass
from urllib.parse import urlencode

from pydantic import BaseModel

from topset.core.clock import Clock
from topset.wearables.errors import AccessTokenRejectedError, GrantRejectedError
from topset.wearables.gateway import AuthorizationRequest, ProviderTokens
from topset.wearables.http import ClientCredentials, ProviderHttp, parse_response
from topset.wearables.withings_source import WithingsSource, check_response

AUTHORIZATION_URL = "https://account.withings.com/oauth2_user/authorize2"
TOKEN_URL = "https://wbsapi.withings.net/v2/oauth2"


class TokenResponse(BaseModel):
    body: ProviderTokens


@dataclass(frozen=True)
class WithingsClient:
    http: ProviderHttp
    credentials: ClientCredentials
    clock: Clock

    def build_authorization_url(self, request: AuthorizationRequest) -> str:
        params = {
            "scope": "user.metrics",
            "response_type": "code",
            "client_id": self.credentials.client_id,
            "redirect_uri": request.redirect_uri,
            "state": request.state,
        }
        return f"{AUTHORIZATION_URL}?{urlencode(params)}"

    async def exchange_code(self, request: AuthorizationRequest, code: str) -> ProviderTokens:
        return await self._request_tokens(grant_type="authorization_code", code=code, redirect_uri=request.redirect_uri)

    async def refresh_tokens(self, tokens: ProviderTokens) -> ProviderTokens:
        try:
            return await self._request_tokens(grant_type="refresh_token", refresh_token=tokens.refresh_token)
        except AccessTokenRejectedError as error:
            raise GrantRejectedError(str(error)) from error

    async def revoke_tokens(self, tokens: ProviderTokens) -> None:
        """Send no request: the server deletes `tokens`, and the member removes the grant in their Withings account."""

    def create_source(self, access_token: str, is_first_sync: bool) -> WithingsSource:
        return WithingsSource(self.http, access_token, is_first_sync, self.clock.get_time())

    async def _request_tokens(self, **fields: str) -> ProviderTokens:
        data = {"action": "requesttoken"} | asdict(self.credentials) | fields
        response = await self.http.send_request("POST", TOKEN_URL, data=data)
        check_response(response)
        return parse_response(response, TokenResponse).body
