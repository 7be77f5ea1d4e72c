from ledgerline.modules.accounts import service as accounts
from tests.support.accounts import get_json
from tests.support.summaries import connect_crm


def test_team_reports_a_crm_connection(admin, advisor):
    assert get_json(advisor.get("/team"))["crmConnected"] is False

    connect_crm(admin)

    assert get_json(advisor.get("/team"))["crmConnected"] is True


def test_team_reports_a_disconnected_archiver(admin, advisor):
    assert get_json(advisor.get("/team"))["archiverConnected"] is True

    admin.delete("/admin/archive/connection")

    assert get_json(advisor.get("/team"))["archiverConnected"] is False


def test_changed_default_region_is_published(admin, advisor):
    team = get_json(admin.put("/admin/default-region", json={"regionId": "eu-west"}))

    assert advisor.list_events("team.updated")[-1]["team"] == team


def test_default_region_applies_to_the_team(admin, advisor):
    region_id = admin.get("/calls/regions").json()["items"][-1]["id"]

    admin.put("/admin/default-region", json={"regionId": region_id})

    assert advisor.get("/calls/regions").json()["defaultRegion"] == region_id


def test_unknown_region_is_refused(admin):
    assert admin.put("/admin/default-region", json={"regionId": "moon"}).status_code == 422


def test_team_event_includes_a_concurrent_change(runtime, team):
    with runtime.begin() as transaction:
        stale_team = accounts.get_team(transaction, team.id)
        with runtime.begin() as concurrent_transaction:
            accounts.get_team(concurrent_transaction, team.id).crm_connected = True
        stale_team.timezone = "America/Chicago"

        response = accounts.publish_team(transaction, stale_team)

    assert (response.crm_connected, response.timezone) == (True, "America/Chicago")
