from pathlib import Path

from dev.fakes.archiver import FakeArchiver
from dev.fakes.calendar import FakeCalendarFeeds
from dev.fakes.carrier import FakeCarrier
from dev.fakes.chat_network import FakeChatNetwork
from dev.fakes.crm import FakeCrm
from dev.fakes.email import FakeEmailSender
from dev.fakes.mms import FakeMmsGateway
from dev.fakes.model_servers import FakeLanguageModel, FakeSpeechSynthesizer, FakeTranscriber
from dev.fakes.push import FakePushGateway
from dev.fakes.sso import FakeIdentityProvider
from dev.fakes.store import FakeStore
from dev.fakes.voice import FakeVoiceEngine
from ledgerline.providers.container import Providers
from ledgerline.providers.storage.directory import DirectoryStorage


def create_fake_providers(store: FakeStore, storage_directory: Path) -> Providers:
    """A fake holds no state of its own, so any instance on the same `store` is equivalent."""
    return Providers(
        archiver=FakeArchiver(store),
        calendar_feeds=FakeCalendarFeeds(store),
        chat_network=FakeChatNetwork(store),
        crm=FakeCrm(store),
        email=FakeEmailSender(store),
        language_model=FakeLanguageModel(store),
        mms=FakeMmsGateway(store),
        push=FakePushGateway(store),
        sms=FakeCarrier(store),
        speech=FakeSpeechSynthesizer(store),
        sso=FakeIdentityProvider(store),
        storage=DirectoryStorage(storage_directory),
        transcriber=FakeTranscriber(store),
        voice=FakeVoiceEngine(store),
    )
