from datetime import date

import pytest

from dev.fakes.crm import CrmBehavior
from ledgerline.modules.crm import sync
from ledgerline.providers.crm.protocol import CrmContact
from tests.support.contacts import edit_only_contact
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    get_message,
    get_only_contact,
    receive_text,
    schedule_message,
    start_conversation,
)
from tests.support.summaries import connect_crm


def test_crm_record_becomes_a_contact_of_its_owner(advisor, admin, put_record):
    put_record()

    contact = get_only_contact(advisor)
    assert (contact["phone"], contact["crmExternalId"]) == (CLIENT_PHONE, "C1")
    assert admin.list_all("/contacts") == []


def test_imported_contact_is_not_sent_back(crm, put_record, run_sync):
    put_record()
    run_sync()

    assert crm.list_contacts()[0].phone == "(212) 555-0134"
    assert crm.list_contacts()[0].first_name is None


def test_owner_in_another_firm_gets_no_contact(other_firm_admin, put_record):
    put_record(owner_email=other_firm_admin.user.email)

    assert other_firm_admin.list_all("/contacts") == []


def test_record_without_an_owner_is_matched_by_number(advisor, put_record):
    create_contact(advisor, name="Maggie")

    put_record(owner_email=None)

    assert get_only_contact(advisor)["name"] == "Margaret Okafor"


def test_record_without_an_owner_matches_no_contact_of_another_firm(other_firm_admin, put_record):
    create_contact(other_firm_admin, name="Maggie")

    put_record(owner_email=None)

    assert get_only_contact(other_firm_admin)["name"] == "Maggie"


def test_first_of_two_records_with_one_number_keeps_the_contact(advisor, put_record):
    put_record()

    put_record(id="C2", name="Sam Okafor")

    assert get_only_contact(advisor)["name"] == "Margaret Okafor"


def test_external_id_is_matched_before_the_number(advisor, put_record):
    put_record()

    put_record(phone=OTHER_CLIENT_PHONE)

    assert get_only_contact(advisor)["phone"] == OTHER_CLIENT_PHONE


def test_ids_that_differ_in_case_are_different_contacts(advisor, put_record):
    put_record(id="aB")

    put_record(id="Ab", phone=OTHER_CLIENT_PHONE)

    assert len(advisor.list_all("/contacts")) == 2


def test_first_match_keeps_and_sends_a_value_that_the_crm_lacks(advisor, crm, put_record):
    create_contact(advisor, birthday=date(1961, 6, 14))

    put_record()

    assert get_only_contact(advisor)["birthday"] == "1961-06-14"
    assert crm.list_contacts()[0].birthday == date(1961, 6, 14)


def test_new_contact_is_added_to_the_crm_once(advisor, crm, run_sync):
    create_contact(advisor)

    run_sync()
    run_sync()

    assert [record.id for record in crm.list_contacts()] == [
        get_only_contact(advisor)["crmExternalId"]
    ]


def test_unknown_sender_is_not_added_to_the_crm(advisor, crm, run_sync):
    receive_text(advisor, "Hello")

    run_sync()

    assert crm.list_contacts() == []


def test_blocked_contact_is_not_added_to_the_crm(advisor, crm, run_sync):
    create_contact(advisor, blocked=True)

    run_sync()

    assert crm.list_contacts() == []


def test_contact_of_another_firm_is_not_added_to_the_crm(other_firm_admin, crm, run_sync):
    create_contact(other_firm_admin)

    run_sync()

    assert crm.list_contacts() == []


def test_changes_to_different_fields_are_merged(advisor, crm, put_record):
    put_record()
    edit_only_contact(advisor, birthday="1961-06-14")

    put_record(name="Peggy Okafor")

    contact, record = get_only_contact(advisor), crm.list_contacts()[0]
    assert (contact["firstName"], contact["birthday"]) == ("Peggy", "1961-06-14")
    assert (record.name, record.birthday) == ("Peggy Okafor", date(1961, 6, 14))


