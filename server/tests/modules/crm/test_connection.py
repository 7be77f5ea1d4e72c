import hmac

import pytest

from dev.fakes.crm import CRM_URL, REFUSED_API_KEY, CrmBehavior
from tests.support.accounts import get_json
from tests.support.messaging import create_contact, get_only_contact
from tests.support.summaries import CRM_API_KEY, connect_crm


def get_connection(admin):
    return get_json(admin.get("/admin/crm"))["connection"]


def send_webhook(client, url, timestamp, api_key=CRM_API_KEY):
    signature = hmac.new(api_key.encode(), f"{timestamp}.".encode(), "sha256").hexdigest()
    headers = {"X-Ledgerline-Timestamp": str(timestamp), "X-Ledgerline-Signature": signature}
    return client.post(url, headers=headers)


def test_refused_key_is_reported_at_its_field_and_not_saved(admin):
    response = admin.put("/admin/crm", json={"url": CRM_URL, "apiKey": REFUSED_API_KEY})

    assert response.json()["field"] == "apiKey"
    assert get_connection(admin) is None


@pytest.mark.parametrize("url", ["crm", "ftp://crm.example.com", "https://a:b@crm.example.com"])
def test_invalid_address_is_refused(admin, url):
    assert admin.post("/admin/crm/test", json={"url": url, "apiKey": "key"}).status_code == 422


def test_stored_key_is_used_for_the_stored_address(admin):
    connect_crm(admin)

    assert admin.post("/admin/crm/test", json={"url": f"{CRM_URL}/"}).status_code == 204


def test_stored_key_is_not_sent_to_another_address(admin):
    connect_crm(admin)

    response = admin.post("/admin/crm/test", json={"url": "https://other.example.com"})

    assert response.json()["code"] == "api_key_required"


def test_connecting_keeps_another_firms_contacts_synced(admin, other_firm_admin):
    create_contact(other_firm_admin, crm_external_id="C1")

    connect_crm(admin)

    assert get_only_contact(other_firm_admin)["crmExternalId"] == "C1"


def test_contact_is_not_synced_after_the_address_changes(admin):
    connect_crm(admin)
    create_contact(admin, crm_external_id="previous-id")

    get_json(admin.put("/admin/crm", json={"url": "https://other.example.com", "apiKey": "key"}))

    assert get_only_contact(admin)["crmExternalId"] is None


def test_contact_is_not_synced_after_disconnecting_and_connecting_another_crm(admin):
    connect_crm(admin)
    create_contact(admin, crm_external_id="previous-id")
    admin.delete("/admin/crm")

    connect_crm(admin, "https://other.example.com")

    assert get_only_contact(admin)["crmExternalId"] is None


def test_key_is_never_returned(admin):
    assert CRM_API_KEY not in str(connect_crm(admin))


def test_outage_shows_an_error_and_keeps_the_last_success(admin, runtime, clock, run_workers):
    connect_crm(admin)
    run_workers()
    runtime.providers.crm.set_behavior(CrmBehavior(is_down=True))

    clock.advance(minutes=1)
    run_workers()

    connection = get_connection(admin)
    assert connection["lastError"] == "The CRM isn’t responding at this address."
    assert connection["lastSuccessAt"] == "2027-01-13T15:00:00Z"


def test_members_learn_of_connecting_and_disconnecting(admin, advisor):
    connect_crm(admin)
    get_json(admin.delete("/admin/crm"))

    events = advisor.list_events("team.updated")[-2:]
    assert [event["team"]["crmConnected"] for event in events] == [True, False]


def test_signed_webhook_starts_a_sync(admin, client, clock, run_workers):
    url = connect_crm(admin)["webhookUrl"]
    run_workers()

    send_webhook(client, url, int(clock.time.timestamp()))

    assert get_connection(admin)["isSyncing"]


@pytest.mark.parametrize(("age_seconds", "api_key"), [(0, "another-key"), (600, CRM_API_KEY)])
def test_forged_or_old_webhook_is_refused(admin, client, clock, age_seconds, api_key):
    url = connect_crm(admin)["webhookUrl"]

    response = send_webhook(client, url, int(clock.time.timestamp()) - age_seconds, api_key)

    assert response.status_code == 401
