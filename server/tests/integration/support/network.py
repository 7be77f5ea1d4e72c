"""A network namespace without a route out. ICE ignores loopback, so calls need an interface."""

import subprocess
import sys
from pathlib import Path

from tests.integration.support.processes import find_program, wait_until

ADDRESS = "10.77.0.1"
RELAY_PATH = Path(__file__).with_name("port_relay.py")
# Both ends of the veth pair stay inside. Chromium ignores a network without a default route.
INTERFACE_COMMANDS = [
    "link set lo up",
    "link add media type veth peer name media-peer",
    f"address add {ADDRESS}/24 dev media",
    "link set media up",
    "link set media-peer up",
    "route add default dev media",
]


class PrivateNetwork:
    """TCP crosses the namespace's boundary only through relays, over Unix sockets."""

    def __init__(self, processes, socket_directory):
        self.processes = processes
        self._socket_directory = socket_directory
        namespace_process = processes.start(
            "network", ["unshare", "--map-root-user", "--net", "sleep", "1d"]
        )
        wait_until(lambda: Path(f"/proc/{namespace_process.pid}/comm").read_text() == "sleep\n")
        self._prefix = ["nsenter", f"--target={namespace_process.pid}", "--user", "--net"]
        self._prefix.append("--preserve-credentials")
        for command in INTERFACE_COMMANDS:
            subprocess.run([*self._prefix, find_program("ip"), *command.split()], check=True)

    def start(self, name, command, **options):
        program = find_program(str(command[0]))
        return self.processes.start(name, [*self._prefix, program, *command[1:]], **options)

    def publish_port(self, port):
        """Make the namespace's loopback `port` reachable at the same port outside."""
        self._start_relays(port, "127.0.0.1", self.processes.start, self.start)

    def import_port(self, port, host="127.0.0.1"):
        """Make the outside's `host`:`port` reachable at that loopback port inside."""
        self._start_relays(port, host, self.start, self.processes.start)

    def _start_relays(self, port, host, start_at_client, start_at_server):
        socket_path = self._socket_directory / str(port)
        command = [sys.executable, "-I", "-S", RELAY_PATH]
        start_at_server(f"relay-{port}", [*command, socket_path, f"{host}:{port}"])
        start_at_client(f"relay-{port}", [*command, f"127.0.0.1:{port}", socket_path])
        log_path = self.processes.directory / f"relay-{port}.log"
        wait_until(lambda: log_path.read_text().count("listening") == 2)
