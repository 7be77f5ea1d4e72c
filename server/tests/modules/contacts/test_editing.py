from uuid import uuid4

import pytest

from tests.support.accounts import get_json
from tests.support.concurrency import run_concurrently
from tests.support.contacts import add_contact, post_consent, post_contact, put_contact
from tests.support.messaging import (
    CLIENT_PHONE,
    OTHER_CLIENT_PHONE,
    get_message,
    get_only_contact,
    receive_text,
    schedule_message,
    start_conversation,
)


def test_typed_number_is_stored_in_e164(advisor):
    assert add_contact(advisor, phone="(212) 555-0134")["phone"] == "+12125550134"


def test_repeated_create_returns_the_first_contact(advisor):
    contact_id = str(uuid4())

    results = [add_contact(advisor, id=contact_id)["id"] for _ in range(2)]

    assert results == [contact_id, contact_id]


def test_repeated_create_returns_the_unknown_sender_that_it_named(advisor):
    receive_text(advisor, "Hello")
    contact_id = str(uuid4())

    assert add_contact(advisor, id=contact_id) == add_contact(advisor, id=contact_id)


def test_repeated_create_after_a_new_number_adds_no_contact(advisor):
    contact = add_contact(advisor)
    put_contact(advisor, contact, phone=OTHER_CLIENT_PHONE)

    add_contact(advisor, id=contact["id"])

    assert get_only_contact(advisor)["phone"] == OTHER_CLIENT_PHONE


@pytest.mark.parametrize("owner_name", ["advisor", "other_firm_admin"])
def test_create_with_the_id_of_an_existing_contact_is_a_conflict(request, advisor, owner_name):
    owner = request.getfixturevalue(owner_name)
    receive_text(owner, "STOP")

    response = post_contact(advisor, id=get_only_contact(owner)["id"], phone=OTHER_CLIENT_PHONE)

    assert (response.status_code, get_only_contact(owner)["phone"]) == (409, CLIENT_PHONE)


def test_second_contact_with_a_number_is_refused_by_name(advisor):
    add_contact(advisor)

    response = post_contact(advisor, name="Someone Else")

    assert response.json()["message"] == "Margaret Okafor already has this number."


def test_concurrent_creates_make_one_contact(advisor):
    responses = run_concurrently(lambda: post_contact(advisor), lambda: post_contact(advisor))

    assert sorted(response.status_code for response in responses) == [200, 409]


def test_create_names_the_contact_that_an_unknown_sender_became(advisor):
    receive_text(advisor, "Hello")

    add_contact(advisor)

    assert get_only_contact(advisor)["name"] == "Margaret Okafor"


def test_create_keeps_the_clients_stop(advisor, teammate):
    receive_text(teammate, "STOP")

    assert add_contact(advisor)["optedOut"]


def test_edit_replaces_the_details(advisor):
    changes = {"firstName": "Peggy", "birthday": "1961-06-14", "chatNetworkId": "peggy.o"}

    put_contact(advisor, add_contact(advisor), **changes)

    assert get_only_contact(advisor).items() >= changes.items()


def test_edit_to_another_contacts_number_is_refused(advisor):
    add_contact(advisor, name="Daniel Reyes", phone=OTHER_CLIENT_PHONE)

    response = put_contact(advisor, add_contact(advisor), phone=OTHER_CLIENT_PHONE)

    assert response.json()["message"] == "Daniel Reyes already has this number."


def test_number_cannot_change_after_the_clients_stop(advisor):
    contact = add_contact(advisor)
    receive_text(advisor, "STOP")

    response = put_contact(advisor, contact, phone=OTHER_CLIENT_PHONE)

    assert response.json()["code"] == "consent_locked"


@pytest.mark.parametrize("action", ["opt-out", "block"])
@pytest.mark.parametrize("change", [{"phone": OTHER_CLIENT_PHONE}, {"chatNetworkId": None}])
def test_address_cannot_change_after_the_advisors_restriction(advisor, action, change):
    contact = add_contact(advisor, chatNetworkId="peggy.o")
    post_consent(advisor, contact, action)

    assert put_contact(advisor, contact, **change).json()["code"] == "consent_locked"


def test_renaming_keeps_the_clients_stop(advisor):
    contact = add_contact(advisor)
    receive_text(advisor, "STOP")

    assert get_json(put_contact(advisor, contact, name="Peggy Okafor"))["optedOut"]


def test_change_to_a_stopped_number_cancels_the_scheduled_message(advisor, teammate):
    receive_text(teammate, "STOP", sender=OTHER_CLIENT_PHONE)
    contact = add_contact(advisor)
    message = schedule_message(advisor, start_conversation(advisor, CLIENT_PHONE))

    put_contact(advisor, contact, phone=OTHER_CLIENT_PHONE)

    assert get_message(advisor, message)["status"] == "canceled"


def test_chat_network_id_cannot_belong_to_two_numbers(advisor, teammate):
    add_contact(teammate, chatNetworkId="peggy.o")

    response = post_contact(advisor, phone=OTHER_CLIENT_PHONE, chatNetworkId="peggy.o")

    assert response.json()["field"] == "chatNetworkId"


def test_count_separates_blocked_contacts(advisor):
    add_contact(advisor)
    post_consent(advisor, add_contact(advisor, phone=OTHER_CLIENT_PHONE), "block")

    assert get_json(advisor.get("/contacts/count")) == {"contactCount": 1, "blockedCount": 1}
