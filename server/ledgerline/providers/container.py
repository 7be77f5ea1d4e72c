from dataclasses import dataclass

from ledgerline.providers.archiver.protocol import Archiver
from ledgerline.providers.chat_network.protocol import ChatNetworkGateway
from ledgerline.providers.email.protocol import EmailSender
from ledgerline.providers.mms.protocol import MmsGateway
from ledgerline.providers.push.protocol import PushGateway
from ledgerline.providers.sms.protocol import SmsGateway
from ledgerline.providers.sso.protocol import IdentityProvider
from ledgerline.providers.storage.protocol import FileStorage
from ledgerline.providers.voice.protocol import VoiceEngine


@dataclass(frozen=True, kw_only=True)
class Providers:
    """Every outside system. None means that the operator has not configured it."""

    archiver: Archiver

    chat_network: ChatNetworkGateway | None

    email: EmailSender

    mms: MmsGateway | None

    push: PushGateway | None

    sms: SmsGateway | None

    sso: IdentityProvider | None

    storage: FileStorage

    voice: VoiceEngine | None
