"""The app's own screens in Chromium, against the production server."""

import json
import os
import subprocess
import sys

from starlette.staticfiles import StaticFiles

from dev.browser_handshake import BrowserHandshakeMiddleware
from ledgerline import main
from tests.integration.support.processes import (
    PROJECT_DIRECTORY,
    SERVER_DIRECTORY,
    get_free_port,
    wait_until,
)

DEV_DIRECTORY = PROJECT_DIRECTORY / "dev"
APP_PATH_PREFIXES = ("/_expo/", "/assets/")

# Screens beneath the current one stay mounted, so only the topmost match counts.
FIND_ELEMENT_CENTER = """(name) => {
  for (const element of document.querySelectorAll('[role=button], [role=tab], input')) {
    if ((element.ariaLabel ?? element.innerText.trim()) !== name) continue;
    if (element.ariaDisabled === 'true') continue;
    const { x, y, width, height } = element.getBoundingClientRect();
    const center = { x: x + width / 2, y: y + height / 2 };
    if (element.contains(document.elementFromPoint(center.x, center.y))) return center;
  }
}"""


def create_browser_server():
    """The production API with the browser's WebSocket handshake, and the export on its origin."""
    api = BrowserHandshakeMiddleware(main.create_app())
    files = StaticFiles(directory=DEV_DIRECTORY / "dist")

    async def route_request(scope, receive, send):
        if b"text/html" in dict(scope.get("headers", [])).get(b"accept", b""):
            await files(scope | {"path": "/index.html"}, receive, send)
        elif scope.get("path", "").startswith(APP_PATH_PREFIXES):
            await files(scope, receive, send)
        else:
            await api(scope, receive, send)

    return route_request


def export_web_app():
    """E2E_REUSE_EXPORT=1 keeps the last export, as it does for the Playwright tests."""
    if not os.environ.get("E2E_REUSE_EXPORT"):
        command = ["npx", "expo", "export", "--platform", "web", "--no-minify"]
        environment = os.environ | {"EXPO_OFFLINE": "1"}
        subprocess.run(command, cwd=DEV_DIRECTORY, env=environment, check=True)


def serve_web_app(telephony):
    """Return the address at which Chromium reaches the app and its API."""
    port = get_free_port()
    factory = f"{__name__}:{create_browser_server.__name__}"
    telephony.processes.start(
        "web-app",
        [sys.executable, "-m", "uvicorn", "--factory", factory, "--port", port, "--no-access-log"],
        environment=telephony.deployment.environment,
        port=port,
        working_directory=SERVER_DIRECTORY,
    )
    telephony.network.import_port(port)
    return f"http://127.0.0.1:{port}"


class WebApp:
    """The app, signed in as `softphone`'s user, with the browser's peer connection."""

    def __init__(self, chromium, url, softphone, tone, path):
        token = softphone.api.headers["Authorization"].removeprefix("Bearer ")
        storage = {
            "ledgerline-dev.apiUrl": url,
            "ledgerline-dev.callAudio": "webrtc",
            "ledgerline.session": json.dumps({"token": token, "userId": softphone.user["id"]}),
        }
        script = f"Object.assign(localStorage, {json.dumps(storage)});"
        self.page = chromium.open_page(url + path, tone, script=script)

    def tap(self, name):
        center = self._wait_for_center(name)
        for event_type in ("mousePressed", "mouseReleased"):
            self.page.send(
                "Input.dispatchMouseEvent", type=event_type, button="left", clickCount=1, **center
            )

    def fill(self, name, text):
        self.tap(name)
        self.page.send("Input.insertText", text=text)

    def wait_for_text(self, text):
        wait_until(lambda: text in self.page.evaluate("document.body?.innerText ?? ''"))

    def _wait_for_center(self, name):
        """Wait until the control is in the same position twice, so that it is not animating."""
        centers = [None]

        def find_stable_center():
            centers.append(self.page.evaluate(f"({FIND_ELEMENT_CENTER})({json.dumps(name)})"))
            return centers[-1] == centers[-2] and centers[-1]

        try:
            return wait_until(find_stable_center, timeout_seconds=30)
        except TimeoutError as error:
            screen_text = self.page.evaluate("document.body.innerText")
            raise AssertionError(f"no control with name={name!r} in {screen_text!r}") from error
