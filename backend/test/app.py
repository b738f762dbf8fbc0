from test.fakes.clock import AdjustableClock
from test.fakes.mailer import FakeMailer
from test.fakes.wearables import FakeProviderClient
from topset.core.settings import Settings
from topset.main import create_app, create_gateways
from topset.wearables.gateway import Provider


def create_test_app(database_url, media_directory):
    """Create the real app with fake gateways and the cheapest bcrypt cost."""
    settings = Settings(
        database_url=database_url,
        secret_key="test-only-secret-key-0123456789abcdef",
        club_name="Riverside Strength Club",
        club_time_zone="Europe/Berlin",
        media_directory=media_directory,
        public_url="https://club.example.com",
        bcrypt_rounds=4,
    )
    provider_clients = {Provider.FITBIT: FakeProviderClient(), Provider.WITHINGS: FakeProviderClient()}
    return create_app(settings, create_gateways(AdjustableClock(), FakeMailer(), provider_clients))
