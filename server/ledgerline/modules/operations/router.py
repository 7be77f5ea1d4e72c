"""Routes for load balancers and monitoring."""

import hmac
from contextlib import suppress

from fastapi import APIRouter, Response
from prometheus_client import CONTENT_TYPE_LATEST
from redis import RedisError
from sqlalchemy import select

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import UnauthorizedError
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.auth.dependencies import BearerCredentials
from ledgerline.modules.operations.metrics import render_metrics

router = APIRouter(tags=["operations"])


class ReadinessResponse(ApiModel):
    # Without Redis the API still serves requests, and background work waits.
    is_redis_reachable: bool


@router.get("/health/live", response_class=Response)
async def check_liveness() -> None:
    """Succeeds while the process runs."""


@router.get("/health/ready")
def check_readiness(runtime: CurrentRuntime) -> ReadinessResponse:
    """Responds with 503 while MySQL is unreachable."""
    with runtime.begin() as transaction:
        transaction.session.execute(select(1))
    with suppress(RedisError):
        return ReadinessResponse(is_redis_reachable=bool(runtime.redis.ping()))
    return ReadinessResponse(is_redis_reachable=False)


@router.get("/metrics", response_class=Response)
def get_metrics(runtime: CurrentRuntime, credentials: BearerCredentials) -> Response:
    """Prometheus metrics, for the bearer of METRICS_TOKEN."""
    expected_token = runtime.settings.metrics_token
    if not (credentials and expected_token) or not hmac.compare_digest(
        credentials.credentials.encode(), expected_token.get_secret_value().encode()
    ):
        raise UnauthorizedError
    with runtime.read() as transaction:
        return Response(render_metrics(transaction), media_type=CONTENT_TYPE_LATEST)
