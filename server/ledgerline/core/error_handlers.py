"""Renders every failure as an ErrorResponse."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pymysql.constants import ER
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from ledgerline.core.errors import ApiError
from ledgerline.core.schemas import ErrorResponse
from ledgerline.providers.errors import ProviderError

UNAVAILABLE_MESSAGE = "Ledgerline is unavailable right now. Try again in a moment."

logger = structlog.get_logger()


def install_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return render_error(error.status, error.code, error.message, error.field)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_request(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        first_error = error.errors()[0]
        field = ".".join(str(part) for part in first_error["loc"][1:]) or None
        message = first_error["msg"].removeprefix("Value error, ")
        return render_error(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_input", message, field)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        status = HTTPStatus(error.status_code)
        return render_error(status, status.name.lower(), error.detail)

    @app.exception_handler(IntegrityError)
    async def handle_duplicate_row(request: Request, error: IntegrityError) -> JSONResponse:
        if error.orig is None or error.orig.args[0] != ER.DUP_ENTRY:
            raise error
        return render_error(HTTPStatus.CONFLICT, "already_exists", "This already exists.")

    @app.exception_handler(OperationalError)
    @app.exception_handler(InterfaceError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", error=str(getattr(error, "orig", error)))
        return render_error(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", UNAVAILABLE_MESSAGE)

    @app.exception_handler(ProviderError)
    async def handle_provider_outage(request: Request, error: ProviderError) -> JSONResponse:
        logger.error("provider_unavailable", error=str(error))
        return render_error(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", UNAVAILABLE_MESSAGE)

    @app.exception_handler(ClientDisconnect)
    async def handle_disconnect(request: Request, error: ClientDisconnect) -> JSONResponse:
        message = "The request was interrupted."
        return render_error(HTTPStatus.BAD_REQUEST, "incomplete_request", message)

    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> JSONResponse:
        message = "Something went wrong on our side. Try again."
        return render_error(HTTPStatus.INTERNAL_SERVER_ERROR, "internal_error", message)


def render_error(
    status: HTTPStatus, code: str, message: str, field: str | None = None
) -> JSONResponse:
    return JSONResponse(ErrorResponse(code=code, message=message, field=field).model_dump(), status)
