"""Stand-ins for the three model servers. Their output derives from what the simulator says."""

from pydantic import BaseModel

from dev.fakes import speech, text_rules
from dev.fakes.store import FakeStore
from ledgerline.core.schemas import ApiModel
from ledgerline.modules.receptionist.extraction import MessageInput
from ledgerline.modules.summaries.generation import SummaryInput
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.language_model.protocol import OutputT
from ledgerline.providers.transcription.protocol import Transcription, Utterance


class ModelServerBehavior(ApiModel):
    is_transcription_failing: bool = False
    is_language_model_failing: bool = False
    is_speech_failing: bool = False


def set_behavior(store: FakeStore, behavior: ModelServerBehavior) -> None:
    store.set_value("model-server-behavior", behavior)


def get_behavior(store: FakeStore) -> ModelServerBehavior:
    return ModelServerBehavior(**store.get_value("model-server-behavior", {}))


class FakeTranscriber:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def transcribe_audio(self, audio: bytes) -> Transcription:
        if get_behavior(self._store).is_transcription_failing:
            raise ProviderError("audio/transcriptions responded with status_code=503")
        lines = speech.list_spoken_lines(self._store, audio)
        utterances = [Utterance(line.start_ms, line.text) for line in lines]
        return Transcription("en" if lines else None, utterances)


class FakeLanguageModel:
    max_input_length = 16_000

    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def generate_output(
        self, instructions: str, untrusted_input: BaseModel, output_type: type[OutputT]
    ) -> OutputT:
        if get_behavior(self._store).is_language_model_failing:
            raise ProviderError("chat/completions responded with status_code=503")
        self._store.append_item("language-model-inputs", untrusted_input.model_dump_json())
        if isinstance(untrusted_input, MessageInput):
            return output_type.model_validate(text_rules.extract_message(untrusted_input))
        assert isinstance(untrusted_input, SummaryInput)
        return output_type.model_validate(text_rules.summarize_transcript(untrusted_input))

    def list_inputs(self) -> list[str]:
        return self._store.list_items("language-model-inputs")


class FakeSpeechSynthesizer:
    def __init__(self, store: FakeStore) -> None:
        self._store = store

    def synthesize_speech(self, text: str) -> bytes:
        if get_behavior(self._store).is_speech_failing:
            raise ProviderError("audio/speech responded with status_code=503")
        return speech.create_speech_audio(self._store, text)
