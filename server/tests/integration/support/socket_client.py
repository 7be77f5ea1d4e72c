"""Keeps state from events alone, and resumes after each disconnection, as the app does."""

import itertools
import json
from contextlib import suppress

from websockets.exceptions import WebSocketException
from websockets.sync.client import connect

POLL_INTERVAL_SECONDS = 0.2


def connect_socket(api_url, headers, after=None):
    query = "" if after is None else f"?after={after}"
    url = f"{api_url.replace('http', 'ws', 1)}/events{query}"
    return connect(url, additional_headers=headers, proxy=None, open_timeout=60, ping_interval=None)


class SocketClient:
    def __init__(self, api_urls, headers):
        self._api_urls = api_urls
        self._headers = headers
        self.last_event_id = None
        self.event_ids = []
        self.reset_count = 0
        self.objects_by_id = {}

    def follow_events(self, should_stop):
        for api_url in itertools.cycle(self._api_urls):
            if should_stop.wait(POLL_INTERVAL_SECONDS):
                return
            with (
                suppress(OSError, WebSocketException),
                connect_socket(api_url, self._headers, self.last_event_id) as socket,
            ):
                while not should_stop.is_set():
                    with suppress(TimeoutError):
                        self._apply_frame(json.loads(socket.recv(POLL_INTERVAL_SECONDS)))

    def _apply_frame(self, frame):
        if frame["kind"] == "reset":
            self.reset_count += 1
        elif frame["kind"] == "event":
            self.event_ids.append(frame["id"])
            for key in frame["event"].keys() & {"message", "conversation", "contact"}:
                for item in normalize_object(frame["event"][key]):
                    self._store_object(item)
        self.last_event_id = frame["id"]

    def _store_object(self, item):
        stored_item = self.objects_by_id.get(item["id"])
        if stored_item is None or stored_item["version"] < item["version"]:
            self.objects_by_id[item["id"]] = item


def normalize_object(item):
    """Return `item` and the contacts that it embeds, which have their own versions."""
    fields = {key: value for key, value in item.items() if key != "contacts"}
    return [fields, *item.get("contacts", [])]
