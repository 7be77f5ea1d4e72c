"""The app's own call screens and WebRTC code, with real audio through Janus."""

import pytest

from tests.integration.support.processes import wait_until
from tests.integration.support.production import BUSINESS_NUMBER
from tests.integration.support.telephony import start_telephony
from tests.integration.support.tones import Tone
from tests.integration.support.web_app import WebApp, export_web_app, serve_web_app

# The first test's setup includes the web export.
pytestmark = pytest.mark.timeout(600)


@pytest.fixture(scope="module")
def telephony(tmp_path_factory):
    export_web_app()
    with start_telephony(tmp_path_factory.mktemp("telephony")) as telephony:
        yield telephony


@pytest.fixture(scope="module")
def app_url(telephony):
    return serve_web_app(telephony)


@pytest.fixture
def client(telephony):
    return telephony.client


@pytest.fixture
def app(telephony, app_url):
    telephony.reset()
    app = WebApp(telephony.chromium, app_url, telephony.advisor, Tone.ADVISOR, "/calls")
    app.wait_for_text("Calls")
    yield app
    app.page.close()


@pytest.fixture
def answered_call(app, client):
    client.dial(BUSINESS_NUMBER)
    app.tap("Answer")
    client.wait_for_tones(Tone.ADVISOR)


def test_call_from_the_dialer_has_audio_both_ways(app, client):
    app.tap("Dialer")
    app.fill("Phone number", "2125550134")
    app.tap("Call")

    client.answer()

    client.wait_for_tones(Tone.ADVISOR)
    app.page.wait_for_tones(Tone.CLIENT)


def test_answered_call_has_audio_both_ways(answered_call, app):
    app.page.wait_for_tones(Tone.CLIENT)


def test_mute_button_silences_the_microphone(answered_call, app, client):
    app.tap("Mute")

    client.wait_for_tones()


def test_end_call_button_hangs_up_the_client(answered_call, app, client):
    app.tap("End call")

    wait_until(client.is_idle, timeout_seconds=10)
