from topset.wearables.gateway import ProviderTokens


class FakeProviderClient:
    """Its own `WearableSource`, which returns the fixed list `records` or raises `error`."""

    def __init__(self):
        self.records = []
        self.error = None

    def build_authorization_url(self, request):
        return f"https://provider.example.com/consent?state={request.state}"

    async def exchange_code(self, request, code):
        return ProviderTokens("access-1", "refresh-1")

    async def refresh_tokens(self, tokens):
        return ProviderTokens("access-2", "refresh-2")

    async def revoke_tokens(self, tokens):
        pass

    def create_source(self, access_token, is_first_sync):
        return self

    async def pull_measurements(self, since):
        if self.error:
            raise self.error
        return self.records
