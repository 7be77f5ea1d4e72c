import pytest

from ledgerline.modules.flagging.matching import find_terms
from tests.support.accounts import get_json
from tests.support.automations import create_automation
from tests.support.compliance import list_flagged_messages
from tests.support.messaging import (
    create_contact,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)
from tests.support.summaries import approve_summary, edit_summary, make_summarized_call


def list_flagged_bodies(admin):
    return [item["body"] for item in list_flagged_messages(admin)]


def change_terms(admin, action, term):
    return admin.post(f"/admin/review-terms/{action}", json={"term": term})


@pytest.mark.parametrize(
    ("term", "text"),
    [
        ("guarantee", "Returns are GUARANTEED."),
        ("risk-free", "It is risk free"),
        ("risk-free", "a riskfree bet"),
        ("can’t lose", "You can't\nlose"),
        ("guarantee", "guar\u200bantée"),
        ("100%", "I am 100 % sure"),
        ("401(k)", "your 401k"),
    ],
)
def test_term_matches_its_variants(term, text):
    assert find_terms(text, [term]) == [term]


@pytest.mark.parametrize(
    ("term", "text"), [("SEC", "One second"), ("sue", "An issue"), ("100%", "100 shares")]
)
def test_term_does_not_match_other_words(term, text):
    assert find_terms(text, [term]) == []


def test_message_without_a_term_is_not_flagged(advisor, admin):
    send_message(advisor, start_conversation(advisor), "See you at 2")

    assert list_flagged_messages(admin) == []


def test_inbound_message_is_flagged_with_its_terms(advisor, admin):
    receive_text(advisor, "I am filing a complaint with FINRA")

    [flagged] = list_flagged_messages(admin)
    assert (flagged["isInbound"], flagged["terms"]) == (True, ["complaint", "FINRA"])


def test_blocked_number_is_flagged(advisor, admin):
    create_contact(advisor, blocked=True)

    receive_text(advisor, "This is a complaint")

    assert list_flagged_bodies(admin) == ["This is a complaint"]


def test_scheduled_message_is_flagged_in_its_final_wording(advisor, admin, clock, run_workers):
    message = schedule_message(advisor, start_conversation(advisor), "A sure thing")
    edit = {"body": "I guarantee it", "scheduledFor": message["scheduledFor"]}
    get_json(advisor.put(f"/messages/{message['id']}", json=edit))

    clock.advance(minutes=10)
    run_workers()

    assert list_flagged_bodies(admin) == ["I guarantee it"]


def test_automated_message_is_flagged(advisor, admin, clock):
    create_automation(advisor, "business_hours_reply", "I guarantee a reply tomorrow")
    clock.advance(hours=10)

    receive_text(advisor, "Hello")

    assert list_flagged_bodies(admin) == ["I guarantee a reply tomorrow"]


def test_draft_summary_is_not_flagged(advisor, admin):
    edit_summary(make_summarized_call(advisor), "The note is risk-free.")

    assert list_flagged_messages(admin) == []


def test_summary_shared_to_the_conversation_is_flagged(advisor, admin):
    call = make_summarized_call(advisor)
    edit_summary(call, "The note is risk-free.")

    approve_summary(call, "conversation")

    assert list_flagged_bodies(admin) == ["The note is risk-free."]


def test_added_term_is_flagged(advisor, admin):
    change_terms(admin, "add", "crypto")

    receive_text(advisor, "Should I buy crypto?")

    assert list_flagged_bodies(admin) == ["Should I buy crypto?"]


def test_removed_term_is_not_flagged(advisor, admin):
    change_terms(admin, "remove", "complaint")

    receive_text(advisor, "No complaint here")

    assert list_flagged_messages(admin) == []


def test_variant_of_a_listed_term_adds_nothing(admin):
    term_list = get_json(admin.get("/review-terms"))

    assert get_json(change_terms(admin, "add", " Risk Free ")) == term_list


def test_term_without_words_is_refused(admin):
    assert change_terms(admin, "add", "?!").json()["code"] == "term_without_words"


def test_members_receive_the_changed_list(advisor, admin):
    change_terms(admin, "add", "crypto")

    [event] = advisor.list_events("term_list.updated")
    assert "crypto" in event["termList"]["terms"]
