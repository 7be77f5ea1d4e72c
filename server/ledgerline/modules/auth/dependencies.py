from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ledgerline.core.actor import Actor
from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.core.errors import ForbiddenError, UnauthorizedError
from ledgerline.modules.auth.sessions import authenticate_token

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


def get_actor(runtime: CurrentRuntime, credentials: BearerCredentials) -> Actor:
    if credentials is None:
        raise UnauthorizedError
    with runtime.begin() as transaction:
        return authenticate_token(transaction, credentials.credentials)


CurrentActor = Annotated[Actor, Depends(get_actor)]


async def get_admin(actor: CurrentActor) -> Actor:
    if not actor.is_admin:
        raise ForbiddenError("admin_required", "Only an admin can do this.")
    return actor


CurrentAdmin = Annotated[Actor, Depends(get_admin)]
