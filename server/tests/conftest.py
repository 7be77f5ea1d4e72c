"""Each pytest worker has its own migrated database and Redis namespace, emptied after each test."""

from datetime import UTC, datetime
from uuid import uuid4

import pytest
from fastapi.testclient import TestClient

from dev.background_work import run_background_work
from dev.fakes.manual_clock import ManualClock
from dev.fakes.providers import create_fake_providers
from dev.fakes.store import FakeStore
from ledgerline.application import create_application
from ledgerline.core.database import execute_on_server
from ledgerline.core.migrations import migrate_database
from ledgerline.core.runtime import Runtime
from ledgerline.modules.accounts.models import Role
from tests.support.accounts import create_member, create_team
from tests.support.database import delete_all_rows
from tests.support.settings import create_test_settings

# A Wednesday, 10:00 in New York.
START_TIME = datetime(2027, 1, 13, 15, 0, tzinfo=UTC)


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    settings = create_test_settings(
        f"ledgerline_test_{uuid4().hex[:12]}", tmp_path_factory.mktemp("files")
    )
    execute_on_server(settings.database_url, "CREATE DATABASE {database}")
    try:
        migrate_database(settings.database_url)
        yield settings
    finally:
        execute_on_server(settings.database_url, "DROP DATABASE {database}")


@pytest.fixture(scope="session")
def application(settings):
    providers = create_fake_providers(FakeStore(settings), settings.storage_directory)
    runtime = Runtime(settings, providers, ManualClock(START_TIME))
    yield create_application(runtime)
    runtime.engine.dispose()
    for key in runtime.redis.scan_iter(f"{settings.redis_namespace}:*"):
        runtime.redis.delete(key)


@pytest.fixture(scope="session")
def session_client(application):
    with TestClient(application) as client:
        yield client


@pytest.fixture
def store(settings):
    return FakeStore(settings)


@pytest.fixture
def runtime(application, settings, store):
    runtime = application.state.runtime
    runtime.clock = ManualClock(START_TIME)
    runtime.providers = create_fake_providers(store, settings.storage_directory)
    yield runtime
    store.clear()
    delete_all_rows(runtime.engine)


@pytest.fixture
def clock(runtime):
    return runtime.clock


@pytest.fixture
def client(session_client, runtime):
    """An API client without a token."""
    return session_client


@pytest.fixture
def run_workers(runtime):
    """Returns a function that does all background work that is due."""
    return lambda: run_background_work(runtime)


@pytest.fixture
def carrier(runtime):
    return runtime.providers.sms


@pytest.fixture
def archiver(runtime):
    return runtime.providers.archiver


@pytest.fixture
def team(runtime):
    return create_team(runtime)


@pytest.fixture
def advisor(client, team):
    return create_member(client, team, name="Alex Morgan")


@pytest.fixture
def teammate(client, team):
    return create_member(client, team, name="Jordan Park")


@pytest.fixture
def admin(client, team):
    return create_member(client, team, name="Sofia Alvarez", role=Role.ADMIN)


@pytest.fixture
def other_firm_admin(client, runtime):
    other_team = create_team(runtime, name="Cascade Ridge Advisors")
    return create_member(client, other_team, name="Taylor Brooks", role=Role.ADMIN)
