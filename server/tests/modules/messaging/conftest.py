from dataclasses import replace

import pytest

from ledgerline.providers.mms.mm7 import Mm7Gateway, Mm7Settings
from tests.support.local_gateway import serve_gateway
from tests.support.mms_center import SETTINGS, MmsCenter


@pytest.fixture
def mms_center(runtime, client):
    """Connects the real MM7 adapter to a local MMS center."""
    center = MmsCenter(client)
    with serve_gateway(center.handle_request) as url:
        gateway = Mm7Gateway(Mm7Settings(url=url, **SETTINGS))
        runtime.providers = replace(runtime.providers, mms=gateway)
        yield center
