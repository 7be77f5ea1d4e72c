from datetime import timedelta
from uuid import uuid4

import pytest

from ledgerline.modules.contacts import service as contacts
from tests.support.accounts import get_json
from tests.support.concurrency import run_concurrently
from tests.support.members import deactivate_member
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    create_contact,
    list_messages,
    receive_text,
)
from tests.support.templates import create_template


def build_request(template, phones=(CLIENT_PHONE, OTHER_CLIENT_PHONE), **fields):
    return {
        "id": str(uuid4()),
        "templateId": template["id"],
        "templateVersion": template["version"],
        "phones": list(phones),
        **fields,
    }


def list_texts(member):
    return sorted(
        (message["body"], message["status"])
        for conversation in member.list_all("/conversations")
        for message in list_messages(member, conversation)
        if message["direction"] == "out"
    )


def preview_skip(member, template):
    request = build_request(template, [CLIENT_PHONE])
    [skip] = get_json(member.post("/bulk-sends/preview", json=request))["skips"]
    return skip


@pytest.fixture
def template(advisor):
    create_contact(advisor)
    create_contact(advisor, name="Daniel Reyes", phone=OTHER_CLIENT_PHONE)
    return create_template(advisor, "Hi {first_name}")


def test_each_contact_gets_a_personalized_text(advisor, template):
    get_json(advisor.post("/bulk-sends", json=build_request(template)))

    assert list_texts(advisor) == [("Hi Daniel", "queued"), ("Hi Margaret", "queued")]


def test_name_is_sent_as_the_preview_showed_it(advisor, template):
    create_contact(advisor, first_name="{advisor_name}")

    get_json(advisor.post("/bulk-sends", json=build_request(template, [CLIENT_PHONE])))

    assert list_texts(advisor) == [("Hi {advisor_name}", "queued")]


def test_contact_reassigned_during_the_send_is_not_texted_as_the_successor(
    admin, advisor, teammate, template, monkeypatch
):
    lock_contact_rows = contacts.lock_contact_rows

    def deactivate_advisor_and_lock_rows(transaction, contact_ids):
        monkeypatch.setattr(contacts, "lock_contact_rows", lock_contact_rows)
        deactivate_member(admin, advisor, teammate)
        lock_contact_rows(transaction, contact_ids)

    monkeypatch.setattr(contacts, "lock_contact_rows", deactivate_advisor_and_lock_rows)

    advisor.post("/bulk-sends", json=build_request(template))

    assert list_texts(teammate) == []


def test_preview_sends_nothing(advisor, template):
    preview = get_json(advisor.post("/bulk-sends/preview", json=build_request(template)))

    assert [text["body"] for text in preview["texts"]] == ["Hi Margaret", "Hi Daniel"]
    assert list_texts(advisor) == []


@pytest.mark.parametrize(
    ("columns", "expected_reason"),
    [
        ({"opted_out_by_advisor": True}, "opted_out"),
        ({"blocked": True}, "blocked"),
        ({"name": None}, "missing_variable"),
    ],
)
def test_preview_says_why_a_contact_is_skipped(advisor, template, columns, expected_reason):
    create_contact(advisor, **columns)

    assert preview_skip(advisor, template)["reason"] == expected_reason


def test_preview_names_the_missing_variable(advisor):
    create_contact(advisor, name=None)

    assert preview_skip(advisor, create_template(advisor))["missingVariables"] == ["first_name"]


def test_text_that_is_too_long_once_filled_in_is_skipped(advisor):
    create_contact(advisor, name="M" * 40)
    template = create_template(advisor, "x" * 1580 + "{first_name}")

    assert preview_skip(advisor, template)["reason"] == "too_long"


def test_teammates_contact_is_skipped_without_its_name(advisor, teammate):
    create_contact(teammate)

    skip = preview_skip(advisor, create_template(advisor))

    assert (skip["reason"], skip["name"]) == ("not_a_contact", None)


def test_contact_who_sent_stop_gets_no_text(advisor, template):
    receive_text(advisor, "STOP")

    get_json(advisor.post("/bulk-sends", json=build_request(template)))

    assert list_texts(advisor) == [("Hi Daniel", "queued")]


def test_number_listed_twice_gets_one_text(advisor, template):
    request = build_request(template, [CLIENT_PHONE, "(212) 555-0134"])

    get_json(advisor.post("/bulk-sends", json=request))

    assert list_texts(advisor) == [("Hi Margaret", "queued")]


def test_concurrent_repeat_sends_once(advisor, template):
    request = build_request(template)

    run_concurrently(*[lambda: get_json(advisor.post("/bulk-sends", json=request))] * 2)

    assert len(list_texts(advisor)) == 2


def test_repeat_returns_the_first_result(advisor, template):
    request = build_request(template)
    first_result = get_json(advisor.post("/bulk-sends", json=request))
    receive_text(advisor, "STOP")

    assert get_json(advisor.post("/bulk-sends", json=request)) == first_result


def test_reply_cancels_only_that_contacts_scheduled_text(advisor, template, clock):
    send_time = (clock.get_time() + timedelta(minutes=10)).isoformat()
    request = build_request(template, scheduledFor=send_time, cancelsOnReply=True)
    get_json(advisor.post("/bulk-sends", json=request))

    receive_text(advisor, "Already booked, thanks")

    assert list_texts(advisor) == [("Hi Daniel", "scheduled"), ("Hi Margaret", "canceled")]


def test_invalid_send_time_schedules_nothing(advisor, template, clock):
    send_time = (clock.get_time() + timedelta(minutes=1)).isoformat()

    response = advisor.post("/bulk-sends", json=build_request(template, scheduledFor=send_time))

    assert (response.json()["code"], list_texts(advisor)) == ("invalid_send_time", [])


def test_template_version_other_than_the_previewed_one_is_refused(advisor, template):
    request = build_request(template, templateVersion=template["version"] - 1)

    assert advisor.post("/bulk-sends", json=request).json()["code"] == "template_changed"


def test_more_than_25_recipients_are_refused(advisor, template):
    request = build_request(template, [f"+121255501{index:02}" for index in range(26)])

    assert advisor.post("/bulk-sends", json=request).status_code == 422


def test_teammates_personal_template_is_not_found(teammate, template):
    assert teammate.post("/bulk-sends", json=build_request(template)).status_code == 404
