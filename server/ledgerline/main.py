"""The production entry point: real providers, configured by the environment."""

import gc

from fastapi import FastAPI

from ledgerline.application import create_application
from ledgerline.cli import create_cli
from ledgerline.core.clock import SystemClock
from ledgerline.core.logging import configure_logging
from ledgerline.core.runtime import Runtime
from ledgerline.core.settings import Settings, load_optional_settings, load_settings
from ledgerline.providers.address_guard import AddressGuard, AddressGuardSettings
from ledgerline.providers.archiver.smtp import SmtpArchiver
from ledgerline.providers.calendar.http import HttpCalendarFeeds
from ledgerline.providers.chat_network.http import ChatNetworkSettings, HttpChatNetworkGateway
from ledgerline.providers.container import Providers
from ledgerline.providers.crm.json_api import JsonApiCrm
from ledgerline.providers.email.smtp import SmtpEmailSender, SmtpSettings
from ledgerline.providers.guarded_http import GuardedHttpClient
from ledgerline.providers.language_model.openai_compatible import (
    LanguageModelSettings,
    OpenAiCompatibleLanguageModel,
)
from ledgerline.providers.mms.mm7 import Mm7Gateway, Mm7Settings
from ledgerline.providers.push.gorush import GorushGateway, GorushSettings
from ledgerline.providers.sms.kannel import KannelGateway, KannelSettings
from ledgerline.providers.speech.openai_compatible import (
    OpenAiCompatibleSynthesizer,
    SpeechSettings,
)
from ledgerline.providers.sso.oidc import OidcProvider, OidcSettings
from ledgerline.providers.storage.factory import create_storage
from ledgerline.providers.transcription.openai_compatible import (
    OpenAiCompatibleTranscriber,
    TranscriptionSettings,
)
from ledgerline.providers.voice.janus.engine import JanusVoiceEngine
from ledgerline.providers.voice.janus.settings import VoiceSettings
from ledgerline.voice import run_voice_process


def create_runtime() -> Runtime:
    settings = load_settings(Settings)
    address_guard = AddressGuard(load_settings(AddressGuardSettings))
    chat_settings = load_optional_settings(ChatNetworkSettings)
    gorush_settings = load_optional_settings(GorushSettings)
    configure_logging(settings.log_level)
    kannel_settings = load_optional_settings(KannelSettings)
    oidc_settings = load_optional_settings(OidcSettings)
    mm7_settings = load_optional_settings(Mm7Settings)
    model_settings = load_optional_settings(LanguageModelSettings)
    speech_settings = load_optional_settings(SpeechSettings)
    transcription_settings = load_optional_settings(TranscriptionSettings)
    voice_settings = load_optional_settings(VoiceSettings)
    providers = Providers(
        archiver=SmtpArchiver(address_guard),
        calendar_feeds=HttpCalendarFeeds(GuardedHttpClient(address_guard)),
        chat_network=HttpChatNetworkGateway(chat_settings) if chat_settings else None,
        crm=JsonApiCrm(GuardedHttpClient(address_guard)),
        email=SmtpEmailSender(load_settings(SmtpSettings)),
        mms=Mm7Gateway(mm7_settings) if mm7_settings else None,
        language_model=OpenAiCompatibleLanguageModel(model_settings) if model_settings else None,
        push=GorushGateway(gorush_settings) if gorush_settings else None,
        sms=KannelGateway(kannel_settings, settings.public_url) if kannel_settings else None,
        speech=OpenAiCompatibleSynthesizer(speech_settings) if speech_settings else None,
        sso=OidcProvider(oidc_settings) if oidc_settings else None,
        storage=create_storage(),
        transcriber=(
            OpenAiCompatibleTranscriber(transcription_settings) if transcription_settings else None
        ),
        voice=JanusVoiceEngine(voice_settings) if voice_settings else None,
    )
    return Runtime(settings, providers, SystemClock())


def create_app() -> FastAPI:
    app = create_application(create_runtime())
    # Startup's objects live as long as the process; scanning them would pause requests.
    gc.freeze()
    return app


cli = create_cli(create_runtime, "ledgerline.main:create_app")


@cli.command("voice")
def run_voice(host: str = "127.0.0.1", port: int = 8100) -> None:
    """Connect one region's Janus to its calls. Run one beside each Janus."""
    run_voice_process(create_runtime(), host, port)
