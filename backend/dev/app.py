from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from topset.core.clock import SystemClock
from topset.core.gateways import Gateways
from topset.core.settings import Settings
from topset.main import create_app


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, Gateways(clock=SystemClock()))
    # The browser preview is served from another origin. Phones need no CORS.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
