from collections.abc import AsyncIterator, Mapping
from contextlib import aclosing, asynccontextmanager

from fastapi import Depends, FastAPI
from pydantic.alias_generators import to_camel

from topset.access.dependencies import get_current_user
from topset.core.body_limit import BodyLimitMiddleware
from topset.core.cache_control import NoStoreMiddleware
from topset.core.clock import Clock, SystemClock
from topset.core.database import Database
from topset.core.error_handler import register_error_handler
from topset.core.errors import ErrorOutput
from topset.core.gateways import Gateways
from topset.core.jobs import schedule_jobs
from topset.core.log_config import configure_logging
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.mail.gateway import Mailer
from topset.mail.smtp import SmtpMailer, SmtpSettings
from topset.notifications.gateway import DatabasePushGateway
from topset.realtime.endpoint import mount_socket_server
from topset.registry import AUTHENTICATED_ROUTERS, INTERVAL_JOBS, NIGHTLY_JOBS, PUBLIC_ROUTERS, SOCKET_EVENTS
from topset.wearables.gateway import Provider, ProviderClient, WearableGateway
from topset.wearables.settings import WearableSettings, create_provider_clients


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    async with aclosing(app.state.database):
        with schedule_jobs(app, INTERVAL_JOBS, NIGHTLY_JOBS):
            yield


def create_app(settings: Settings, gateways: Gateways) -> FastAPI:
    app = FastAPI(
        title="Topset",
        version="1.0.0",
        lifespan=manage_lifespan,
        docs=None,
        responses={"default": {"model": ErrorOutput, "description": "Error"}},
        generate_unique_id_function=lambda route: to_camel(route.name),
    )
    app.state.settings = settings
    app.state.gateways = gateways
    app.state.database = Database(settings.database_url)

    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(NoStoreMiddleware)
    register_error_handler(app)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_current_user)])
    mount_socket_server(app, SOCKET_EVENTS)
    return app


def create_gateways(
    clock: Clock, mailer: Mailer, provider_clients: Mapping[Provider, ProviderClient], redis_url: str | None = None
) -> Gateways:
    """Combine the gateways that differ between entry points with the ones that never do."""
    sockets = SocketGateway(redis_url)
    return Gateways(
        clock=clock,
        mailer=mailer,
        push=DatabasePushGateway(sockets, clock),
        sockets=sockets,
        wearables=WearableGateway(provider_clients),
    )


def create_production_app() -> FastAPI:
    """The production entry point: `uvicorn --factory topset.main:create_production_app`."""
    configure_logging()
    settings = Settings()
    mailer = SmtpMailer(SmtpSettings(), settings.club_name)
    clock = SystemClock()
    provider_clients = create_provider_clients(WearableSettings(), settings.club_time_zone, clock)
    return create_app(settings, create_gateways(clock, mailer, provider_clients, settings.redis_url))
