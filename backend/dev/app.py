from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.console_mailer import ConsoleMailer
from dev.fake_providers import LOCAL_PROVIDER_CLIENTS, consent_router
from topset.core.clock import SystemClock
from topset.core.settings import Settings
from topset.main import create_app, create_gateways


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(
        settings, create_gateways(SystemClock(), ConsoleMailer(), LOCAL_PROVIDER_CLIENTS, settings.redis_url)
    )
    app.include_router(consent_router)
    # The browser preview is served from another origin. Phones need no CORS.
    app.add_middleware(CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"])
    return app
