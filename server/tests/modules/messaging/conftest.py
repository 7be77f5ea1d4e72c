from dataclasses import replace

import pytest

from ledgerline.providers.mms.mm7 import Mm7Gateway
from tests.support.local_gateway import serve_gateway
from tests.support.mms_center import MmsCenter, create_settings


@pytest.fixture
def mms_center(runtime, client):
    """Connects the real MM7 adapter to a local MMS center."""
    center = MmsCenter(client)
    with serve_gateway(center.handle_request) as url:
        runtime.providers = replace(runtime.providers, mms=Mm7Gateway(create_settings(url)))
        yield center
