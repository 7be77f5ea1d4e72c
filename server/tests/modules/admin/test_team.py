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
