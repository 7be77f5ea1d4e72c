from typing import Annotated

from fastapi import Depends, Request

from dev.fakes.store import FakeStore


async def get_store(request: Request) -> FakeStore:
    store: FakeStore = request.app.state.store
    return store


CurrentStore = Annotated[FakeStore, Depends(get_store)]
