from uuid import UUID

import pytest
from sqlalchemy import select

from ledgerline.modules.contact_imports import batches, tasks
from ledgerline.modules.contact_imports.models import ContactImport
from ledgerline.modules.contact_imports.table import MAX_FILE_BYTES
from tests.support.accounts import get_json
from tests.support.concurrency import run_concurrently
from tests.support.contact_imports import generate_csv, post_csv, upload_csv
from tests.support.contacts import add_contact, post_consent
from tests.support.messaging import (
    create_contact,
    get_message,
    get_only_contact,
    receive_text,
    schedule_message,
    start_conversation,
)

MARGARET_FILE = "Name,Phone,DOB\nMargaret Okafor,(212) 555-0134,1961-06-14"
CHAT_FILE = "Name,Phone,Chat Network ID\nMargaret Okafor,(212) 555-0134,margaret.o"
AMBIGUOUS_FILE = "Name,Phone,DOB\nMargaret Okafor,(212) 555-0134,3/7/1958"


def start_import(member, contact_import):
    return member.post(f"/contact-imports/{contact_import['id']}/start")


def put_options(member, contact_import, **options):
    fields = [column["field"] for column in contact_import["columns"]]
    path = f"/contact-imports/{contact_import['id']}/options"
    return member.put(path, json={"fields": fields, **options})


def list_rows(member, contact_import, outcome):
    return member.list_all(f"/contact-imports/{contact_import['id']}/rows", outcome=outcome)


def count_contacts(member):
    return get_json(member.get("/contacts/count"))["contactCount"]


@pytest.fixture
def finish_import(advisor, run_workers):
    def finish_import(contact_import):
        get_json(start_import(advisor, contact_import))
        run_workers()
        return get_json(advisor.get(f"/contact-imports/{contact_import['id']}"))

    return finish_import


@pytest.fixture
def import_csv(advisor, finish_import):
    return lambda content: finish_import(upload_csv(advisor, content))


def test_preview_adds_no_contact(advisor, run_workers):
    upload_csv(advisor, MARGARET_FILE)
    run_workers()

    assert count_contacts(advisor) == 0


def test_import_creates_the_contact(advisor, import_csv):
    import_csv(MARGARET_FILE)

    contact = get_only_contact(advisor)
    assert (contact["firstName"], contact["birthday"]) == ("Margaret", "1961-06-14")


def test_importing_twice_adds_nothing(import_csv):
    import_csv(MARGARET_FILE)

    counts = import_csv(MARGARET_FILE)["outcomeCounts"]

    assert counts == {"new": 0, "update": 0, "duplicate": 1, "rejected": 0}


def test_repeated_number_names_the_earlier_row(advisor):
    contact_import = upload_csv(advisor, f"{MARGARET_FILE}\nSam Okafor,12125550134,")

    [row] = list_rows(advisor, contact_import, "duplicate")

    assert (row["rowNumber"], row["problem"]) == (3, "Row 2 has the same number.")


def test_rejected_row_stays_listed_after_the_others_are_imported(advisor, import_csv):
    contact_import = import_csv(f"{MARGARET_FILE}\nRuth Feldman,,")

    assert [row["name"] for row in list_rows(advisor, contact_import, "rejected")] == [
        "Ruth Feldman"
    ]


def test_import_fills_empty_fields_and_overwrites_none(advisor, import_csv):
    add_contact(advisor, firstName="Peggy")

    import_csv(MARGARET_FILE)

    contact = get_only_contact(advisor)
    assert (contact["firstName"], contact["birthday"]) == ("Peggy", "1961-06-14")


def test_spouse_with_the_same_number_does_not_get_the_birthday(advisor, import_csv):
    add_contact(advisor, name="Sam Okafor")

    import_csv(MARGARET_FILE)

    assert get_only_contact(advisor)["birthday"] is None


def test_contact_added_after_the_preview_is_merged(advisor, finish_import):
    contact_import = upload_csv(advisor, MARGARET_FILE)
    receive_text(advisor, "Hello")

    finish_import(contact_import)

    assert get_only_contact(advisor)["name"] == "Margaret Okafor"


def test_import_keeps_the_clients_stop(advisor, import_csv):
    receive_text(advisor, "STOP")

    import_csv("Name,Phone,Do Not Text\nMargaret Okafor,2125550134,No")

    assert get_only_contact(advisor)["optedOut"]


def test_import_keeps_a_block(advisor, import_csv):
    post_consent(advisor, add_contact(advisor), "block")

    import_csv(MARGARET_FILE)

    assert get_only_contact(advisor, blocked=True)["blocked"]


def test_do_not_text_on_any_row_of_a_number_opts_it_out(advisor, import_csv):
    import_csv("Name,Phone,Do Not Text\nMargaret,2125550134,\nSam,2125550134,Yes")

    assert get_only_contact(advisor)["optedOut"]


