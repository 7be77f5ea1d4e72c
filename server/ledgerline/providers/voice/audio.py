"""Conversion between audio files and mono 16-bit samples at the telephone network's rate."""

import io
from collections.abc import Iterable
from dataclasses import dataclass

import av
import numpy as np
from numpy.typing import NDArray

SAMPLE_RATE = 8000

Samples = NDArray[np.int16]


@dataclass(frozen=True)
class AudioFormat:
    container: str
    codec: str
    extension: str
    content_type: str
    bit_rate: int = 0


WAV = AudioFormat("wav", "pcm_s16le", "wav", "audio/wav")
OGG_OPUS = AudioFormat("ogg", "libopus", "opus", "audio/ogg", bit_rate=48_000)
# Both phone platforms, browsers and mail clients play it, and it seeks without an index.
MP3 = AudioFormat("mp3", "libmp3lame", "mp3", "audio/mpeg", bit_rate=16_000)


def encode_audio(chunks: Iterable[Samples], audio_format: AudioFormat, *, title: str = "") -> bytes:
    output = io.BytesIO()
    with av.open(output, "w", format=audio_format.container) as container:
        if title:
            container.metadata["title"] = title
        stream = container.add_stream(audio_format.codec, rate=SAMPLE_RATE, layout="mono")
        assert isinstance(stream, av.AudioStream)
        stream.bit_rate = audio_format.bit_rate
        for samples in chunks:
            frame = av.AudioFrame.from_ndarray(samples.reshape(1, -1), format="s16", layout="mono")
            frame.sample_rate = SAMPLE_RATE
            container.mux(stream.encode(frame))
        container.mux(stream.encode(None))
    return output.getvalue()


def decode_audio(audio: bytes) -> Samples:
    resampler = av.AudioResampler(format="s16", layout="mono", rate=SAMPLE_RATE)
    with av.open(io.BytesIO(audio), "r") as container:
        frames = [*container.decode(audio=0), None]
    chunks = [chunk.to_ndarray()[0] for frame in frames for chunk in resampler.resample(frame)]
    return np.concatenate(chunks).astype(np.int16)


def mix_tracks(tracks: Iterable[Samples]) -> Samples:
    total = np.sum(list(tracks), axis=0, dtype=np.int32)
    mixed: Samples = np.clip(total, -32768, 32767).astype(np.int16)
    return mixed
