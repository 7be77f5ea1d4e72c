"""baresip as an ordinary telephone on the carrier's network."""

import json
import re
import socket

import numpy as np

from ledgerline.providers.voice.audio import SAMPLE_RATE, WAV, encode_audio
from ledgerline.providers.voice.janus.sounds import synthesize_tone
from tests.integration.support.network import ADDRESS
from tests.integration.support.processes import get_free_port, wait_until
from tests.integration.support.tones import TONE_AMPLITUDE, Listener

# baresip hangs up at the end of its source file.
SOURCE_SECONDS = 200
WAV_HEADER_SIZE = 44
MODULES = ("g711", "aufile", "aubridge", "sndfile", "account", "menu", "ctrl_tcp")


class Phone(Listener):
    def __init__(self, network, number, tone, *, has_early_media=False):
        self.number = number
        self._tone_samples = synthesize_tone((tone,), SOURCE_SECONDS, TONE_AMPLITUDE)
        self._directory = network.processes.directory / f"phone{number}"
        self._directory.mkdir()
        self._source_count = 0
        self._tone_path = self._write_source(self._tone_samples)
        self._port = get_free_port()
        config = [
            "module_path /usr/lib/baresip/modules",
            *(f"module {name}.so" for name in MODULES),
            f"sip_listen {ADDRESS}:0",
            f"net_interface {ADDRESS}",
            f"ctrl_tcp_listen 127.0.0.1:{self._port}",
            f"audio_source aufile,{self._tone_path}",
            "audio_player aubridge,speaker",
            "audio_alert aubridge,ringer",
            f"snd_path {self._directory}",
        ]
        (self._directory / "config").write_text("\n".join(config) + "\n")
        answer_mode = "early" if has_early_media else "manual"
        account = f"<sip:{number}@{ADDRESS}>;audio_codecs=PCMU;answermode={answer_mode}\n"
        (self._directory / "accounts").write_text(account)
        network.start(f"baresip{number}", ["baresip", "-4", "-f", self._directory])
        network.publish_port(self._port)
        wait_until(lambda: "OK" in self._run_command("reginfo"))

    def dial(self, number):
        self._run_command("dial", f"sip:{number}@{ADDRESS}")

    def wait_for_ring(self):
        """Return the description of the ringing call, which has the caller's number."""
        return wait_until(lambda: re.search(r"(INCOMING|EARLY).*", self.list_calls()))[0]

    def answer(self):
        self.wait_for_ring()
        self._run_command("accept")

    def hang_up(self):
        self._run_command("hangup")

    def list_calls(self):
        return self._run_command("listcalls")

    def is_idle(self):
        return "sip:" not in self.list_calls().partition("Active calls")[2]

    def has_received_rtp(self):
        return "incoming rtp" in (self._directory.parent / f"baresip{self.number}.log").read_text()

    def play(self, samples, *, then_tone=False):
        """Send `samples`, and then silence or this phone's tone."""
        tail = self._tone_samples if then_tone else np.zeros(SOURCE_SECONDS * SAMPLE_RATE, np.int16)
        self._run_command("ausrc", f"aufile,{self._write_source(np.concatenate([samples, tail]))}")

    def reset(self):
        self.hang_up()
        wait_until(self.is_idle)
        self._run_command("ausrc", f"aufile,{self._tone_path}")
        for dump_path in self._directory.glob("dump-*"):
            dump_path.unlink()

    def get_samples(self):
        dump_paths = sorted(self._directory.glob("dump-*-dec.wav"))
        data = b"".join(path.read_bytes()[WAV_HEADER_SIZE:] for path in dump_paths)
        return np.frombuffer(data, np.int16, len(data) // 2)

    def _write_source(self, samples):
        self._source_count += 1
        path = self._directory / f"{self._source_count}.wav"
        path.write_bytes(encode_audio([samples], WAV))
        return path

    def _run_command(self, command, parameters=""):
        """Return the command's output, or "" if baresip is not listening yet."""
        request = json.dumps({"command": command, "params": parameters}).encode()
        with socket.create_connection(("127.0.0.1", self._port), timeout=20) as connection:
            connection.sendall(b"%d:%s," % (len(request), request))
            stream = connection.makefile("rb")
            while (message := _read_netstring(stream)) is not None:
                if message.get("response"):
                    return message["data"]
        return ""


def _read_netstring(stream):
    length = b""
    while (character := stream.read(1)) != b":":
        if not character:
            return None
        length += character
    return json.loads(stream.read(int(length) + 1)[:-1], strict=False)
