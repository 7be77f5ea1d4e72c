"""Chromium in the private network, driven through the DevTools protocol."""

import base64
import contextlib
import json
import os
from pathlib import Path

import httpx
import numpy as np
from websockets.sync.client import connect

from tests.integration.support.processes import get_free_port, wait_until
from tests.integration.support.tones import TONE_AMPLITUDE, Listener

AUDIO_SCRIPT = Path(__file__).with_name("page_audio.mjs").read_text()
FLAGS = [
    "--headless",
    "--no-sandbox",
    "--disable-gpu",
    "--disable-background-networking",
    "--disable-component-update",
    "--disable-background-timer-throttling",
    "--disable-renderer-backgrounding",
    "--no-proxy-server",
    "--autoplay-policy=no-user-gesture-required",
    "--use-fake-device-for-media-stream",
    "--use-fake-ui-for-media-stream",
    "--window-size=390,844",
]


class Chromium:
    def __init__(self, network):
        port = get_free_port()
        self._url = f"http://127.0.0.1:{port}/json"
        profile_directory = network.processes.directory / "chromium"
        options = [f"--remote-debugging-port={port}", f"--user-data-dir={profile_directory}"]
        program = os.environ.get("CHROMIUM_PATH", "chromium")
        network.start("chromium", [program, *FLAGS, *options, "about:blank"])
        network.publish_port(port)

    def open_page(self, url, tone, *, script=""):
        """Open `url` with a microphone that sends `tone`. `script` runs before the page's own."""
        page = Page(wait_until(self._create_target)["webSocketDebuggerUrl"])
        options = json.dumps({"toneFrequency": tone, "toneAmplitude": TONE_AMPLITUDE})
        source = f"{script}\nwindow.testAudioOptions = {options};\n{AUDIO_SCRIPT}"
        page.send("Page.enable")
        page.send("Page.addScriptToEvaluateOnNewDocument", source=source)
        page.send("Page.navigate", url=url)
        wait_until(lambda: page.evaluate("'takeHeardAudio' in window"))
        return page

    def _create_target(self):
        with contextlib.suppress(httpx.TransportError):
            return httpx.put(f"{self._url}/new", timeout=30).json()


class Page(Listener):
    def __init__(self, socket_url):
        self._exit_stack = contextlib.ExitStack()
        self._socket = self._exit_stack.enter_context(
            connect(socket_url, max_size=None, proxy=None, ping_interval=None)
        )
        self._request_id = 0
        self._heard = b""

    def send(self, method, **parameters):
        self._request_id += 1
        request = {"id": self._request_id, "method": method, "params": parameters}
        self._socket.send(json.dumps(request))
        while (message := json.loads(self._socket.recv(60))).get("id") != self._request_id:
            pass
        assert "error" not in message, message
        return message["result"]

    def evaluate(self, expression):
        result = self.send(
            "Runtime.evaluate", expression=expression, awaitPromise=True, returnByValue=True
        )
        assert "exceptionDetails" not in result, result
        return result["result"].get("value")

    def get_samples(self):
        self._heard += base64.b64decode(self.evaluate("takeHeardAudio()"))
        return np.frombuffer(self._heard, np.int16)

    def clear_samples(self):
        self.get_samples()
        self._heard = b""

    def close(self):
        self.send("Page.close")
        self._exit_stack.close()
