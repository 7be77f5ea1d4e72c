"""The production entry with two API processes and two workers, on servers that a test may kill."""

import itertools
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack, contextmanager, suppress
from functools import partial
from http import HTTPStatus
from uuid import uuid4

import httpx
from sqlalchemy import NullPool, create_engine, make_url, text
from sqlalchemy.exc import OperationalError

from ledgerline.core.database import execute_on_server
from tests.integration.support import processes as process_support
from tests.integration.support.data_servers import RestartableServer, start_mysql, start_redis
from tests.integration.support.faulty_providers import FaultyArchiver, FaultyCarrier, FaultyCrm
from tests.integration.support.mailpit import start_mailpit
from tests.integration.support.processes import SERVER_DIRECTORY, ProcessGroup, get_free_port
from tests.integration.support.production import COMMAND, Deployment
from tests.integration.support.socket_client import SocketClient
from tests.support.accounts import get_json
from tests.support.local_gateway import serve_gateway
from tests.support.settings import create_test_settings

wait_until = partial(process_support.wait_until, timeout_seconds=180)


@contextmanager
def run_in_background(function):
    """Run `function(should_stop)` in a thread during the block, and re-raise its exception."""
    should_stop = threading.Event()
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function, should_stop)
        try:
            yield
        finally:
            should_stop.set()
            future.result()


class Cluster:
    def __init__(self, processes, exit_stack):
        self.processes = processes
        self.mysql, database_url = start_mysql(processes)
        self.redis, self.redis_url = start_redis(processes)
        execute_on_server(database_url, "CREATE DATABASE {database}")
        engine_url = make_url(database_url).set(drivername="mysql+pymysql")
        self.engine = create_engine(engine_url, poolclass=NullPool)
        self.storage_directory = processes.directory / "files"
        settings = create_test_settings("ledgerline", self.storage_directory).model_copy(
            update={"database_url": database_url, "redis_url": self.redis_url}
        )
        self.deployment = Deployment(processes, start_mailpit(processes), settings)
        self._start_carrier(exit_stack)
        self._start_product()
        self._client = self.deployment.sign_in()
        exit_stack.callback(self._client.close)
        self.headers = {"Authorization": self._client.headers["Authorization"]}
        self._connect_archiver(exit_stack)
        self.crm = FaultyCrm()
        crm_url = exit_stack.enter_context(serve_gateway(self.crm.handle_request))
        self.fetch_json("PUT", "/admin/crm", json={"url": crm_url, "apiKey": uuid4().hex})
        self.socket_client = SocketClient(self.api_urls, self.headers)
        exit_stack.enter_context(run_in_background(self.socket_client.follow_events))
        wait_until(lambda: self.socket_client.reset_count)

    def send_request(self, method, path, **options):
        """Alternate between the API processes, and retry after a lost connection or a 503."""
        responses = []

        def try_request():
            with suppress(httpx.TransportError):
                url = next(self._api_url_cycle) + path
                responses.append(self._client.request(method, url, **options))
                return responses[-1].status_code != HTTPStatus.SERVICE_UNAVAILABLE

        wait_until(try_request)
        return responses[-1]

    def fetch_json(self, method, path, **options):
        return get_json(self.send_request(method, path, **options))

    def list_all(self, path):
        items, cursor = [], ""
        while cursor is not None:
            page = self.fetch_json("GET", path, params={"cursor": cursor})
            items += page["items"]
            cursor = page["nextCursor"]
        return items

    def count_log_entries(self, process_name, event_name):
        log_paths = self.processes.directory.glob(f"{process_name}*.log")
        return sum(path.read_text(errors="replace").count(event_name) for path in log_paths)

    def expire_timeouts(self):
        """Move timestamps as if every lease, backoff and report timeout had elapsed."""
        statements = [
            "UPDATE jobs SET run_at = UTC_TIMESTAMP() WHERE run_at > UTC_TIMESTAMP(6)",
            "UPDATE archive_records SET next_attempt_at = created_at WHERE status = 'pending'",
            "UPDATE delivery_attempts SET started_at = UTC_TIMESTAMP() - INTERVAL 6 MINUTE"
            " WHERE status IN ('sending', 'submitted')",
        ]
        # These statements ignore the product's lock order, so one can lose a deadlock.
        with suppress(OperationalError), self.engine.connect() as connection:
            connection.execution_options(isolation_level="AUTOCOMMIT")
            for statement in statements:
                connection.execute(text(statement))

    def count_rows(self, table_name, condition="TRUE"):
        with self.engine.connect() as connection:
            return connection.scalar(text(f"SELECT COUNT(*) FROM {table_name} WHERE {condition}"))

    def _start_carrier(self, exit_stack):
        self.carrier = FaultyCarrier()
        self.callback_secret = uuid4().hex
        self.deployment.environment |= {
            "KANNEL_URL": exit_stack.enter_context(serve_gateway(self.carrier.handle_request)),
            "KANNEL_USERNAME": "ledgerline",
            "KANNEL_PASSWORD": uuid4().hex,
            "KANNEL_CALLBACK_SECRET": self.callback_secret,
        }
        exit_stack.enter_context(run_in_background(self.carrier.send_reports))

    def _start_product(self):
        self.deployment.initialize_database()
        self.workers = [self._start_process(f"worker{index}", ["worker"]) for index in range(2)]
        self._start_process("beat", ["beat"])
        ports = [self.deployment.port, get_free_port()]
        self.apis = [
            self._start_process(f"api{index}", ["api", "--port", port], port)
            for index, port in enumerate(ports)
        ]
        self.api_urls = [f"http://127.0.0.1:{port}" for port in ports]
        self._api_url_cycle = itertools.cycle(self.api_urls)

    def _start_process(self, name, arguments, port=None):
        return RestartableServer(
            self.processes,
            name,
            [*COMMAND, *arguments],
            port,
            environment=self.deployment.environment,
            working_directory=SERVER_DIRECTORY,
        )

    def _connect_archiver(self, exit_stack):
        self.archiver = FaultyArchiver(self.deployment.mailpit.certificate_path)
        port = exit_stack.enter_context(self.archiver.serve())
        self.deployment.connect_archiver(self._client, port=port, security="tls")


@contextmanager
def start_cluster(directory):
    with ProcessGroup(directory) as processes, ExitStack() as exit_stack:
        yield Cluster(processes, exit_stack)
