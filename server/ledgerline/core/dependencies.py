"""FastAPI parameters that any router can declare."""

from typing import Annotated

from fastapi import Depends, Query
from starlette.requests import HTTPConnection

from ledgerline.core.pagination import PageRequest
from ledgerline.core.runtime import Runtime


# These are coroutines because FastAPI runs a plain function dependency in a thread.
async def get_runtime(connection: HTTPConnection) -> Runtime:
    runtime: Runtime = connection.app.state.runtime
    return runtime


async def get_page_request(
    cursor: Annotated[str | None, Query(max_length=2000)] = None,
    limit: Annotated[int, Query(ge=1, le=200)] = 50,
) -> PageRequest:
    return PageRequest(cursor=cursor, limit=limit)


CurrentRuntime = Annotated[Runtime, Depends(get_runtime)]
PageQuery = Annotated[PageRequest, Depends(get_page_request)]
SearchQuery = Annotated[str, Query(max_length=200)]
RequiredSearchQuery = Annotated[str, Query(min_length=1, max_length=200)]
