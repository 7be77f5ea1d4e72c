"""ASGI middleware that applies to every HTTP request."""

import time
from http import HTTPStatus
from uuid import uuid4

import structlog
from fastapi import HTTPException, params
from prometheus_client import Histogram
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BODY_BYTES = 1024 * 1024
# Routes that take files enforce their own, lower limits.
MAX_UPLOAD_BODY_BYTES = 40 * 1024 * 1024

REQUEST_DURATION = Histogram(
    "ledgerline_request_duration_seconds", "Duration of HTTP requests", ["operation", "status"]
)

logger = structlog.get_logger()


class RequestLogMiddleware:
    """Gives each request an id, a log line and a duration sample."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        request_id = uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        start_time = time.perf_counter()
        status = HTTPStatus.INTERNAL_SERVER_ERROR.value

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            return await self._app(scope, receive, send_with_request_id)
        finally:
            duration = time.perf_counter() - start_time
            # The route's name, because a path can hold an unguessable link.
            operation = getattr(scope.get("route"), "name", None) or "unmatched"
            REQUEST_DURATION.labels(operation, status).observe(duration)
            logger.info("request", operation=operation, status=status, ms=round(duration * 1000, 1))


class BodyLimitMiddleware:
    """Refuses an oversized body by its declared length, or as soon as it has grown too large."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self._app(scope, receive, send)
        received_size = 0

        async def receive_within_limit() -> Message:
            nonlocal received_size
            _check_body_size(scope, int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_size += len(message.get("body", b""))
            _check_body_size(scope, received_size)
            return message

        return await self._app(scope, receive_within_limit, send)


def _check_body_size(scope: Scope, size: int) -> None:
    if size <= MAX_JSON_BODY_BYTES:
        return
    # The body is read after routing, so the route is known by now.
    body_field = getattr(scope.get("route"), "body_field", None)
    takes_json = body_field is not None and not isinstance(body_field.field_info, params.Form)
    if takes_json or size > MAX_UPLOAD_BODY_BYTES:
        raise HTTPException(HTTPStatus.REQUEST_ENTITY_TOO_LARGE, "This is too large to send.")