def test_do_not_text_on_a_rejected_row_opts_the_existing_contact_out(advisor, import_csv):
    create_contact(advisor)

    import_csv("Phone,Birthday,Do Not Text\n2125550134,sometime in May,Yes")

    assert get_only_contact(advisor)["optedOut"]


def test_do_not_text_cancels_a_scheduled_message(advisor, import_csv):
    message = schedule_message(advisor, start_conversation(advisor))

    import_csv("Phone,SMS Opt Out\n2125550134,TRUE")

    assert get_message(advisor, message)["status"] == "canceled"


def test_do_not_text_is_recorded_in_the_consent_history(advisor, import_csv):
    import_csv("Phone,Do Not Text\n2125550134,Yes")

    [change] = advisor.list_all(f"/contacts/{get_only_contact(advisor)['id']}/consent-changes")
    assert (change["action"], change["reason"]) == ("opted_out", batches.OPT_OUT_REASON)


def test_ambiguous_date_order_must_be_answered(advisor):
    response = start_import(advisor, upload_csv(advisor, AMBIGUOUS_FILE))

    assert response.json()["code"] == "date_order_required"


@pytest.mark.parametrize(
    ("order", "expected_birthday"), [("month_first", "1958-03-07"), ("day_first", "1958-07-03")]
)
def test_chosen_date_order_is_used(advisor, finish_import, order, expected_birthday):
    contact_import = upload_csv(advisor, AMBIGUOUS_FILE)

    finish_import(get_json(put_options(advisor, contact_import, dateOrder=order)))

    assert get_only_contact(advisor)["birthday"] == expected_birthday


def test_chosen_mapping_is_used(advisor, finish_import):
    contact_import = upload_csv(advisor, MARGARET_FILE)

    put_options(advisor, contact_import, fields=[None, "phone", "anniversary"])
    finish_import(contact_import)

    contact = get_only_contact(advisor)
    assert (contact["name"], contact["anniversary"]) == (None, "1961-06-14")


def test_field_cannot_have_two_columns(advisor):
    contact_import = upload_csv(advisor, MARGARET_FILE)

    response = put_options(advisor, contact_import, fields=["phone", "phone", None])

    assert response.json()["code"] == "invalid_mapping"


def test_file_above_the_size_limit_is_refused(advisor):
    assert "over 10 MB" in post_csv(advisor, b"a" * (MAX_FILE_BYTES + 1)).json()["message"]


def test_5000_rows_publish_one_event_per_batch(advisor, import_csv):
    earlier_event_count = len(advisor.list_events())

    import_csv(generate_csv(5000))

    assert count_contacts(advisor) == 5000
    assert len(advisor.list_events()) - earlier_event_count == 1 + 5000 // batches.BATCH_SIZE


def test_two_workers_process_each_row_once(advisor, runtime):
    contact_import = get_json(start_import(advisor, upload_csv(advisor, generate_csv(1200))))

    run_concurrently(*[lambda: tasks.import_contacts(runtime, UUID(contact_import["id"]))] * 2)

    result = get_json(advisor.get(f"/contact-imports/{contact_import['id']}"))
    assert result["outcomeCounts"]["new"] == count_contacts(advisor) == 1200


def test_file_is_erased_when_the_import_starts(advisor, runtime):
    start_import(advisor, upload_csv(advisor, MARGARET_FILE))

    with runtime.read() as transaction:
        assert transaction.session.scalar(select(ContactImport.content)) == b""


def test_import_is_erased_after_a_day(advisor, clock, run_workers):
    contact_import = upload_csv(advisor, MARGARET_FILE)

    clock.advance(hours=25)
    run_workers()

    assert advisor.get(f"/contact-imports/{contact_import['id']}").status_code == 404


def test_import_sets_the_chat_network_id(advisor, import_csv):
    import_csv(CHAT_FILE)

    assert get_only_contact(advisor)["chatNetworkId"] == "margaret.o"


def test_import_fills_a_missing_chat_network_id(advisor, import_csv):
    add_contact(advisor)

    import_csv(CHAT_FILE)

    assert get_only_contact(advisor)["chatNetworkId"] == "margaret.o"


def test_chat_network_id_of_an_earlier_row_is_rejected(advisor):
    contact_import = upload_csv(advisor, f"{CHAT_FILE}\nTom Becker,914-555-0121,Margaret.O")

    assert [row["name"] for row in list_rows(advisor, contact_import, "rejected")] == ["Tom Becker"]


def test_chat_network_id_taken_after_the_preview_is_rejected(advisor, teammate, finish_import):
    contact_import = upload_csv(advisor, CHAT_FILE)
    add_contact(teammate, phone="+19145550121", chatNetworkId="margaret.o")

    assert finish_import(contact_import)["outcomeCounts"]["rejected"] == 1
