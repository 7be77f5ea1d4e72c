import pytest

from tests.support.automations import create_automation
from tests.support.members import deactivate_member
from tests.support.templates import create_template, post_template


def put_template(member, template, **changes):
    return member.put(f"/templates/{template['id']}", json=template | changes)


def test_member_lists_own_and_team_templates_by_name(advisor, teammate, admin):
    create_template(advisor, name="Welcome")
    create_template(admin, name="Annual review", scope="team")
    create_template(teammate, name="Private")

    assert [item["name"] for item in advisor.list_all("/templates")] == ["Annual review", "Welcome"]


def test_team_template_is_not_listed_in_another_firm(admin, other_firm_admin):
    create_template(admin, scope="team")

    assert other_firm_admin.list_all("/templates") == []


def test_member_cannot_create_a_team_template(advisor):
    assert post_template(advisor, scope="team").status_code == 403


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_member_cannot_change_a_team_template(advisor, admin, method):
    template = create_template(admin, scope="team")

    response = advisor.request(method, f"/templates/{template['id']}", json=template)

    assert response.status_code == 403


def test_repeated_create_adds_one_template(advisor):
    template = create_template(advisor)

    create_template(advisor, id=template["id"])

    assert advisor.list_all("/templates") == [template]


def test_edit_of_a_team_template_reaches_the_team(advisor, admin):
    put_template(admin, create_template(admin, scope="team"), body="Hello")

    assert advisor.list_events("template.updated")[-1]["template"]["body"] == "Hello"


def test_deleted_template_leaves_the_list(advisor):
    advisor.delete(f"/templates/{create_template(advisor)['id']}")

    assert advisor.list_all("/templates") == []


def test_template_in_use_names_the_automations_owner(advisor, admin):
    template = create_template(admin, scope="team")
    create_automation(advisor, "birthday", templateId=template["id"])

    response = admin.delete(f"/templates/{template['id']}")

    assert response.json()["message"].startswith("Alex Morgan uses this template")


def test_deactivated_members_automation_does_not_keep_a_template(advisor, admin):
    template = create_template(admin, scope="team")
    create_automation(advisor, "birthday", templateId=template["id"])
    deactivate_member(admin, advisor, admin)

    assert admin.delete(f"/templates/{template['id']}").status_code == 204


@pytest.mark.parametrize(("length", "expected_status"), [(1600, 200), (1601, 422)])
def test_body_is_limited_to_1600_characters(advisor, length, expected_status):
    assert post_template(advisor, "😀" * length).status_code == expected_status


@pytest.mark.parametrize("placeholder", ["{last_name}", "{First Name}", "{{first_name}}"])
def test_unknown_variable_is_named(advisor, placeholder):
    response = post_template(advisor, f"Hi {placeholder}")

    assert response.json()["message"] == f"{placeholder} isn’t a variable."


def test_personal_template_cannot_be_approved(advisor):
    assert post_template(advisor, approvedName="greeting").json()["field"] == "approvedName"


def test_approval_does_not_carry_over_to_new_wording(admin):
    template = create_template(admin, scope="team", approvedName="greeting")

    assert put_template(admin, template, body="Buy now").json()["code"] == "approval_outdated"
