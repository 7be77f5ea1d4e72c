"""The voice process's HTTP interface, which JanusVoiceEngine calls."""

import asyncio
import hmac
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Depends, FastAPI, Header, HTTPException, Request
from fastapi.responses import PlainTextResponse

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.janus.engine import (
    AppLegRequest,
    DigitsRequest,
    PlanRequest,
    PromptRequest,
)
from ledgerline.providers.voice.janus.gateway import Gateway


def create_control_application(gateway: Gateway, control_secret: str) -> FastAPI:
    async def verify_secret(authorization: Annotated[str, Header()] = "") -> None:
        if not hmac.compare_digest(authorization.encode(), f"Bearer {control_secret}".encode()):
            raise HTTPException(HTTPStatus.UNAUTHORIZED)

    @asynccontextmanager
    async def run_gateway(app: FastAPI) -> AsyncIterator[None]:
        task = asyncio.create_task(gateway.run())
        yield
        task.cancel()
        await gateway.suspend()

    app = FastAPI(openapi_url=None, lifespan=run_gateway)
    router = APIRouter(dependencies=[Depends(verify_secret)])

    @app.exception_handler(ProviderError)
    async def render_error(request: Request, error: ProviderError) -> PlainTextResponse:
        return PlainTextResponse(str(error), HTTPStatus.SERVICE_UNAVAILABLE)

    @app.get("/probe", status_code=HTTPStatus.NO_CONTENT)
    async def respond_to_probe() -> None:
        """Fails without Janus, so that the app does not choose this region."""
        gateway.require_ready()

    @router.post("/plans")
    async def apply_plan(request: PlanRequest) -> None:
        await gateway.apply_plan(request.plan)

    @router.post("/app-legs", response_class=PlainTextResponse)
    async def connect_app_leg(request: AppLegRequest) -> str:
        return await gateway.connect_app_leg(request.plan, request.leg_id, request.offer_sdp)

    @router.post("/digits")
    async def send_digits(request: DigitsRequest) -> None:
        await gateway.get_call(request.call_id).send_digits(request.digits)

    @router.post("/prompts")
    async def play_prompt(http_request: Request) -> None:
        # FastAPI validates in Python mode, which does not decode base64.
        request = PromptRequest.model_validate_json(await http_request.body())
        await gateway.get_call(request.call_id).play_prompt(request.prompt)

    app.include_router(router)
    return app
