from httpx import ASGITransport, AsyncClient

from topset.access.tokens import create_access_token


class ApiClient(AsyncClient):
    """Calls `app` in process. With a `user`, each request carries a fresh access token, whatever the clock says."""

    def __init__(self, app, user=None):
        super().__init__(transport=ASGITransport(app), base_url="http://test", auth=self._add_token if user else None)
        self.app = app
        self.user = user

    def build_token_header(self):
        token = create_access_token(self.user, self.app.state.settings, self.app.state.gateways.clock.get_time())
        return {"Authorization": f"Bearer {token}"}

    def _add_token(self, request):
        request.headers.update(self.build_token_header())
        return request

    async def get_json(self, path, **params):
        response = await self.get(path, params=params)
        assert response.status_code == 200, response.text
        return response.json()

    async def create_resource(self, path, **request):
        response = await self.post(path, **request)
        assert response.status_code == 201, response.text
        return response.json()

    async def list_items(self, path, **params):
        """Return the items of every page."""
        page = await self.get_json(path, **params)
        if page["nextCursor"] is None:
            return page["items"]
        return page["items"] + await self.list_items(path, **(params | {"cursor": page["nextCursor"]}))


def get_error(response):
    return response.status_code, response.json().get("code")


def get_invalid_fields(response):
    assert get_error(response) == (422, "invalid_input"), response.text
    return [error["field"] for error in response.json()["fieldErrors"]]
