"""The clock starts on 2027-01-13 at 10:00 in New York, and rules send at 11:00 by default."""

from datetime import date
from uuid import UUID

import pytest

from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.automations import sending, tasks
from tests.support.automations import (
    LONGEST_BODY,
    create_automation,
    parse_local_time,
    update_automation,
)
from tests.support.concurrency import run_concurrently
from tests.support.messaging import (
    OTHER_CLIENT_PHONE,
    create_contact,
    list_messages,
    receive_text,
    start_conversation,
)

TODAYS_BIRTHDAY = date(1961, 1, 13)
GREETING = "Hi Margaret"


@pytest.fixture
def rule(advisor):
    create_contact(advisor, birthday=TODAYS_BIRTHDAY)
    return create_automation(advisor, "birthday")


def test_nothing_is_sent_before_the_send_time(rule, run_workers_at):
    assert run_workers_at("2027-01-13 10:59") == []


def test_birthday_is_sent_once_at_the_send_time(rule, run_workers_at):
    assert run_workers_at("2027-01-13 11:00", "2027-01-13 11:01", "2027-01-14 11:00") == [GREETING]


def test_birthday_is_sent_again_the_next_year(rule, run_workers_at):
    assert run_workers_at("2027-01-13 11:00", "2028-01-13 11:00") == [GREETING] * 2


def test_message_is_marked_as_an_automation(advisor, rule, run_workers_at):
    run_workers_at("2027-01-13 11:00")

    [message] = list_messages(advisor, start_conversation(advisor))
    assert message["kind"] == "automation"


def test_anniversary_uses_its_own_date(advisor, run_workers_at):
    create_contact(advisor, birthday=TODAYS_BIRTHDAY, anniversary=date(1988, 1, 14))
    create_automation(advisor, "anniversary")

    assert (run_workers_at("2027-01-13 11:00"), run_workers_at("2027-01-14 11:00")) == (
        [],
        [GREETING],
    )


def test_send_time_is_in_the_owners_timezone(advisor, rule, run_workers_at):
    advisor.patch("/me", json={"timezone": "America/Los_Angeles"})

    assert (run_workers_at("2027-01-13 13:59"), run_workers_at("2027-01-13 14:00")) == (
        [],
        [GREETING],
    )


def test_february_29_is_sent_on_the_28th_in_a_common_year(advisor, run_workers_at):
    create_contact(advisor, birthday=date(1964, 2, 29))
    create_automation(advisor, "birthday")

    assert run_workers_at("2027-02-28 11:00") == [GREETING]


@pytest.mark.parametrize(
    ("day", "send_time"), [(date(2027, 3, 14), "02:30"), (date(2027, 11, 7), "01:30")]
)
def test_skipped_or_repeated_hour_sends_once(advisor, clock, run_workers, carrier, day, send_time):
    create_contact(advisor, birthday=day.replace(year=1961))
    create_automation(advisor, "birthday", sendTime=send_time)

    clock.time = parse_local_time(f"{day} 00:00")
    for _ in range(10):
        clock.advance(minutes=30)
        run_workers()

    assert len(carrier.list_texts()) == 1


def test_late_worker_sends_on_the_same_date(rule, run_workers_at):
    assert run_workers_at("2027-01-13 23:59") == [GREETING]


def test_late_worker_never_sends_on_the_next_date(rule, run_workers_at):
    assert run_workers_at("2027-01-14 00:00", "2027-01-14 11:00") == []


def test_run_that_was_interrupted_does_not_resume_on_the_next_date(
    rule, runtime, clock, run_workers_at
):
    clock.advance(hours=1)
    tasks.start_due_automations(runtime)

    assert run_workers_at("2027-01-14 00:00") == []


def test_opted_out_contact_is_skipped(advisor, rule, run_workers_at):
    receive_text(advisor, "STOP")

    assert run_workers_at("2027-01-13 11:00") == []
    assert [item["body"] for item in list_messages(advisor, start_conversation(advisor))] == [
        "STOP"
    ]


def test_blocked_contact_is_skipped(advisor, rule, run_workers_at):
    create_contact(advisor, blocked=True)

    assert run_workers_at("2027-01-13 11:00") == []
    assert advisor.list_all("/conversations") == []


def test_disabled_rule_sends_nothing(advisor, rule, run_workers_at):
    update_automation(advisor, rule, enabled=False)

    assert run_workers_at("2027-01-13 11:00") == []


def test_deactivated_owner_sends_nothing(advisor, rule, runtime, run_workers_at):
    with runtime.begin() as transaction:
        accounts.get_user(transaction, advisor.user.id).deactivated_at = transaction.now

    assert run_workers_at("2027-01-13 11:00") == []


def test_saving_after_the_send_time_sends_nothing_today(advisor, rule, run_workers_at):
    update_automation(advisor, rule, sendTime="09:00")

    assert run_workers_at("2027-01-13 10:01") == []


def test_recreated_rule_does_not_send_again(advisor, rule, run_workers_at):
    run_workers_at("2027-01-13 11:00")

    advisor.delete(f"/automations/{rule['id']}")
    create_automation(advisor, "birthday", sendTime="15:00")

    assert run_workers_at("2027-01-13 15:00") == [GREETING]


def test_two_workers_send_one_message(rule, runtime, clock, run_workers_at):
    clock.advance(hours=1)

    def run_worker():
        tasks.start_due_automations(runtime)
        with runtime.begin() as transaction:
            assert len(sending.list_due_contact_ids(transaction, UUID(rule["id"]))) == 1
        tasks.run_automation(runtime, UUID(rule["id"]))

    run_concurrently(*[run_worker] * 4)

    assert run_workers_at("2027-01-13 11:00") == [GREETING]


def test_owner_sees_the_skipped_contact_and_field(advisor, rule, run_workers_at):
    create_contact(advisor, name=None, phone=OTHER_CLIENT_PHONE, birthday=TODAYS_BIRTHDAY)

    assert run_workers_at("2027-01-13 11:00") == [GREETING]
    [skip] = advisor.list_all(f"/automations/{rule['id']}/skipped-contacts")
    assert skip["contact"]["phone"] == OTHER_CLIENT_PHONE
    assert skip["missingVariables"] == ["first_name"]


def test_text_over_the_limit_once_filled_in_is_skipped(advisor, run_workers_at):
    advisor.patch("/me", json={"name": "Alexandra Morgan-Whitfield"})
    create_contact(advisor, birthday=TODAYS_BIRTHDAY)
    rule = create_automation(advisor, "birthday", LONGEST_BODY)

    assert run_workers_at("2027-01-13 11:00") == []
    [skip] = advisor.list_all(f"/automations/{rule['id']}/skipped-contacts")
    assert skip["isTooLong"]


def test_skip_reaches_the_owner_as_an_event(advisor, rule, run_workers_at):
    create_contact(advisor, name=None)

    run_workers_at("2027-01-13 11:00")

    assert advisor.list_events("automation.updated")[-1]["automation"]["skippedCount"] == 1


def test_skipped_contact_is_not_listed_for_a_teammate(advisor, teammate, rule, run_workers_at):
    teammates_rule = create_automation(teammate, "birthday")
    create_contact(advisor, name=None)

    run_workers_at("2027-01-13 11:00")

    assert teammate.list_all(f"/automations/{teammates_rule['id']}/skipped-contacts") == []
