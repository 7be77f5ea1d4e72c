import email
import email.policy
import subprocess

import pytest

from dev.sample_media import PDF
from ledgerline.modules.exports import selection
from ledgerline.modules.exports.bundle import format_cell
from tests.support.chats import create_chat, send_chat_message
from tests.support.compliance import (
    download_export,
    list_exported_texts,
    post_decision,
    read_table,
    receive_wire_request,
    send_flagged_message,
)
from tests.support.media import upload_file
from tests.support.members import deactivate_member
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    receive_text,
    send_message,
    start_conversation,
)
from tests.support.summaries import edit_summary, make_summarized_call


@pytest.fixture
def output_directory(advisor, admin, tmp_path):
    media = upload_file(advisor, file_name="Q4 résumé\\.pdf")
    send_message(advisor, start_conversation(advisor), "Statement", mediaIds=[media["id"]])
    download_export(admin).extractall(tmp_path)
    return tmp_path


def is_verified(directory):
    command = ["sha256sum", "-c", "SHA256SUMS"]
    return subprocess.run(command, cwd=directory, capture_output=True).returncode == 0


def test_untouched_export_is_verified(output_directory):
    assert is_verified(output_directory)


def test_changing_a_file_fails_verification(output_directory):
    next(output_directory.rglob("*.eml")).write_text("Changed")

    assert not is_verified(output_directory)


def test_removing_any_file_fails_verification(output_directory):
    results = set()
    for path in [path for path in output_directory.rglob("*") if path.is_file()]:
        moved_path = path.rename(output_directory / "moved")
        results.add(is_verified(output_directory))
        moved_path.rename(path)

    assert results == {False}


def test_eml_names_its_attachment(output_directory):
    eml = next(output_directory.rglob("*.eml")).read_bytes()
    path = email.message_from_bytes(eml, policy=email.policy.default)["X-Ledgerline-Attachment"]

    assert (output_directory / path.strip()).read_bytes() == PDF


def test_eml_holds_the_text_unchanged(advisor, admin):
    receive_text(advisor, "José’s 401(k) 😀\nThanks")

    zip_file = download_export(admin)

    eml = zip_file.read(read_table(zip_file)[0]["File"])
    message = email.message_from_bytes(eml, policy=email.policy.default)
    assert message.get_content() == "José’s 401(k) 😀\nThanks"


def test_recording_is_included(advisor, admin):
    make_summarized_call(advisor)

    assert any(name.startswith("recordings/") for name in download_export(admin).namelist())


def test_draft_summary_is_not_included(advisor, admin):
    edit_summary(make_summarized_call(advisor), "Private draft")

    assert "Private draft" not in "".join(list_exported_texts(admin))


def test_deleted_conversation_and_blocked_texts_are_included(advisor, admin):
    conversation = start_conversation(advisor)
    receive_text(advisor, "Before")
    request = {"contactIds": conversation["participantContactIds"]}
    advisor.post(f"/conversations/{conversation['id']}/stop-block-delete", json=request)
    receive_text(advisor, "While blocked")

    assert advisor.list_all("/conversations") == []
    assert list_exported_texts(admin, clientPhone=CLIENT_PHONE) == ["Before", "While blocked"]


@pytest.fixture
def reassigned_client(advisor, teammate, admin):
    receive_text(advisor, "To Alex")
    create_contact(teammate)
    deactivate_member(admin, advisor, teammate)
    receive_text(teammate, "To Jordan")


def test_client_filter_spans_a_reassignment(admin, reassigned_client):
    assert list_exported_texts(admin, clientPhone=CLIENT_PHONE) == ["To Alex", "To Jordan"]


def test_former_advisor_keeps_their_records(advisor, admin, reassigned_client):
    assert list_exported_texts(admin, advisorId=advisor.id) == ["To Alex"]


def test_client_filter_ignores_a_number_in_the_text(advisor, admin):
    receive_text(advisor, f"Call {CLIENT_PHONE}", sender=OTHER_CLIENT_PHONE)
    send_message(advisor, start_conversation(advisor), "Hello")

    assert list_exported_texts(admin, clientPhone="(212) 555-0134") == ["Hello"]


def test_dates_are_days_in_the_firm_timezone(advisor, admin, clock):
    clock.advance(hours=13, minutes=59)
    receive_text(advisor, "23:59 in New York")
    clock.advance(minutes=1)
    receive_text(advisor, "Midnight in New York")

    texts = list_exported_texts(admin, startDate="2027-01-13", endDate="2027-01-13")

    assert texts == ["23:59 in New York"]


def test_another_firm_is_not_included(advisor, other_firm_admin):
    receive_text(advisor, "Hello")

    assert list_exported_texts(other_firm_admin, clientPhone=CLIENT_PHONE) == []


@pytest.mark.parametrize(("is_included", "expected_texts"), [(False, []), (True, ["Lunch?"])])
def test_team_chats_are_optional(advisor, teammate, admin, is_included, expected_texts):
    send_chat_message(teammate, create_chat(teammate, [advisor]), "Lunch?")

    texts = list_exported_texts(admin, advisorId=advisor.id, includesTeamChats=is_included)

    assert texts == expected_texts


def test_records_with_one_timestamp_span_batches(advisor, admin, monkeypatch):
    monkeypatch.setattr(selection, "BATCH_SIZE", 2)
    for body in "abcde":
        receive_text(advisor, body)

    assert list_exported_texts(admin) == list("abcde")


def test_consent_history_starts_before_the_date_range(advisor, admin):
    receive_text(advisor, "STOP")

    zip_file = download_export(admin, advisorId=advisor.id, startDate="2027-02-01")

    assert [row["Change"] for row in read_table(zip_file, "consent-history.csv")] == ["opted_out"]


def test_consent_history_of_one_client_omits_the_others(advisor, admin):
    receive_text(advisor, "STOP", sender=OTHER_CLIENT_PHONE)

    zip_file = download_export(admin, clientPhone=CLIENT_PHONE)

    assert read_table(zip_file, "consent-history.csv") == []


def test_consent_history_omits_another_firm(advisor, other_firm_admin):
    receive_text(advisor, "STOP")

    assert read_table(download_export(other_firm_admin), "consent-history.csv") == []


def test_review_log_has_decisions_and_unreviewed_messages(advisor, admin, clock):
    post_decision(admin, send_flagged_message(advisor, admin), "escalated", "Promissory")
    clock.advance(minutes=1)
    receive_text(advisor, "A complaint")

    rows = read_table(download_export(admin), "review-log.csv")

    expected = [("escalated", "Sofia Alvarez"), ("not reviewed", "")]
    assert [(row["Action"], row["Reviewer"]) for row in rows] == expected


def test_callback_checks_are_included(advisor, admin):
    receive_wire_request(advisor)

    [row] = read_table(download_export(admin), "callback-checks.csv")

    assert row["Outcome"] == "open"


def test_index_neutralizes_a_formula(advisor, admin):
    receive_text(advisor, "=1+1")

    assert list_exported_texts(admin) == ["'=1+1"]


@pytest.mark.parametrize("text", ["+1", "-1", "@SUM(A1)", " =1", "\t1", "\r1", "\uff1d1"])
def test_every_formula_prefix_is_neutralized(text):
    assert format_cell(text) == f"'{text}"
