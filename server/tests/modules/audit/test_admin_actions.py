from ledgerline.core.business_hours import DEFAULT_BUSINESS_HOURS
from tests.support.compliance import list_audit_descriptions
from tests.support.summaries import connect_crm
from tests.support.templates import create_template


def test_receptionist_change_is_logged(admin):
    admin.put("/admin/receptionist", json={"greeting": "Hello.", "questions": ["Your name?"]})

    expected = ["Changed the receptionist’s greeting and questions"]
    assert list_audit_descriptions(admin, "change") == expected


def test_business_hours_change_is_logged(admin):
    request = {"businessHours": DEFAULT_BUSINESS_HOURS.model_dump(), "timezone": "Europe/London"}

    admin.put("/admin/hours", json=request)

    assert list_audit_descriptions(admin, "change") == ["Changed the business hours"]


def test_crm_connection_is_logged(admin):
    connect_crm(admin, "https://crm.example.com")

    expected = ["Connected the CRM at https://crm.example.com"]
    assert list_audit_descriptions(admin, "change") == expected


def test_each_change_of_a_team_template_is_logged(admin):
    template = create_template(admin, scope="team")

    admin.put(f"/templates/{template['id']}", json=template | {"body": "Hello"})
    admin.delete(f"/templates/{template['id']}")

    assert sorted(list_audit_descriptions(admin, "change")) == [
        f"{verb} the team template “Greeting”" for verb in ("Added", "Changed", "Deleted")
    ]


def test_personal_template_is_not_logged(admin):
    create_template(admin)

    assert list_audit_descriptions(admin, "change") == []


def test_another_firm_does_not_see_the_entries(admin, other_firm_admin):
    create_template(admin, scope="team")

    assert other_firm_admin.list_all("/admin/audit-entries") == []
