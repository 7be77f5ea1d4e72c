"""An OpenAI-compatible server on flite, pocketsphinx and the fake language model's rules."""

import subprocess
import sys
import tempfile
from pathlib import Path

import numpy as np
from fastapi import FastAPI, Response, UploadFile

from dev.fakes.text_rules import extract_message
from ledgerline.modules.receptionist.extraction import MessageInput
from ledgerline.providers.voice.audio import decode_audio
from tests.integration.support.processes import SERVER_DIRECTORY, find_program, get_free_port

GRAMMAR_PATH = Path(__file__).with_name("phrases.gram")

app = FastAPI()


def start_model_server(processes):
    """Return the environment variables that point a deployment at the server."""
    port = get_free_port()
    command = [sys.executable, "-m", "uvicorn", "tests.integration.support.model_server:app"]
    command += ["--host", "127.0.0.1", "--port", port]
    processes.start("model-server", command, port=port, working_directory=SERVER_DIRECTORY)
    environment = {"SPEECH_VOICE": "rms", "SPEECH_TIMEOUT_SECONDS": "30"}
    for prefix in ("SPEECH", "TRANSCRIPTION", "LANGUAGE_MODEL"):
        environment |= {f"{prefix}_URL": f"http://127.0.0.1:{port}/v1", f"{prefix}_MODEL": "test"}
    return environment


def synthesize_speech(text, voice="rms"):
    with tempfile.NamedTemporaryFile(suffix=".wav") as file:
        command = [find_program("flite"), "-voice", voice, "-t", text, "-o", file.name]
        subprocess.run(command, check=True)
        return file.read()


def recognize_speech(samples):
    """Return the segments of `verbose_json` for 8 kHz `samples`."""
    with tempfile.NamedTemporaryFile(suffix=".raw") as file:
        # Doubling each sample gives the model's rate, and mirrors speech into the empty band.
        Path(file.name).write_bytes(np.repeat(samples, 2).tobytes())
        command = [find_program("pocketsphinx_continuous"), "-infile", file.name, "-time", "yes"]
        command += ["-jsgf", GRAMMAR_PATH]
        # With the default beams, noise can prune the only path to the end of a phrase.
        command += ["-beam", "1e-120", "-wbeam", "1e-100", "-pbeam", "1e-120"]
        output = subprocess.run(command, capture_output=True, text=True, check=True).stdout
    # Each utterance is a line of text, followed by a line of "word start end probability" per word.
    segments = []
    for line in output.splitlines():
        if not line[-1:].isdigit():
            segments.append({"text": line})
        else:
            _, start, end, _ = line.split()
            segments[-1].setdefault("start", float(start))
            segments[-1]["end"] = float(end)
    return [segment for segment in segments if segment["text"]]


@app.post("/v1/audio/speech")
def create_speech(request: dict):
    return Response(synthesize_speech(request["input"], request["voice"]), media_type="audio/wav")


@app.post("/v1/audio/transcriptions")
def create_transcription(file: UploadFile):
    return {"language": "en", "segments": recognize_speech(decode_audio(file.file.read()))}


@app.post("/v1/chat/completions")
def create_completion(request: dict):
    fields = extract_message(MessageInput.model_validate_json(request["messages"][-1]["content"]))
    return {"choices": [{"message": {"content": fields.model_dump_json()}}]}
