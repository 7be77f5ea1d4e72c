"""What the receptionist says. It speaks only these texts, never a language model's output."""

import base64
from uuid import UUID

from ledgerline.core.errors import UnavailableError
from ledgerline.core.transaction import Transaction
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.receptionist.models import ReceptionistSettings
from ledgerline.modules.receptionist.schemas import (
    VARIABLE_PATTERN,
    ReceptionistPreviewResponse,
    ReceptionistScript,
)
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.speech.protocol import SpeechSynthesizer
from ledgerline.providers.voice.audio import MP3, SAMPLE_RATE, decode_audio, encode_audio

DISCLOSURE = (
    "I’m an automated receptionist, and this call is recorded. "
    "I can take a message, but I can’t give advice or account information."
)
CLOSING = "Thank you. I’ll pass your message to {advisor_name}. Goodbye."
DEFAULT_SCRIPT = ReceptionistScript(
    greeting="Thank you for calling {firm_name}. {advisor_name} can’t take your call right now.",
    questions=[
        "May I have your name?",
        "What are you calling about?",
        "What is the best number to call you back on?",
        "Is it urgent?",
    ],
)


def get_script(transaction: Transaction, team_id: UUID) -> ReceptionistScript:
    settings = transaction.session.get(ReceptionistSettings, team_id)
    return ReceptionistScript.model_validate(settings) if settings else DEFAULT_SCRIPT


def save_script(transaction: Transaction, team_id: UUID, script: ReceptionistScript) -> None:
    transaction.session.merge(
        ReceptionistSettings(team_id=team_id, greeting=script.greeting, questions=script.questions)
    )


def render_lines(transaction: Transaction, script: ReceptionistScript, user_id: UUID) -> list[str]:
    """Return the texts for a call to `user_id`. The caller replies to each but the last."""
    user = accounts.get_user(transaction, user_id)
    team = accounts.get_team(transaction, user.team_id)
    values = {"advisor_name": user.name, "firm_name": team.name}
    first_question, *other_questions = script.questions
    lines = [f"{script.greeting} {DISCLOSURE} {first_question}", *other_questions, CLOSING]
    return [VARIABLE_PATTERN.sub(lambda match: values[match[1]], line) for line in lines]


def build_preview(
    synthesizer: SpeechSynthesizer | None, lines: list[str]
) -> ReceptionistPreviewResponse:
    if synthesizer is None:
        return ReceptionistPreviewResponse(lines=lines, audio_url=None, duration_ms=0)
    try:
        chunks = [decode_audio(synthesizer.synthesize_speech(line)) for line in lines]
    except ProviderError:
        message = "The speech service didn’t respond. Try again in a moment."
        raise UnavailableError("speech_unavailable", message) from None
    encoded_audio = base64.b64encode(encode_audio(chunks, MP3)).decode()
    return ReceptionistPreviewResponse(
        lines=lines,
        audio_url=f"data:{MP3.content_type};base64,{encoded_audio}",
        duration_ms=sum(map(len, chunks)) * 1000 // SAMPLE_RATE,
    )
