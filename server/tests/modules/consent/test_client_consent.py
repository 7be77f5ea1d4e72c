from sqlalchemy import select

from ledgerline.modules.consent.models import ConsentChange
from tests.support.contacts import add_contact, post_consent
from tests.support.messaging import (
    create_contact,
    get_message,
    get_only_contact,
    list_messages,
    receive_text,
    schedule_message,
    send_message,
    start_conversation,
)


def test_stop_from_a_number_without_a_plus_opts_the_contact_out(advisor):
    create_contact(advisor, phone="+12125550134")

    receive_text(advisor, "STOP", sender="12125550134")

    assert get_only_contact(advisor)["optedOut"]


def test_stop_covers_a_teammate_who_adds_the_number_later(advisor, teammate):
    receive_text(advisor, "STOP")

    assert start_conversation(teammate)["contacts"][0]["optedOut"]


def test_stop_does_not_cover_another_firm(advisor, other_firm_admin):
    receive_text(advisor, "STOP")

    assert not start_conversation(other_firm_admin)["contacts"][0]["optedOut"]


def test_stop_cancels_a_teammates_scheduled_message(advisor, teammate):
    message = schedule_message(teammate, start_conversation(teammate))

    receive_text(advisor, "STOP")

    assert get_message(teammate, message)["status"] == "canceled"


def test_stop_keeps_a_queued_message_from_the_carrier(advisor, carrier, run_workers):
    send_message(advisor, start_conversation(advisor))

    receive_text(advisor, "STOP")
    run_workers()

    assert carrier.list_texts() == []


def test_message_posted_after_stop_is_canceled(advisor):
    conversation = start_conversation(advisor)
    receive_text(advisor, "STOP")

    assert send_message(advisor, conversation)["status"] == "canceled"


def test_start_opts_the_contact_back_in(advisor):
    receive_text(advisor, "STOP")

    receive_text(advisor, "Start")

    assert not get_only_contact(advisor)["optedOut"]


def test_start_leaves_a_canceled_message_unsent(advisor, carrier, clock, run_workers):
    schedule_message(advisor, start_conversation(advisor))
    receive_text(advisor, "STOP")

    receive_text(advisor, "START")
    clock.advance(minutes=10)
    run_workers()

    assert carrier.list_texts() == []


def test_yes_after_stop_changes_nothing(advisor):
    receive_text(advisor, "STOP")

    receive_text(advisor, "Yes")

    assert get_only_contact(advisor)["optedOut"]


def test_text_from_an_opted_out_client_still_appears(advisor):
    receive_text(advisor, "STOP")

    receive_text(advisor, "One more question")

    messages = list_messages(advisor, start_conversation(advisor))
    assert "One more question" in [message["body"] for message in messages]


def test_stop_is_recorded_with_its_source_and_time(advisor, runtime, clock):
    receive_text(advisor, "STOP")

    with runtime.begin() as transaction:
        change = transaction.session.scalars(select(ConsentChange)).one()
    assert (change.action, change.source, change.created_at) == ("opted_out", "client", clock.time)


def test_help_gets_one_reply_with_the_firm_and_how_to_opt_out(advisor, carrier, run_workers):
    receive_text(advisor, "HELP")
    run_workers()

    [reply] = carrier.list_texts()
    assert "Harbor Point Wealth" in reply.body
    assert "STOP" in reply.body


def test_help_from_an_opted_out_number_gets_no_reply(advisor, carrier, run_workers):
    receive_text(advisor, "STOP")

    receive_text(advisor, "HELP")
    run_workers()

    assert carrier.list_texts() == []


def test_help_from_an_opted_out_number_adds_no_canceled_reply(advisor):
    receive_text(advisor, "STOP")

    receive_text(advisor, "HELP")

    messages = list_messages(advisor, start_conversation(advisor))
    assert [message["direction"] for message in messages] == ["in", "in"]


def test_start_to_another_firm_keeps_the_stop(advisor, other_firm_admin):
    receive_text(advisor, "STOP")

    receive_text(other_firm_admin, "START")

    assert get_only_contact(advisor)["optedOutByClient"]


def test_start_to_another_firm_keeps_the_advisors_opt_out(advisor, other_firm_admin):
    post_consent(advisor, add_contact(advisor), "opt-out")

    receive_text(other_firm_admin, "START")

    assert get_only_contact(advisor)["optedOut"]
