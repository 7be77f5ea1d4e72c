import pytest

from tests.support.automations import (
    create_automation,
    post_automation,
)
from tests.support.templates import create_template


@pytest.fixture
def rule(advisor):
    return create_automation(advisor, "check_in", intervalDays=7)


@pytest.mark.parametrize("interval_days", [None, 6, 366])
def test_interval_outside_7_to_365_days_is_refused(advisor, interval_days):
    response = post_automation(advisor, "check_in", intervalDays=interval_days)

    assert response.json()["field"] == "intervalDays"


def test_second_rule_of_a_type_is_refused(advisor, rule):
    assert post_automation(advisor, "check_in", intervalDays=7).status_code == 409


def test_teammates_personal_template_is_refused(advisor, teammate):
    template_id = create_template(teammate)["id"]

    response = post_automation(advisor, "check_in", intervalDays=7, templateId=template_id)

    assert response.json()["field"] == "templateId"


def test_template_of_a_rule_cannot_be_deleted(advisor, rule):
    assert advisor.delete(f"/templates/{rule['templateId']}").json()["code"] == "template_in_use"
