"""The clock starts on 2027-01-13 at 10:00 in New York, and rules send at 11:00 by default."""

from datetime import date

from tests.support.automations import (
    LONGEST_BODY,
    create_automation,
    preview_automation,
)
from tests.support.messaging import (
    OTHER_CLIENT_PHONE,
    create_contact,
)

TODAYS_BIRTHDAY = date(1961, 1, 13)


def test_preview_lists_recipients_by_date(advisor):
    create_contact(advisor, birthday=date(1961, 1, 12))
    create_contact(advisor, name="Walter", phone=OTHER_CLIENT_PHONE, birthday=TODAYS_BIRTHDAY)

    recipients = preview_automation(advisor, "birthday")["nextRecipients"]

    assert [recipient["sendOn"] for recipient in recipients] == ["2027-01-13", "2028-01-12"]


def test_preview_leaves_out_an_opted_out_contact(advisor):
    create_contact(advisor, birthday=TODAYS_BIRTHDAY, opted_out_by_advisor=True)

    assert preview_automation(advisor, "birthday")["recipientCount"] == 0


def test_preview_names_the_field_that_a_contact_lacks(advisor):
    create_contact(advisor, name=None, birthday=TODAYS_BIRTHDAY)

    [recipient] = preview_automation(advisor, "birthday")["nextIncomplete"]

    assert recipient["missingVariables"] == ["first_name"]


def test_preview_shows_a_text_over_the_limit(advisor):
    advisor.patch("/me", json={"name": "Alexandra Morgan-Whitfield"})
    create_contact(advisor, birthday=TODAYS_BIRTHDAY)

    [recipient] = preview_automation(advisor, "birthday", body=LONGEST_BODY)["nextIncomplete"]

    assert recipient["isTooLong"]


def test_preview_leaves_the_saved_rule_unchanged(advisor):
    rule = create_automation(advisor, "birthday")

    preview_automation(advisor, "birthday", sendTime="15:00")

    assert advisor.list_all("/automations") == [rule]
