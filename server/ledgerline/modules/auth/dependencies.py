from datetime import timedelta
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ledgerline.core.actor import Actor
from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import ForbiddenError, UnauthorizedError
from ledgerline.core.rate_limits import RateLimit, enforce_rate_limit
from ledgerline.core.transaction import Transaction
from ledgerline.modules.auth.sessions import authenticate_token

# A whole office can share one address.
REQUESTS_PER_ADDRESS = RateLimit("sign_in_requests_per_address", 300, timedelta(minutes=15))

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def limit_sign_in_requests(runtime: CurrentRuntime, request: Request) -> None:
    client_address = request.client.host if request.client else "unknown"
    enforce_rate_limit(runtime, REQUESTS_PER_ADDRESS, client_address)


def authenticate_request(
    transaction: Transaction, credentials: HTTPAuthorizationCredentials | None
) -> Actor:
    if credentials is None:
        raise UnauthorizedError
    return authenticate_token(transaction, credentials.credentials)


def get_actor(runtime: CurrentRuntime, credentials: BearerCredentials) -> Actor:
    with runtime.read() as transaction:
        return authenticate_request(transaction, credentials)


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def get_admin(actor: CurrentActor) -> Actor:
    if not actor.is_admin:
        raise ForbiddenError("admin_required", "Only an admin can do this.")
    return actor


CurrentAdmin = Annotated[Actor, Depends(get_admin)]
