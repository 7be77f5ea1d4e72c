from starlette.types import ASGIApp, Message, Receive, Scope, Send

BEARER_SUBPROTOCOL = "bearer"


class BrowserHandshakeMiddleware:
    """A browser cannot set WebSocket headers, so it sends the subprotocols `bearer, <token>`."""

    def __init__(self, app: ASGIApp) -> None:
        self._app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        match scope.get("subprotocols"):
            case [scheme, token] if scheme == BEARER_SUBPROTOCOL:
                headers = [*scope["headers"], (b"authorization", f"Bearer {token}".encode())]
            case _:
                return await self._app(scope, receive, send)

        async def send_with_subprotocol(message: Message) -> None:
            if message["type"] == "websocket.accept":
                message = {**message, "subprotocol": BEARER_SUBPROTOCOL}
            await send(message)

        return await self._app({**scope, "headers": headers}, receive, send_with_subprotocol)
