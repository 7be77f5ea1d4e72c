"""The clock starts on 2027-01-13 at 10:00 in New York, and rules send at 11:00 by default."""

from uuid import UUID

import pytest
from sqlalchemy import select

from dev.fakes.carrier import CarrierMode
from ledgerline.modules.automations import tasks
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.messaging.models import Message
from tests.support.automations import (
    create_automation,
    parse_local_time,
    preview_automation,
    update_automation,
)
from tests.support.messaging import create_contact, receive_text


@pytest.fixture
def rule(advisor):
    create_contact(advisor)
    return create_automation(advisor, "check_in", intervalDays=7)


@pytest.fixture
def large_contact_list(advisor, runtime):
    with runtime.begin() as transaction:
        transaction.session.add_all(
            Contact(
                team_id=advisor.user.team_id,
                owner_id=advisor.user.id,
                first_name="Pat",
                sort_name="Pat",
                phone=f"+1{201 + index // 100}55501{index % 100:02d}",
                created_at=parse_local_time("2020-01-01"),
            )
            for index in range(400)
        )


def test_interval_counts_from_activation(advisor, run_workers_at):
    create_contact(advisor, created_at=parse_local_time("2020-01-01"))
    create_automation(advisor, "check_in", intervalDays=7)

    assert (run_workers_at("2027-01-19 11:00"), run_workers_at("2027-01-20 11:00")) == (
        [],
        ["Hi Margaret"],
    )


def test_interval_counts_from_the_last_contact(advisor, rule, clock, run_workers_at):
    clock.time = parse_local_time("2027-01-15 16:00")
    receive_text(advisor, "Hello")

    assert (run_workers_at("2027-01-22 11:00"), run_workers_at("2027-01-23 11:00")) == (
        [],
        ["Hi Margaret"],
    )


def test_each_interval_has_one_check_in(rule, run_workers_at):
    texts = run_workers_at(*[f"2027-01-{day} 11:00:04" for day in range(14, 28)])

    assert len(texts) == 2


def test_failed_check_in_restarts_the_interval(advisor, rule, carrier, run_workers_at):
    carrier.set_mode(CarrierMode.UNREACHABLE)
    run_workers_at("2027-01-20 11:00")

    carrier.set_mode(CarrierMode.DELIVER)

    assert run_workers_at("2027-01-21 11:00") == []


def test_editing_the_rule_does_not_restart_the_interval(advisor, rule, clock, run_workers_at):
    clock.advance(days=3)

    update_automation(advisor, rule, sendTime="12:00")

    assert run_workers_at("2027-01-20 12:00") == ["Hi Margaret"]


@pytest.mark.usefixtures("large_contact_list")
def test_preview_counts_400_recipients_one_interval_after_activation(advisor):
    preview = preview_automation(advisor, "check_in", intervalDays=30)

    assert (preview["firstDateCount"], preview["nextRecipients"][0]["sendOn"]) == (
        400,
        "2027-02-12",
    )


@pytest.mark.usefixtures("large_contact_list")
def test_400_contacts_each_get_one_check_in(advisor, runtime, clock):
    rule = create_automation(advisor, "check_in", intervalDays=30)

    for day in ("02-11", "02-12", "02-13"):
        clock.time = parse_local_time(f"2027-{day} 11:00")
        tasks.start_due_automations(runtime)
        tasks.run_automation(runtime, UUID(rule["id"]))

    with runtime.begin() as transaction:
        conversation_ids = transaction.session.scalars(select(Message.conversation_id)).all()
    assert len(conversation_ids) == len(set(conversation_ids)) == 400
