from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from topset.core.clock import SystemClock
from topset.core.gateways import Gateways
from topset.core.settings import Settings
from topset.core.sockets import SocketGateway
from topset.main import create_app
from topset.notifications.gateway import DatabasePushGateway


def create_dev_app(settings: Settings) -> FastAPI:
    clock, sockets = SystemClock(), SocketGateway()
    app = create_app(settings, Gateways(clock=clock, push=DatabasePushGateway(sockets, clock), sockets=sockets))
    # The browser preview is served from another origin. Phones need no CORS.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
