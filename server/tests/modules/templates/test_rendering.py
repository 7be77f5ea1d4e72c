import pytest

from ledgerline.modules.accounts.models import User
from ledgerline.modules.contacts.models import Contact
from ledgerline.modules.templates.rendering import (
    MissingVariableError,
    get_variable_values,
    render_body,
)


def render_template(body, *first_names, booking_link=None):
    advisor = User(name="Alex Morgan", booking_link=booking_link)
    recipients = [Contact(first_name=first_name) for first_name in first_names]
    return render_body(body, get_variable_values(advisor, recipients))


def test_every_variable_is_filled():
    body = "{first_name}, {advisor_name}, {booking_link}, {first_name}"

    rendered = render_template(body, "José", booking_link="https://example.com")

    assert rendered == "José, Alex Morgan, https://example.com, José"


def test_value_is_inserted_literally():
    assert render_template("Hi {first_name}", r"\1{advisor_name}") == r"Hi \1{advisor_name}"


def test_group_is_greeted_by_every_first_name():
    assert render_template("Hi {first_name}", "Tom", "Linda", "Sam") == "Hi Tom, Linda and Sam"


def test_variables_without_a_value_are_named():
    with pytest.raises(MissingVariableError) as error:
        render_template("{first_name} {advisor_name} {booking_link}", "Tom", None)

    assert error.value.message == "There is no value for {first_name} and {booking_link}."
