"""`ledgerline voice`: one region's process between Janus and the calls module."""

from functools import partial

import uvicorn

from ledgerline.core.discovery import import_all_models
from ledgerline.core.runtime import Runtime
from ledgerline.core.settings import load_settings
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.providers.voice.janus.control import create_control_application
from ledgerline.providers.voice.janus.gateway import Gateway
from ledgerline.providers.voice.janus.settings import JanusSettings, SipSettings, VoiceSettings

# Longer than httpx keeps an idle connection, so that no request races this side's close.
KEEP_ALIVE_SECONDS = 30


def run_voice_process(runtime: Runtime, host: str, port: int) -> None:
    voice_settings = load_settings(VoiceSettings)
    janus_settings = load_settings(JanusSettings)
    if janus_settings.region not in [region.id for region in voice_settings.regions]:
        raise SystemExit(f"JANUS_REGION={janus_settings.region} is not an id in VOICE_REGIONS")
    import_all_models()
    gateway = Gateway(janus_settings, load_settings(SipSettings), partial(handle_event, runtime))
    app = create_control_application(gateway, voice_settings.control_secret.get_secret_value())
    uvicorn.run(
        app,
        host=host,
        port=port,
        access_log=False,
        log_level="warning",
        timeout_keep_alive=KEEP_ALIVE_SECONDS,
    )
