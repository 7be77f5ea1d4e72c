"""A signed-in user with Chromium as the call audio, and the API called as the app calls it."""

import json
from uuid import uuid4

from ledgerline.providers.voice.audio import decode_audio
from tests.integration.support.processes import wait_until
from tests.integration.support.tones import Listener
from tests.support.accounts import get_json

CREATE_OFFER = """(async () => {
  const connection = (window.connection = new RTCPeerConnection());
  const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
  connection.addTrack(microphone.getAudioTracks()[0], microphone);
  const hasCandidate = new Promise((resolve) => (connection.onicecandidate = resolve));
  await connection.setLocalDescription();
  await hasCandidate;
  return connection.localDescription.sdp;
})()"""


class Softphone(Listener):
    def __init__(self, api, page):
        self.api = api
        self.page = page
        self.user = get_json(api.get("/me"))
        self.call_id = None

    def place_call(self, **callee):
        self.call_id = str(uuid4())
        self._connect("/calls", id=self.call_id, **callee)

    def wait_for_ring(self):
        (call,) = wait_until(self.list_live_calls)
        self.call_id = call["id"]
        return call

    def answer(self):
        self.wait_for_ring()
        self._connect(f"/calls/{self.call_id}/answer")

    def reconnect(self):
        self._connect(f"/calls/{self.call_id}/reconnect")

    def close_connection(self):
        self.page.evaluate("window.connection?.close()")

    def post(self, action, **body):
        self.api.post(f"/calls/{self.call_id}/{action}", json=body or None).raise_for_status()

    def toggle(self, control, is_on=True):
        get_json(self.api.put(f"/calls/{self.call_id}/{control}", json={"isOn": is_on}))

    def list_live_calls(self):
        return get_json(self.api.get("/calls/live"))["items"]

    def fetch_call(self):
        return get_json(self.api.get(f"/calls/{self.call_id}"))

    def wait_for_call(self, **expected):
        """Wait until the call has the `expected` fields, and return it."""
        return wait_until(
            lambda: expected.items() <= (call := self.fetch_call()).items() and call,
            timeout_seconds=30,
        )

    def fetch_recorded_audio(self):
        self.wait_for_call(recordingStatus="ready")
        recording = get_json(self.api.get(f"/calls/{self.call_id}/recording"))
        return decode_audio(self.api.get(recording["url"]).content)

    def get_samples(self):
        return self.page.get_samples()

    def reset(self):
        for call in self.list_live_calls():
            get_json(self.api.post(f"/calls/{call['id']}/hang-up"))
        get_json(self.api.patch("/me", json={"chosenPresence": "available"}))
        self.close_connection()
        self.page.clear_samples()

    def _connect(self, path, **body):
        offer_sdp = self.page.evaluate(CREATE_OFFER)
        connection = get_json(self.api.post(path, json={**body, "offerSdp": offer_sdp}))
        answer = json.dumps({"type": "answer", "sdp": connection["answerSdp"]})
        self.page.evaluate(f"connection.setRemoteDescription({answer})")
