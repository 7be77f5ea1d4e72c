import pytest

from ledgerline.modules.callback_checks.detection import detect_request
from tests.support.calls import place_call, receive_call, start_active_call
from tests.support.compliance import list_audit_descriptions, receive_wire_request
from tests.support.members import deactivate_member
from tests.support.messaging import OTHER_CLIENT_PHONE, create_contact


@pytest.fixture
def check(advisor):
    create_contact(advisor)
    return receive_wire_request(advisor)


@pytest.fixture
def list_checks_after(advisor, run_workers):
    def end_call_and_list_checks(call):
        call.hang_up_as_client()
        run_workers()
        return advisor.list_all("/callback-checks")

    return end_call_and_list_checks


def confirm_check(member, check):
    return member.post(f"/callback-checks/{check['id']}/confirm")


def dismiss_check(member, check, reason="Confirmed in person"):
    return member.post(f"/callback-checks/{check['id']}/dismiss", json={"reason": reason})


@pytest.mark.parametrize(
    ("body", "expected_kind"),
    [
        ("Can you WIRE it today?", "money_movement"),
        ("Please send $25,000 to my contractor", "money_movement"),
        ("move 40k to checking", "money_movement"),
        ("I'm moving $50,000 to my son", "money_movement"),
        ("I need to transfer some of my funds", "money_movement"),
        ("I’d like to make a withdrawal", "money_movement"),
        ("I need 15,000 by Friday", "money_movement"),
        ("Send everything to this account", "money_movement"),
        ("Mail me a check", "money_movement"),
        ("I switched banks", "bank_details"),
        ("My checking account has changed", "bank_details"),
        ("Routing 021000021, account 12345678", "bank_details"),
        ("Updated wiring instructions attached", "bank_details"),
        ("Can we move Friday's meeting to 3?", None),
        ("Could you send them to my accountant too?", None),
        ("Send me the 2026 statement", None),
        ("My wireless is down", None),
        ("Did the transfer settle?", None),
    ],
)
def test_request_is_recognized(body, expected_kind):
    assert detect_request(body) == expected_kind


def test_answered_call_alone_leaves_the_check_open(advisor, check, list_checks_after):
    assert list_checks_after(start_active_call(advisor)) == [check | {"isCalledBack": True}]


def test_confirmation_after_a_callback_verifies(advisor, check, list_checks_after):
    list_checks_after(start_active_call(advisor))

    confirm_check(advisor, check)

    assert advisor.list_all("/callback-checks") == []


def test_confirmation_without_a_callback_is_refused(advisor, check):
    assert confirm_check(advisor, check).json()["code"] == "callback_required"


def test_confirmation_leaves_a_request_after_the_call_open(
    advisor, check, clock, list_checks_after
):
    list_checks_after(start_active_call(advisor))
    clock.advance(minutes=1)
    later_check = receive_wire_request(advisor)

    confirm_check(advisor, check)

    assert advisor.list_all("/callback-checks") == [later_check]


def test_unanswered_call_is_not_a_callback(advisor, check, list_checks_after):
    assert list_checks_after(place_call(advisor)) == [check]


def test_call_to_another_number_is_not_a_callback(advisor, check, list_checks_after):
    assert list_checks_after(start_active_call(advisor, OTHER_CLIENT_PHONE)) == [check]


def test_inbound_call_is_not_a_callback(advisor, check, list_checks_after):
    call = receive_call(advisor)
    call.answer()

    assert list_checks_after(call) == [check]


def test_call_that_began_before_the_request_is_not_a_callback(advisor, clock, list_checks_after):
    create_contact(advisor)
    call = start_active_call(advisor)
    clock.advance(seconds=5)
    check = receive_wire_request(advisor)

    assert list_checks_after(call) == [check]


def test_calling_an_unknown_sender_back_is_not_a_callback(advisor, list_checks_after):
    check = receive_wire_request(advisor)

    assert list_checks_after(start_active_call(advisor)) == [check]


def test_dismissal_needs_a_reason(advisor, check):
    assert dismiss_check(advisor, check, " ").status_code == 422


def test_dismissal_is_logged_with_its_reason(advisor, admin, check):
    dismiss_check(advisor, check)

    expected = ["Dismissed “Verify by phone” for Margaret Okafor: Confirmed in person"]
    assert list_audit_descriptions(admin, "change") == expected


def test_dismissal_leaves_a_later_request_open(advisor, check, clock):
    clock.advance(minutes=1)
    later_check = receive_wire_request(advisor)

    dismiss_check(advisor, check)

    assert advisor.list_all("/callback-checks") == [later_check]


def test_check_follows_a_reassigned_client(advisor, teammate, admin, check):
    create_contact(teammate)

    deactivate_member(admin, advisor, teammate)

    assert [item["id"] for item in teammate.list_all("/callback-checks")] == [check["id"]]
