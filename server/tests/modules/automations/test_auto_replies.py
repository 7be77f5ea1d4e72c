"""The team's hours are 9 to 17 on weekdays in New York."""

import pytest

from ledgerline.core.business_hours import WEEKDAYS
from tests.support.automations import create_automation, parse_local_time, update_automation
from tests.support.concurrency import run_concurrently
from tests.support.inbound import receive_message
from tests.support.messaging import (
    create_contact,
    get_only_contact,
    list_messages,
    receive_text,
    start_conversation,
)

REPLY = "We are closed"
CLOSED_WEEK = {day: [] for day in WEEKDAYS}


@pytest.fixture
def rule(advisor):
    return create_automation(advisor, "business_hours_reply", REPLY)


@pytest.fixture
def receive_text_at(advisor, clock, run_workers_at):
    """Returns a function that texts the advisor at a local time, and lists all replies."""

    def receive_text_at(local_time, body="Hello"):
        clock.time = parse_local_time(local_time)
        receive_text(advisor, body)
        return run_workers_at(local_time)

    return receive_text_at


def test_text_during_hours_gets_no_reply(rule, receive_text_at):
    assert receive_text_at("2027-01-13 16:59") == []


def test_text_at_closing_time_gets_a_reply(rule, receive_text_at):
    assert receive_text_at("2027-01-13 17:00") == [REPLY]


def test_second_text_within_12_hours_gets_no_reply(rule, receive_text_at):
    receive_text_at("2027-01-13 20:00")

    assert receive_text_at("2027-01-14 07:59") == [REPLY]


def test_text_after_12_hours_gets_another_reply(rule, receive_text_at):
    receive_text_at("2027-01-13 20:00")

    assert receive_text_at("2027-01-14 08:00") == [REPLY] * 2


def test_concurrent_texts_get_one_reply(advisor, rule, clock, run_workers_at):
    clock.time = parse_local_time("2027-01-13 20:00")

    run_concurrently(*[lambda: receive_text(advisor, "Hello")] * 4)

    assert run_workers_at("2027-01-13 20:00") == [REPLY]


def test_disabled_rule_sends_no_reply(advisor, rule, receive_text_at):
    update_automation(advisor, rule, enabled=False)

    assert receive_text_at("2027-01-13 20:00") == []


def test_opted_out_client_gets_no_reply(advisor, rule, receive_text_at):
    receive_text_at("2027-01-13 20:00", "STOP")

    assert receive_text_at("2027-01-13 20:05") == []
    messages = list_messages(advisor, start_conversation(advisor))
    assert [message["direction"] for message in messages] == ["in", "in"]


@pytest.mark.parametrize(("client_count", "expected_reply_count"), [(10, 10), (11, 0)])
def test_only_a_group_of_up_to_10_gets_a_reply(
    advisor, rule, clock, run_workers_at, client_count, expected_reply_count
):
    phones = [f"+121255501{index:02d}" for index in range(client_count)]
    clock.time = parse_local_time("2027-01-13 20:00")

    receive_message(advisor, sender=phones[0], group_recipients=phones)

    assert len(run_workers_at("2027-01-13 20:00")) == expected_reply_count


def test_blocked_number_gets_no_reply(advisor, rule, receive_text_at):
    create_contact(advisor, blocked=True)

    assert receive_text_at("2027-01-13 20:00") == []


def test_help_gets_only_its_own_reply(rule, receive_text_at):
    [reply] = receive_text_at("2027-01-13 20:00", "HELP")

    assert "STOP" in reply


def test_reply_to_help_does_not_suppress_the_auto_reply(rule, receive_text_at):
    receive_text_at("2027-01-13 20:00", "HELP")

    assert REPLY in receive_text_at("2027-01-13 20:05")


def test_reply_does_not_mark_the_conversation_read(advisor, rule, receive_text_at):
    receive_text_at("2027-01-13 20:00")

    assert len(advisor.list_all("/conversations", filter="unread")) == 1


def test_reply_without_a_variables_value_is_skipped_and_listed(advisor, receive_text_at):
    rule = create_automation(advisor, "business_hours_reply", "Hi {first_name}")

    assert receive_text_at("2027-01-13 20:00") == []
    [skip] = advisor.list_all(f"/automations/{rule['id']}/skipped-contacts")
    assert skip["id"] == get_only_contact(advisor)["id"]


def test_advisors_own_hours_do_not_govern_the_reply(advisor, rule, receive_text_at):
    advisor.patch("/me", json={"businessHours": CLOSED_WEEK})

    assert receive_text_at("2027-01-13 12:00") == []


def test_reply_follows_the_hours_that_an_admin_sets(admin, rule, receive_text_at):
    hours = CLOSED_WEEK | {"wednesday": [{"start": "09:00", "end": "17:00"}]}
    admin.put("/admin/hours", json={"businessHours": hours, "timezone": "America/Los_Angeles"})

    assert (receive_text_at("2027-01-13 19:59"), receive_text_at("2027-01-13 20:00")) == (
        [],
        [REPLY],
    )


def test_new_hours_reach_every_member(admin, advisor):
    admin.put("/admin/hours", json={"businessHours": CLOSED_WEEK, "timezone": "Europe/London"})

    assert advisor.list_events("team.updated")[-1]["team"]["businessHours"] == CLOSED_WEEK
