"""Assembles the HTTP application from the modules' routers."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import reduce
from importlib.metadata import version
from operator import or_
from types import ModuleType
from typing import Any, Literal

from anyio import to_thread
from fastapi import FastAPI
from fastapi.routing import APIRoute
from pydantic import create_model
from pydantic.json_schema import models_json_schema

from ledgerline.core.discovery import import_from_each_module
from ledgerline.core.error_handlers import install_error_handlers
from ledgerline.core.events import EventPayload
from ledgerline.core.middleware import BodyLimitMiddleware, RequestLogMiddleware
from ledgerline.core.runtime import Runtime
from ledgerline.core.schemas import ApiModel, ErrorResponse
from ledgerline.modules.realtime.hub import EventHub
from ledgerline.modules.realtime.schemas import ControlFrame

# More threads contend for the GIL and lower throughput.
REQUEST_THREAD_COUNT = 8
# Routes are matched one by one, so the busiest domains come first.
BUSIEST_DOMAINS = ("chats", "messaging")


def create_application(runtime: Runtime) -> FastAPI:
    app = _create_routed_application()
    app.state.runtime = runtime
    app.state.event_hub = EventHub(runtime)
    return app


def build_openapi_document() -> dict[str, Any]:
    """Return the routes' OpenAPI document, with the WebSocket's frames among its schemas."""
    document = _create_routed_application().openapi()
    event_types = sorted(EventPayload.__subclasses__(), key=lambda event_type: event_type.__name__)
    event_frame = create_model(
        "EventFrame",
        __base__=ApiModel,
        kind=(Literal["event"], ...),
        id=(int, ...),
        event=(reduce(or_, event_types), ...),
    )
    _, frame_schemas = models_json_schema(
        [(event_frame, "serialization"), (ControlFrame, "serialization")],
        ref_template="#/components/schemas/{model}",
    )
    schemas = frame_schemas["$defs"] | document["components"]["schemas"]
    document["components"]["schemas"] = dict(sorted(schemas.items()))
    return document


def _create_routed_application() -> FastAPI:
    app = FastAPI(
        title="Ledgerline",
        version=version("ledgerline"),
        openapi_url=None,
        # Spans would carry query strings, which hold callback secrets and message text.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=_get_operation_id,
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        lifespan=_run_event_hub,
    )
    install_error_handlers(app)
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(RequestLogMiddleware)
    modules = import_from_each_module("router")
    for module in sorted(modules, key=lambda module: not _is_busy_domain(module)):
        app.include_router(module.router)
    return app


def _is_busy_domain(module: ModuleType) -> bool:
    return module.__name__.split(".")[-2] in BUSIEST_DOMAINS


def _get_operation_id(route: APIRoute) -> str:
    return route.name


@asynccontextmanager
async def _run_event_hub(app: FastAPI) -> AsyncIterator[None]:
    to_thread.current_default_thread_limiter().total_tokens = REQUEST_THREAD_COUNT
    async with app.state.event_hub.run():
        yield
