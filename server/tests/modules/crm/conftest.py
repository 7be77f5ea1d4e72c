import pytest

from ledgerline.modules.crm import sync
from ledgerline.providers.crm.protocol import CrmContact
from tests.support.summaries import connect_crm


@pytest.fixture
def crm(runtime, admin):
    connect_crm(admin)
    return runtime.providers.crm


@pytest.fixture
def run_sync(clock, run_workers):
    def advance_and_run_workers():
        clock.time += sync.SYNC_INTERVAL
        run_workers()

    return advance_and_run_workers


@pytest.fixture
def put_record(crm, advisor, run_sync):
    """Returns a function that changes Margaret's record in the CRM and syncs."""

    def put_and_sync(**changes):
        fields = {"id": "C1", "name": "Margaret Okafor", "phone": "(212) 555-0134"}
        crm.put_contact(CrmContact(**fields | {"owner_email": advisor.user.email} | changes))
        run_sync()

    return put_and_sync
