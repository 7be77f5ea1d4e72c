import pytest

from tests.support.chats import create_chat


@pytest.fixture
def group(advisor, teammate):
    return create_chat(advisor, [teammate])
