from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_mailer import ConsoleMailer
from topset.core.clock import SystemClock
from topset.core.settings import Settings
from topset.main import create_app, create_gateways


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, create_gateways(SystemClock(), ConsoleMailer(), settings.redis_url))
    # The browser preview is served from another origin. Phones need no CORS.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
