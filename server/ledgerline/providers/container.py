from dataclasses import dataclass

from ledgerline.providers.archiver.protocol import Archiver
from ledgerline.providers.calendar.protocol import CalendarFeeds
from ledgerline.providers.chat_network.protocol import ChatNetworkGateway
from ledgerline.providers.crm.protocol import Crm
from ledgerline.providers.email.protocol import EmailSender
from ledgerline.providers.language_model.protocol import LanguageModel
from ledgerline.providers.mms.protocol import MmsGateway
from ledgerline.providers.push.protocol import PushGateway
from ledgerline.providers.sms.protocol import SmsGateway
from ledgerline.providers.speech.protocol import SpeechSynthesizer
from ledgerline.providers.sso.protocol import IdentityProvider
from ledgerline.providers.storage.protocol import FileStorage
from ledgerline.providers.transcription.protocol import Transcriber
from ledgerline.providers.voice.protocol import VoiceEngine


@dataclass(frozen=True, kw_only=True)
class Providers:
    """Every outside system. None means that the operator has not configured it."""

    archiver: Archiver
    calendar_feeds: CalendarFeeds
    chat_network: ChatNetworkGateway | None
    crm: Crm
    email: EmailSender
    language_model: LanguageModel | None
    mms: MmsGateway | None
    push: PushGateway | None
    sms: SmsGateway | None
    speech: SpeechSynthesizer | None
    sso: IdentityProvider | None
    storage: FileStorage
    transcriber: Transcriber | None
    voice: VoiceEngine | None
