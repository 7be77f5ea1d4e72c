"""One Janus session over its WebSocket API."""

import asyncio
import itertools
import json
from collections.abc import Callable
from contextlib import suppress
from dataclasses import dataclass
from typing import Any

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed, WebSocketException
from websockets.typing import Subprotocol

from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.janus.settings import JanusSettings

AUDIOBRIDGE_PLUGIN = "janus.plugin.audiobridge"
SIP_PLUGIN = "janus.plugin.sip"
REQUEST_TIMEOUT_SECONDS = 8
KEEPALIVE_INTERVAL_SECONDS = 20

Json = dict[str, Any]


class JanusError(ProviderError):
    """Janus refused a request."""

    def __init__(self, code: int, reason: str) -> None:
        super().__init__(f"Janus responded with code={code}: {reason}")
        self.code = code


@dataclass(frozen=True)
class Message:
    """A reply or an event."""

    # Such as "event" for a plugin's message, "webrtcup", "media" or "hangup".
    kind: str
    handle_id: int | None
    # The plugin's part.
    data: Json
    sdp: str | None
    frame: Json


class JanusSession:
    def __init__(self, settings: JanusSettings, on_message: Callable[[Message], None]) -> None:
        self._settings = settings
        self._on_message = on_message
        self._id = 0
        self._socket: ClientConnection | None = None
        self._reader: asyncio.Task[None] | None = None
        self._transaction_ids = itertools.count()
        # By transaction: the reply, and whether an "ack" counts as one.
        self._pending: dict[str, tuple[asyncio.Future[Message], bool]] = {}

    async def connect(self) -> None:
        await self.disconnect()
        try:
            self._socket = await connect(
                self._settings.url, subprotocols=[Subprotocol("janus-protocol")], proxy=None
            )
        except (OSError, WebSocketException) as error:
            raise ProviderError(f"Janus is unreachable: {error!r}") from None
        self._reader = asyncio.create_task(self._read_messages(self._socket))

    async def disconnect(self) -> None:
        """The session and its calls stay in Janus for `reclaim_session_timeout`."""
        if self._socket:
            await self._socket.close()

    async def create(self) -> int:
        self._id = 0
        self._id = (await self._request({"janus": "create"})).frame["data"]["id"]
        return self._id

    async def claim(self, session_id: int) -> bool:
        """Return whether Janus still has the session."""
        self._id = session_id
        try:
            await self._request({"janus": "claim"})
        except JanusError:
            return False
        return True

    async def keep_alive(self) -> None:
        """Run until the connection fails, and then raise ProviderError."""
        assert self._reader is not None
        while True:
            await asyncio.wait([self._reader], timeout=KEEPALIVE_INTERVAL_SECONDS)
            await self._request({"janus": "keepalive"}, accepts_ack=True)

    async def attach(self, plugin: str) -> int:
        return int((await self._request({"janus": "attach", "plugin": plugin})).frame["data"]["id"])

    async def detach(self, handle_id: int) -> None:
        with suppress(JanusError):
            await self._request({"janus": "detach", "handle_id": handle_id})

    async def send(
        self, handle_id: int, body: Json, *, offer: str | None = None, answer: str | None = None
    ) -> Message:
        """Send `body` to the handle's plugin, and return the plugin's first reply."""
        request = {"janus": "message", "handle_id": handle_id, "body": body}
        if offer or answer:
            sdp_type = "offer" if offer else "answer"
            request["jsep"] = {"type": sdp_type, "sdp": offer or answer, "trickle": False}
        return await self._request(request)

    async def notify(self, handle_id: int, body: Json) -> None:
        """Send a request that the plugin may ignore without a reply."""
        request = {"janus": "message", "handle_id": handle_id, "body": body}
        await self._request(request, accepts_ack=True)

    async def _request(self, request: Json, *, accepts_ack: bool = False) -> Message:
        if self._socket is None:
            raise ProviderError("Janus is not connected")
        transaction_id = str(next(self._transaction_ids))
        request |= {
            "transaction": transaction_id,
            "apisecret": self._settings.api_secret.get_secret_value(),
        }
        if self._id:
            request["session_id"] = self._id
        future: asyncio.Future[Message] = asyncio.get_running_loop().create_future()
        self._pending[transaction_id] = (future, accepts_ack)
        try:
            async with asyncio.timeout(REQUEST_TIMEOUT_SECONDS):
                await self._socket.send(json.dumps(request))
                reply = await future
        except (ConnectionClosed, TimeoutError) as error:
            raise ProviderError(f"Janus did not respond: {error!r}") from None
        finally:
            del self._pending[transaction_id]
        if reply.kind == "error":
            raise JanusError(reply.frame["error"]["code"], reply.frame["error"]["reason"])
        if "error_code" in reply.data:
            raise JanusError(reply.data["error_code"], reply.data["error"])
        return reply

    async def _read_messages(self, socket: ClientConnection) -> None:
        with suppress(ConnectionClosed):
            async for text in socket:
                self._dispatch_frame(json.loads(text))
        for future, _ in self._pending.values():
            if not future.done():
                future.set_exception(ProviderError("Janus closed the connection"))

    def _dispatch_frame(self, frame: Json) -> None:
        message = Message(
            kind=frame["janus"],
            handle_id=frame.get("sender"),
            data=frame.get("plugindata", {}).get("data", {}),
            sdp=frame.get("jsep", {}).get("sdp"),
            frame=frame,
        )
        if pending := self._pending.get(frame.get("transaction", "")):
            future, accepts_ack = pending
            if not future.done() and (accepts_ack or message.kind != "ack"):
                future.set_result(message)
        # The SIP plugin reuses a request's transaction for later events, so replies go here too.
        if message.handle_id and message.kind not in ("ack", "success"):
            self._on_message(message)
