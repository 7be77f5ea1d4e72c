"""The development entry point: the production application with fakes and the simulator."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.browser_handshake import BrowserHandshakeMiddleware
from dev.fakes.clock import AdjustableClock
from dev.fakes.providers import create_fake_providers
from dev.fakes.store import FakeStore
from dev.settings import DevelopmentSettings
from dev.simulator.application import create_simulator
from ledgerline.application import create_application
from ledgerline.core.logging import configure_logging
from ledgerline.core.runtime import Runtime

LOOPBACK_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?"


def create_runtime() -> Runtime:
    settings = DevelopmentSettings()
    configure_logging(settings.log_level)
    store = FakeStore(settings)
    providers = create_fake_providers(store, settings.storage_directory)
    return Runtime(settings, providers, AdjustableClock(store))


def create_app() -> FastAPI:
    runtime = create_runtime()
    app = create_application(runtime)
    app.mount("/dev", create_simulator(runtime))
    app.add_middleware(BrowserHandshakeMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=LOOPBACK_ORIGINS,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
