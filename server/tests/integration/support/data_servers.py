"""A MySQL and a Redis that belong to one test module, which may therefore kill them."""

import getpass
import subprocess

from tests.integration.support.processes import find_program, get_free_port


class RestartableServer:
    def __init__(self, processes, name, command, port, **options):
        self._processes = processes
        self._arguments = (name, command)
        self._options = options | {"port": port}
        self.start()

    def start(self):
        self._process = self._processes.start(*self._arguments, **self._options)

    def kill(self):
        self._processes.kill(self._process)


def start_mysql(processes):
    """Return the server and the URL of a database that does not exist yet."""
    port = get_free_port()
    command = [find_program("mysqld"), "--no-defaults", f"--user={getpass.getuser()}"]
    command += [f"--datadir={processes.directory / 'mysql'}", "--skip-log-bin"]
    # The log is written at each commit, so it survives a killed process without an fsync.
    command += ["--innodb-flush-log-at-trx-commit=2", "--performance-schema=OFF"]
    subprocess.run([*command, "--initialize-insecure"], check=True)
    # The socket's path is relative to the data directory, since it is limited to 107 bytes.
    command += ["--bind-address=127.0.0.1", f"--port={port}", "--socket=mysql.sock"]
    command += ["--mysqlx=OFF", "--max-connections=500"]
    server = RestartableServer(processes, "mysql", command, port)
    return server, f"mysql://root@127.0.0.1:{port}/ledgerline"


def start_redis(processes):
    """Return the server, which keeps nothing across a restart, and its URL."""
    port = get_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", port, "--save", ""]
    return RestartableServer(processes, "redis", command, port), f"redis://127.0.0.1:{port}/0"
