from typing import Protocol


class SpeechSynthesizer(Protocol):
    def synthesize_speech(self, text: str) -> bytes:
        """Return a WAV file. A caller is waiting, so a failure raises ProviderError quickly."""
