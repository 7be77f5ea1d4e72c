import json
from typing import Any, cast

from pydantic_core import to_json
from redis import Redis

from ledgerline.core.settings import Settings


class FakeStore:
    """The fakes' state as JSON in Redis, so that the API and the workers share it."""

    def __init__(self, settings: Settings) -> None:
        self._redis = Redis.from_url(settings.redis_url, decode_responses=True)
        self._prefix = f"{settings.redis_namespace}:fake:"

    def get_value(self, key: str, default: Any = None) -> Any:
        stored_value = cast(str | None, self._redis.get(self._prefix + key))
        return default if stored_value is None else json.loads(stored_value)

    def set_value(self, key: str, value: object) -> None:
        self._redis.set(self._prefix + key, to_json(value))

    def append_item(self, key: str, item: object) -> None:
        self._redis.rpush(self._prefix + key, to_json(item))

    def list_items(self, key: str) -> list[Any]:
        """Return the items of `key`, oldest first."""
        items = cast(list[str], self._redis.lrange(self._prefix + key, 0, -1))
        return [json.loads(item) for item in items]

    def pop_item(self, key: str) -> Any:
        """Remove and return the oldest item of `key`, or None."""
        item = cast(str | None, self._redis.lpop(self._prefix + key))
        return None if item is None else json.loads(item)

    def clear(self) -> None:
        for key in self._redis.scan_iter(f"{self._prefix}*", count=5000):
            self._redis.delete(key)
