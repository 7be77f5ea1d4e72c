"""The simulator plays the outside world. Its page builds a form for each route in `panels`."""

import importlib
import pkgutil
from ipaddress import ip_address
from pathlib import Path

from fastapi import Depends, FastAPI, Request
from fastapi.responses import FileResponse

from dev.fakes.store import FakeStore
from dev.simulator import panels
from ledgerline.core.error_handlers import install_error_handlers
from ledgerline.core.errors import ForbiddenError
from ledgerline.core.runtime import Runtime

PAGE_PATH = Path(__file__).with_name("page.html")


async def require_loopback_client(request: Request) -> None:
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ForbiddenError("loopback_only", "The simulator is only available on this computer.")


def create_simulator(runtime: Runtime) -> FastAPI:
    app = FastAPI(dependencies=[Depends(require_loopback_client)], docs_url=None, redoc_url=None)
    app.state.runtime = runtime
    app.state.store = FakeStore(runtime.settings)
    install_error_handlers(app)
    for panel in pkgutil.iter_modules(panels.__path__, f"{panels.__name__}."):
        app.include_router(importlib.import_module(panel.name).router)
    app.add_api_route("/", lambda: FileResponse(PAGE_PATH), include_in_schema=False)
    return app
