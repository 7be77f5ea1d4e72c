import asyncio
from contextlib import suppress

from fastapi import APIRouter, WebSocket, WebSocketDisconnect

from ledgerline.core.dependencies import CurrentRuntime
from ledgerline.modules.realtime.stream import EventStream

router = APIRouter()


@router.websocket("/events")
async def stream_events(
    socket: WebSocket, runtime: CurrentRuntime, after: int | None = None
) -> None:
    """Accepts before authenticating, because clients can read a close code but not a status."""
    await socket.accept()
    token = socket.headers.get("authorization", "").removeprefix("Bearer ")
    stream = EventStream(socket, runtime, socket.app.state.event_hub, token)
    sender = asyncio.create_task(stream.send_events(after))
    receiver = asyncio.create_task(_wait_for_disconnect(socket))
    try:
        finished, _ = await asyncio.wait([sender, receiver], return_when=asyncio.FIRST_COMPLETED)
        # Uvicorn raises RuntimeError for a frame that is sent after its own ping timeout.
        with suppress(WebSocketDisconnect, RuntimeError):
            finished.pop().result()
    finally:
        sender.cancel()
        receiver.cancel()


async def _wait_for_disconnect(socket: WebSocket) -> None:
    while (await socket.receive())["type"] != "websocket.disconnect":
        pass
