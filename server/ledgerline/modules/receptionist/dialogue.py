"""Plays the script to a caller, one prompt at a time. Each step is idempotent."""

from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import structlog

from ledgerline.core.runtime import Runtime
from ledgerline.modules.calls import prompts
from ledgerline.modules.calls.changes import lock_call
from ledgerline.modules.calls.legs import RECEPTIONIST_TIME_LIMIT
from ledgerline.modules.calls.models import Call, CallPrompt, CallState
from ledgerline.modules.receptionist import scripts
from ledgerline.modules.receptionist.models import ReceptionistDialogue
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice.protocol import Prompt

VOICEMAIL_PROMPT_PATH = Path(__file__).with_name("voicemail-prompt.opus")
# With less time left, the receptionist says goodbye instead of being cut off in a question.
MIN_QUESTION_DURATION = timedelta(seconds=20)
ANSWER_END_SILENCE_SECONDS = 1.8
VOICEMAIL_END_SILENCE_SECONDS = 5

logger = structlog.get_logger()


def start_dialogue(runtime: Runtime, call_id: UUID) -> None:
    with runtime.begin() as transaction:
        call = lock_call(transaction, call_id)
        dialogue = transaction.session.get(ReceptionistDialogue, call_id)
        if dialogue is None:
            script = scripts.get_script(transaction, call.team_id)
            lines = scripts.render_lines(transaction, script, call.user_id)
            dialogue = transaction.insert(
                ReceptionistDialogue(call_id=call_id, remaining_lines=lines, prompt_id=uuid4())
            )
    _play_next_line(runtime, call, dialogue)


def continue_dialogue(runtime: Runtime, prompt_id: UUID) -> None:
    with runtime.begin() as transaction:
        call = lock_call(transaction, transaction.session.get_one(CallPrompt, prompt_id).call_id)
        dialogue = transaction.session.get(ReceptionistDialogue, call.id)
        if dialogue is None or call.receptionist_answered_at is None:
            return
        if dialogue.prompt_id == prompt_id:
            lines = dialogue.remaining_lines[1:]
            remaining_duration = (
                call.receptionist_answered_at + RECEPTIONIST_TIME_LIMIT - transaction.now
            )
            dialogue.remaining_lines = (
                lines if remaining_duration > MIN_QUESTION_DURATION else lines[-1:]
            )
            dialogue.prompt_id = uuid4()
    _play_next_line(runtime, call, dialogue)


def _play_next_line(runtime: Runtime, call: Call, dialogue: ReceptionistDialogue) -> None:
    if call.state is not CallState.RECEPTIONIST:
        return
    is_closing = len(dialogue.remaining_lines) <= 1
    audio = _synthesize_line(runtime, dialogue) if dialogue.remaining_lines else None
    if audio:
        prompt = Prompt(
            id=dialogue.prompt_id,
            audio=audio,
            captures_reply=not is_closing,
            end_silence_seconds=ANSWER_END_SILENCE_SECONDS,
            max_reply_seconds=RECEPTIONIST_TIME_LIMIT.total_seconds(),
        )
        prompts.play_prompt(runtime, call.id, prompt)
    elif is_closing:
        prompts.end_receptionist_call(runtime, call.id)
    else:
        _take_voicemail(runtime, dialogue)


def _synthesize_line(runtime: Runtime, dialogue: ReceptionistDialogue) -> bytes | None:
    if runtime.providers.speech is None:
        return None
    try:
        return runtime.providers.speech.synthesize_speech(dialogue.remaining_lines[0])
    except ProviderError as error:
        logger.warning("speech_failed", call_id=str(dialogue.call_id), error=str(error))
        return None


def _take_voicemail(runtime: Runtime, dialogue: ReceptionistDialogue) -> None:
    """The fixed prompt asks for everything at once, so it replaces the remaining questions."""
    with runtime.begin() as transaction:
        lock_call(transaction, dialogue.call_id)
        current = transaction.session.get_one(ReceptionistDialogue, dialogue.call_id)
        current.remaining_lines = [dialogue.remaining_lines[0], dialogue.remaining_lines[-1]]
    prompt = Prompt(
        id=dialogue.prompt_id,
        audio=VOICEMAIL_PROMPT_PATH.read_bytes(),
        captures_reply=True,
        end_silence_seconds=VOICEMAIL_END_SILENCE_SECONDS,
        max_reply_seconds=RECEPTIONIST_TIME_LIMIT.total_seconds(),
    )
    prompts.play_prompt(runtime, dialogue.call_id, prompt)
