from test.fakes.clock import AdjustableClock
from topset.core.gateways import Gateways
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.main import create_app
from topset.notifications.gateway import DatabasePushGateway


def create_test_app(database_url, media_directory):
    """Create the real app with fake gateways and the cheapest bcrypt cost."""
    settings = Settings(
        database_url=database_url,
        secret_key="test-only-secret-key-0123456789abcdef",
        club_name="Riverside Strength Club",
        club_time_zone="Europe/Berlin",
        media_directory=media_directory,
        bcrypt_rounds=4,
    )
    clock, sockets = AdjustableClock(), SocketGateway()
    return create_app(settings, Gateways(clock=clock, push=DatabasePushGateway(sockets, clock), sockets=sockets))
