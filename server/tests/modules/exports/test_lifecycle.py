from uuid import UUID

from ledgerline.modules.accounts.models import Role
from ledgerline.modules.exports import building
from ledgerline.modules.exports.models import Export
from ledgerline.providers.errors import ProviderError
from tests.support.accounts import create_member, create_team, get_json
from tests.support.compliance import (
    build_export,
    create_export_url,
    download_export,
    fetch_export,
    list_audit_descriptions,
    post_export,
)
from tests.support.members import put_member
from tests.support.messaging import create_contact, receive_text


def test_export_states_captured_and_acknowledged_counts(client, runtime):
    team = create_team(runtime, is_archiver_connected=False)
    admin = create_member(client, team, role=Role.ADMIN)
    receive_text(admin, "Hello")

    summary = download_export(admin).read("README.txt").decode()

    assert "Records captured: 1\nRecords acknowledged by the archiver: 0\n" in summary


def test_acknowledged_records_are_counted(advisor, admin, run_workers):
    receive_text(advisor, "Hello")
    run_workers()

    export = build_export(admin)

    assert (export["recordCount"], export["acknowledgedCount"]) == (1, 1)


def test_progress_is_visible_while_building(advisor, admin, runtime, run_workers, monkeypatch):
    receive_text(advisor, "Hello")
    export, snapshots = get_json(post_export(admin)), []
    storage = runtime.providers.storage
    monkeypatch.setattr(
        storage, "write_file", lambda *_: snapshots.append(fetch_export(admin, export))
    )

    run_workers()

    assert [(each["status"], each["writtenCount"]) for each in snapshots] == [("building", 1)]


def test_end_before_start_is_refused(admin):
    assert post_export(admin, endDate="2026-12-31").json()["field"] == "endDate"


def test_advisor_of_another_firm_is_refused(admin, other_firm_admin):
    assert post_export(admin, advisorId=other_firm_admin.id).json()["field"] == "advisorId"


def test_third_concurrent_export_is_refused(admin):
    for _ in range(2):
        get_json(post_export(admin))

    assert post_export(admin).json()["code"] == "too_many_exports"


def test_each_download_is_audited(client, admin):
    url = create_export_url(admin, build_export(admin))

    for _ in range(2):
        client.get(url)

    verbs = [description.split()[0] for description in list_audit_descriptions(admin, "export")]
    assert sorted(verbs) == ["Downloaded", "Downloaded", "Requested"]


def test_client_search_covers_only_the_firms_members(advisor, admin, other_firm_admin):
    create_contact(advisor)
    create_contact(other_firm_admin, name="Sam Okafor")

    clients = admin.list_all("/admin/clients", search="Okafor ")

    assert [client["name"] for client in clients] == ["Margaret Okafor"]


def test_client_search_is_audited(admin):
    admin.get("/admin/clients", params={"search": "Okafor"})

    assert list_audit_descriptions(admin, "read") == ["Searched the firm’s clients for “Okafor”"]


def test_link_expires(client, admin, clock):
    url = create_export_url(admin, build_export(admin))

    clock.advance(minutes=11)

    assert client.get(url).status_code == 404


def test_link_ends_when_its_user_is_no_longer_an_admin(client, team, admin):
    url = create_export_url(admin, build_export(admin))

    get_json(put_member(create_member(client, team, role=Role.ADMIN), admin, role="member"))

    assert client.get(url).status_code == 404


def test_file_is_deleted_after_a_week(admin, settings, clock, run_workers):
    export = build_export(admin)

    clock.advance(days=7)
    run_workers()

    assert fetch_export(admin, export)["status"] == "expired"
    assert list(settings.storage_directory.rglob(f"{export['id']}*")) == []


def test_storage_outage_ends_as_failed(admin, runtime, clock, run_workers, monkeypatch):
    def refuse_file(*_):
        raise ProviderError("disk full")

    monkeypatch.setattr(runtime.providers.storage, "write_file", refuse_file)
    export = get_json(post_export(admin))

    for _ in range(building.MAX_ATTEMPT_COUNT + 1):
        run_workers()
        clock.advance(minutes=1)

    assert fetch_export(admin, export)["status"] == "failed"


def test_crashed_build_is_taken_over_after_its_lease(admin, runtime, clock, run_workers):
    export = get_json(post_export(admin))
    with runtime.begin() as transaction:
        row = transaction.session.get_one(Export, UUID(export["id"]))
        row.lease_expires_at = transaction.now + building.LEASE
    run_workers()
    assert fetch_export(admin, export)["status"] == "building"

    clock.advance(minutes=10)
    run_workers()

    assert fetch_export(admin, export)["status"] == "ready"
