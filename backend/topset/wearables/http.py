import asyncio
from dataclasses import dataclass
from typing import Any, TypeVar

import httpx
from pydantic import BaseModel, ValidationError

from topset.wearables.errors import ProviderError, ProviderUnavailableError

REQUEST_TIMEOUT_SECONDS = 10

ModelT = TypeVar("ModelT", bound=BaseModel)


@dataclass(frozen=True, repr=False)
class ClientCredentials:
    client_id: str
    client_secret: str


@dataclass(frozen=True)
class ProviderHttp:
    transport: httpx.AsyncBaseTransport

    async def send_request(
        self, method: str, url: str, access_token: str | None = None, **options: Any
    ) -> httpx.Response:
        """Raise `ProviderUnavailableError` for a network failure, HTTP 429 or HTTP 5xx."""
        headers = {"Authorization": f"Bearer {access_token}"} if access_token else {}
        # One client per request, so that members share no cookies. The connections belong to `transport`.
        client = httpx.AsyncClient(transport=self.transport, timeout=None)
        try:
            # The timeout of httpx applies to each read, so it does not bound a response that arrives slowly.
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                response = await client.request(method, url, headers=headers, **options)
        except (httpx.RequestError, TimeoutError) as error:
            raise ProviderUnavailableError(f"{method} {url} failed with {type(error).__name__}") from error
        if response.status_code == httpx.codes.TOO_MANY_REQUESTS or response.is_server_error:
            raise ProviderUnavailableError(f"{method} {url} returned HTTP {response.status_code}")
        return response


def parse_response(response: httpx.Response, model: type[ModelT]) -> ModelT:
    try:
        return model.model_validate_json(response.content)
    except ValidationError:
        # The cause is dropped because it quotes the body, which can contain tokens.
        raise ProviderError(f"Body of HTTP {response.status_code} response is not a valid {model.__name__}") from None