def test_crm_wins_when_both_sides_changed_a_field(advisor, crm, put_record):
    put_record()
    edit_only_contact(advisor, name="Maggie Okafor")

    put_record(name="Peggy Okafor")

    assert get_only_contact(advisor)["name"] == crm.list_contacts()[0].name == "Peggy Okafor"


def test_new_number_neither_clears_a_stop_nor_is_overwritten(advisor, crm, put_record):
    put_record()
    receive_text(advisor, "STOP")

    put_record(phone=OTHER_CLIENT_PHONE)

    contact = get_only_contact(advisor)
    assert (contact["phone"], contact["optedOut"]) == (CLIENT_PHONE, True)
    assert crm.list_contacts()[0].phone == OTHER_CLIENT_PHONE


def test_new_number_that_has_sent_stop_cancels_the_scheduled_message(advisor, teammate, put_record):
    put_record()
    message = schedule_message(advisor, start_conversation(advisor), minutes=60)
    receive_text(teammate, "STOP", sender=OTHER_CLIENT_PHONE)

    put_record(phone=OTHER_CLIENT_PHONE)

    assert get_message(advisor, message)["status"] == "canceled"


def test_number_of_another_contact_is_skipped_and_the_rest_applied(advisor, put_record):
    put_record()
    create_contact(advisor, name="Tom Becker", phone=OTHER_CLIENT_PHONE)

    put_record(name="Peggy Okafor", phone=OTHER_CLIENT_PHONE)

    assert [(each["name"], each["phone"]) for each in advisor.list_all("/contacts")] == [
        ("Peggy Okafor", CLIENT_PHONE),
        ("Tom Becker", OTHER_CLIENT_PHONE),
    ]


def test_deletion_in_the_crm_only_unlinks_the_contact(advisor, crm, put_record, run_sync):
    put_record()

    put_record(is_deleted=True)
    run_sync()

    assert get_only_contact(advisor)["crmExternalId"] is None
    assert crm.list_contacts() == []


@pytest.mark.parametrize("is_down", [True, False], ids=["outage", "empty page"])
def test_sync_without_changes_keeps_the_contact_and_its_consent(
    advisor, crm, put_record, run_sync, is_down
):
    put_record()
    receive_text(advisor, "STOP")
    expected_contact = get_only_contact(advisor)

    crm.set_behavior(CrmBehavior(is_down=is_down))
    run_sync()

    assert get_only_contact(advisor) == expected_contact


def test_every_page_and_batch_is_synced(advisor, crm, run_sync, monkeypatch):
    monkeypatch.setattr(sync, "IMPORT_PAGE_SIZE", 2)
    monkeypatch.setattr(sync, "EXPORT_BATCH_SIZE", 2)
    for index in range(5):
        create_contact(advisor, phone=f"+1212555011{index}")
        phone = f"+1212555012{index}"
        crm.put_contact(CrmContact(id=phone, phone=phone, owner_email=advisor.user.email))

    run_sync()

    assert len(advisor.list_all("/contacts")) == len(crm.list_contacts()) == 10


@pytest.mark.parametrize("invalid_fields", [{"phone": "n/a"}, {"name": "x" * 500}])
def test_invalid_record_does_not_stop_the_sync(advisor, crm, put_record, invalid_fields):
    fields = {"id": "C0", "phone": OTHER_CLIENT_PHONE, "owner_email": advisor.user.email}
    crm.put_contact(CrmContact(**fields | invalid_fields))

    put_record()

    assert get_only_contact(advisor)["crmExternalId"] == "C1"


def test_contacts_are_sent_to_a_new_crm(advisor, admin, crm, put_record, run_sync):
    put_record()

    connect_crm(admin, "https://other.example.com")
    run_sync()

    [record] = crm.list_contacts("https://other.example.com")
    assert get_only_contact(advisor)["crmExternalId"] == record.id != "C1"
