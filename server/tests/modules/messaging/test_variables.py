from tests.support.messaging import (
    create_contact,
    post_message,
    schedule_message,
    send_message,
    start_conversation,
)


def test_variables_are_filled_on_send(advisor):
    create_contact(advisor)

    message = send_message(advisor, start_conversation(advisor), "{first_name}, {advisor_name}")

    assert message["body"] == "Margaret, Alex Morgan"


def test_variable_without_a_value_blocks_sending_and_is_named(advisor):
    response = post_message(advisor, start_conversation(advisor), "Hi {first_name}")

    assert response.json()["message"] == "There is no value for {first_name}."


def test_variable_without_a_value_blocks_an_edit(advisor):
    message = schedule_message(advisor, start_conversation(advisor))

    response = advisor.put(f"/messages/{message['id']}", json=message | {"body": "{booking_link}"})

    assert response.json()["code"] == "missing_variable"


def test_limit_applies_to_the_filled_text(advisor):
    create_contact(advisor, name="Maria-Alexandrina Okafor")

    response = post_message(advisor, start_conversation(advisor), "{first_name}".ljust(1600, "x"))

    assert response.json()["code"] == "message_too_long"
