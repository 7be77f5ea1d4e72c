from dev.fakes.crm import CrmBehavior
from ledgerline.modules.crm import sync
from ledgerline.providers.crm.protocol import CrmRejectedError
from tests.support.accounts import get_json
from tests.support.contacts import edit_only_contact
from tests.support.messaging import (
    create_contact,
    get_only_contact,
)


def test_contact_that_the_crm_refuses_stays_unsynced(advisor, admin, crm, run_sync):
    create_contact(advisor)
    crm.set_behavior(CrmBehavior(is_rejecting_writes=True))

    run_sync()

    assert get_only_contact(advisor)["crmExternalId"] is None
    assert get_json(admin.get("/admin/crm"))["connection"]["lastError"] is None


def test_contacts_that_fail_with_a_500_do_not_block_the_others(advisor, crm, run_sync, monkeypatch):
    monkeypatch.setattr(sync, "EXPORT_BATCH_SIZE", 2)
    crm.set_behavior(CrmBehavior(failing_contact_name="Tom Becker"))
    for index in range(2):
        create_contact(advisor, name="Tom Becker", phone=f"+1212555011{index}")
    run_sync()
    for index in range(3):
        create_contact(advisor, phone=f"+1212555012{index}")

    run_sync()

    assert [record.name for record in crm.list_contacts()] == ["Margaret Okafor"] * 3


def test_admin_is_told_of_a_contact_that_failed_with_a_500(advisor, admin, crm, run_sync):
    crm.set_behavior(CrmBehavior(failing_contact_name=create_contact(advisor).name))

    run_sync()

    assert "save some contacts" in get_json(admin.get("/admin/crm"))["connection"]["lastError"]


def test_contact_that_failed_with_a_500_is_sent_again(advisor, crm, run_sync):
    crm.set_behavior(CrmBehavior(failing_contact_name=create_contact(advisor).name))
    run_sync()
    crm.set_behavior(CrmBehavior())

    run_sync()

    assert len(crm.list_contacts()) == 1


def test_change_made_while_the_crm_refuses_the_contact_is_sent(advisor, crm, run_sync, monkeypatch):
    create_contact(advisor)

    def edit_and_refuse_contact(target, change):
        edit_only_contact(advisor, name="Peggy Okafor")
        raise CrmRejectedError

    with monkeypatch.context() as patch:
        patch.setattr(crm, "save_contact", edit_and_refuse_contact)
        run_sync()
    run_sync()

    assert [record.name for record in crm.list_contacts()] == ["Peggy Okafor"]
