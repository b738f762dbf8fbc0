from collections.abc import AsyncIterator
from contextlib import aclosing, asynccontextmanager
from typing import Any

from fastapi import Depends, FastAPI
from pydantic.alias_generators import to_camel

from topset.access.dependencies import get_current_user
from topset.announcements.router import router as announcements_router
from topset.auth.router import router as auth_router
from topset.core.body_limit import BodyLimitMiddleware
from topset.core.clock import SystemClock
from topset.core.database import Database
from topset.core.error_handler import register_error_handler
from topset.core.errors import ErrorOutput
from topset.core.gateways import Gateways
from topset.core.jobs import Job, schedule_jobs
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.exercise_history.router import router as exercise_history_router
from topset.exercises.router import router as exercises_router
from topset.health.router import router as health_router
from topset.log_writes.router import router as log_writes_router
from topset.notifications.gateway import DatabasePushGateway
from topset.notifications.jobs import emit_due_notifications, prune_notifications
from topset.notifications.router import router as notifications_router
from topset.personal_bests.router import router as personal_bests_router
from topset.profile.router import router as profile_router
from topset.realtime.endpoint import mount_socket_server
from topset.realtime.events import SocketEvent
from topset.realtime.jobs import disconnect_expiring_sockets
from topset.workouts.router import router as workouts_router

PUBLIC_ROUTERS = [
    auth_router,
    health_router,
]
AUTHENTICATED_ROUTERS = [
    announcements_router,
    exercise_history_router,
    exercises_router,
    log_writes_router,
    notifications_router,
    personal_bests_router,
    profile_router,
    workouts_router,
]
SOCKET_EVENTS: list[SocketEvent[Any]] = []
INTERVAL_JOBS: list[Job] = [
    disconnect_expiring_sockets,
    emit_due_notifications,
]
NIGHTLY_JOBS: list[Job] = [
    prune_notifications,
]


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
    register_error_handler(app)
    for router in PUBLIC_ROUTERS:
        app.include_router(router)
    for router in AUTHENTICATED_ROUTERS:
        app.include_router(router, dependencies=[Depends(get_current_user)])
    mount_socket_server(app, SOCKET_EVENTS)
    return app


def create_production_app() -> FastAPI:
    """The production entry point: `uvicorn --factory topset.main:create_production_app`."""
    clock, sockets = SystemClock(), SocketGateway()
    return create_app(Settings(), Gateways(clock=clock, push=DatabasePushGateway(sockets, clock), sockets=sockets))
