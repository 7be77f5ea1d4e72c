"""Fixtures that start real servers privately. A missing program fails the test."""

import pytest

from tests.integration.support.mailpit import start_mailpit
from tests.integration.support.processes import ProcessGroup
from tests.integration.support.production import create_deployment


@pytest.fixture
def processes(tmp_path):
    with ProcessGroup(tmp_path) as group:
        yield group


@pytest.fixture
def mailpit(processes):
    return start_mailpit(processes)


@pytest.fixture
def deployment(processes, mailpit):
    with create_deployment(processes, mailpit) as deployment:
        yield deployment
