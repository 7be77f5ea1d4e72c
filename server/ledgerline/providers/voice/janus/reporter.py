import asyncio
import itertools
from collections.abc import Callable
from functools import partial
from uuid import UUID

import structlog

from ledgerline.providers.voice.events import AudioRecorded, CallClosed, EngineEvent

MAX_RETRY_DELAY_SECONDS = 10
# About five minutes, after which one bad event stops blocking the rest of its call.
MAX_ATTEMPT_COUNT = 32

EventHandler = Callable[[EngineEvent], None]
# The call, and whether the queue holds its recorded audio.
QueueKey = tuple[UUID, bool]

logger = structlog.get_logger()


class EventReporter:
    """Runs the blocking `handle_event` in threads: in order for each call, and with retries.

    Recorded audio has a queue of its own and is retried without a limit, so that a storage
    outage neither loses it nor delays a hang-up. CallClosed follows both queues.
    """

    def __init__(self, handle_event: EventHandler) -> None:
        self._handle_event = handle_event
        # A queue is a chain of tasks, each of which waits for the one before.
        self._last_tasks: dict[QueueKey, asyncio.Task[None]] = {}

    def report(self, event: EngineEvent) -> None:
        key = (event.call_id, isinstance(event, AudioRecorded))
        keys = [key, (event.call_id, True)] if isinstance(event, CallClosed) else [key]
        previous_tasks = [self._last_tasks[each] for each in keys if each in self._last_tasks]
        task = self._last_tasks[key] = asyncio.create_task(self._deliver(event, previous_tasks))
        task.add_done_callback(partial(self._remove_empty_queue, key))

    async def wait_until_idle(self, timeout_seconds: float) -> None:
        if self._last_tasks:
            await asyncio.wait(self._last_tasks.values(), timeout=timeout_seconds)

    def _remove_empty_queue(self, key: QueueKey, task: asyncio.Task[None]) -> None:
        if self._last_tasks.get(key) is task:
            del self._last_tasks[key]

    async def _deliver(self, event: EngineEvent, previous_tasks: list[asyncio.Task[None]]) -> None:
        await asyncio.gather(*previous_tasks)
        is_audio = isinstance(event, AudioRecorded)
        delay_seconds = 0.2
        for _ in itertools.count() if is_audio else range(MAX_ATTEMPT_COUNT):
            try:
                await asyncio.to_thread(self._handle_event, event)
            except Exception:
                event_type = type(event).__name__
                logger.exception("call_event_failed", call_id=str(event.call_id), type=event_type)
                await asyncio.sleep(delay_seconds)
                delay_seconds = min(delay_seconds * 2, MAX_RETRY_DELAY_SECONDS)
            else:
                return
