import base64
import hmac
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from ledgerline.providers.voice.janus.control import create_control_application
from ledgerline.providers.voice.janus.engine import JanusVoiceEngine, PlanRequest
from ledgerline.providers.voice.janus.gateway import Gateway
from ledgerline.providers.voice.janus.settings import JanusSettings, SipSettings, VoiceSettings
from ledgerline.providers.voice.janus.trunk import get_uri_user
from ledgerline.providers.voice.protocol import CallPlan

CONTROL_SECRET = "s" * 32


@pytest.fixture
def control_client(tmp_path):
    """The voice process's routes. Without the lifespan, nothing connects to Janus."""
    gateway = Gateway(
        JanusSettings(region="east", api_secret="secret", state_directory=tmp_path),
        SipSettings(domain="trunk.example.com", username="firm", password="password"),
        handle_event=print,
    )
    return TestClient(create_control_application(gateway, CONTROL_SECRET))


def test_voice_process_refuses_a_wrong_secret(control_client):
    request = PlanRequest(plan=CallPlan(call_id=uuid4(), region="east", version=1))

    response = control_client.post(
        "/plans", json=request.model_dump(mode="json"), headers={"Authorization": "Bearer wrong"}
    )

    assert response.status_code == 401


def test_probe_fails_while_janus_is_not_connected(control_client):
    assert control_client.get("/probe").status_code == 503


def test_turn_credential_is_the_hmac_of_its_username():
    region = {
        "id": "east",
        "name": "East",
        "control_url": "http://127.0.0.1:8100",
        "probe_url": "https://east.example.com/probe",
        "turn_urls": ["turn:turn.example.com"],
    }
    settings = VoiceSettings(regions=[region], control_secret=CONTROL_SECRET, turn_secret="turn")

    (server,) = JanusVoiceEngine(settings).list_regions()[0].ice_servers

    expected = hmac.digest(b"turn", server.username.encode(), "sha1")
    assert base64.b64decode(server.credential) == expected


@pytest.mark.parametrize(
    "uri",
    [
        "sip:+12125550134@trunk.example.com;user=phone",
        "sips:%2B12125550134@trunk.example.com",
        "sip:+12125550134;isup-oli=62@trunk.example.com",
        "tel:+12125550134",
    ],
)
def test_number_is_read_from_each_form_of_uri(uri):
    assert get_uri_user(uri) == "+12125550134"
