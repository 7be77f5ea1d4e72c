import asyncio
from collections import deque
from collections.abc import Callable
from uuid import UUID

import structlog

from ledgerline.providers.voice.events import EngineEvent

MAX_RETRY_DELAY_SECONDS = 10
# About five minutes, after which one bad event stops blocking the rest of its call.
MAX_ATTEMPT_COUNT = 32

EventHandler = Callable[[EngineEvent], None]

logger = structlog.get_logger()


class EventReporter:
    """Runs the blocking `handle_event` in threads: in order for each call, and with retries."""

    def __init__(self, handle_event: EventHandler) -> None:
        self._handle_event = handle_event
        self._queues: dict[UUID, deque[EngineEvent]] = {}
        self._tasks: set[asyncio.Task[None]] = set()

    def report(self, event: EngineEvent) -> None:
        if event.call_id in self._queues:
            self._queues[event.call_id].append(event)
            return
        self._queues[event.call_id] = deque([event])
        task = asyncio.create_task(self._deliver_queue(event.call_id))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def wait_until_idle(self, timeout_seconds: float) -> None:
        if self._tasks:
            await asyncio.wait(self._tasks, timeout=timeout_seconds)

    async def _deliver_queue(self, call_id: UUID) -> None:
        queue = self._queues[call_id]
        while queue:
            await self._deliver_event(queue.popleft())
        del self._queues[call_id]

    async def _deliver_event(self, event: EngineEvent) -> None:
        for attempt_count in range(MAX_ATTEMPT_COUNT):
            try:
                await asyncio.to_thread(self._handle_event, event)
            except Exception:
                event_type = type(event).__name__
                logger.exception("call_event_failed", call_id=str(event.call_id), type=event_type)
                await asyncio.sleep(min(0.2 * 2**attempt_count, MAX_RETRY_DELAY_SECONDS))
            else:
                return
