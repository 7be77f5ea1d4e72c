import contextlib
import os
import shutil
import signal
import socket
import subprocess
import time
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[3]
PROJECT_DIRECTORY = SERVER_DIRECTORY.parent
# Debian installs daemons in sbin directories, which an ordinary PATH can lack.
PROGRAM_PATH = f"{os.environ['PATH']}:/usr/sbin:/sbin"


def get_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


def wait_until(get_value, *, timeout_seconds=60):
    """Poll `get_value` until it returns something true, and return that."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_value.__qualname__} was false for {timeout_seconds} s")
        time.sleep(0.05)
    return value


def is_port_open(port):
    with contextlib.suppress(OSError), socket.create_connection(("127.0.0.1", port), timeout=1):
        return True
    return False


def find_program(name):
    path = shutil.which(name, path=PROGRAM_PATH)
    if path is None:
        raise FileNotFoundError(f"{name} is not on PATH; docs/testing.md lists the programs")
    return path


class ProcessGroup:
    """Starts programs with their output in `directory`, and ends all of them on exit."""

    def __init__(self, directory):
        self.directory = directory
        self._processes = []

    def __enter__(self):
        return self

    def __exit__(self, *exception_info):
        self.kill_all()
        # pytest shows this only for a failed test.
        for log_path in sorted(self.directory.glob("*.log")):
            print(f"--- {log_path.name}\n{log_path.read_text(errors='replace')[-3000:]}")

    def start(self, name, command, *, environment=None, port=None, working_directory=None):
        """Start `command`, and wait until it listens on `port` if one is given."""
        with (self.directory / f"{name}.log").open("ab") as log_file:
            process = subprocess.Popen(
                [find_program(str(command[0])), *map(str, command[1:])],
                cwd=working_directory or self.directory,
                env=os.environ | (environment or {}),
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                start_new_session=True,
            )
        self._processes.append(process)
        if port:
            wait_until(
                lambda: is_port_open(port) or process.poll() is not None, timeout_seconds=170
            )
            assert process.poll() is None, f"{name} exited with returncode={process.returncode}"
        return process

    def kill(self, process):
        if process.poll() is None:
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()

    def kill_all(self):
        for process in reversed(self._processes):
            self.kill(process)
