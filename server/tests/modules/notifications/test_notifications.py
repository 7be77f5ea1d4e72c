import pytest

from ledgerline.modules.notifications import service as notifications
from ledgerline.modules.notifications.models import NotificationKind
from ledgerline.providers.errors import ProviderError
from tests.support.messaging import create_contact, receive_text
from tests.support.notifications import list_alerts, register_push_token


@pytest.fixture
def notify_advisor(runtime, advisor):
    register_push_token(advisor)

    def send_notification(kind=NotificationKind.DIRECT_MESSAGE):
        with runtime.begin() as transaction:
            notifications.notify_user(
                transaction, advisor.user.id, kind, title="Jo", path="/chats/1", message_text="Hi"
            )

    return send_notification


def save_preferences(member, *, muted_kinds=(), shows_message_text=False):
    preferences = {"mutedKinds": muted_kinds, "showsMessageText": shows_message_text}
    member.put("/me/notification-preferences", json=preferences).raise_for_status()


def refuse_push(*arguments):
    raise ProviderError


def test_notification_has_no_message_text_by_default(runtime, notify_advisor, run_workers):
    notify_advisor()
    run_workers()

    assert [alert.body for alert in list_alerts(runtime)] == ["New direct message"]


def test_message_text_is_sent_once_turned_on(runtime, advisor, notify_advisor, run_workers):
    save_preferences(advisor, shows_message_text=True)

    notify_advisor()
    run_workers()

    assert [alert.body for alert in list_alerts(runtime)] == ["Hi"]


def test_only_the_muted_kind_is_dropped(runtime, advisor, notify_advisor, run_workers):
    save_preferences(advisor, muted_kinds=["direct_message"])

    notify_advisor(NotificationKind.DIRECT_MESSAGE)
    notify_advisor(NotificationKind.MISSED_CALL)
    run_workers()

    assert [alert.body for alert in list_alerts(runtime)] == ["Missed call"]


def test_signed_out_device_receives_nothing(runtime, advisor, notify_advisor, run_workers):
    notify_advisor()
    advisor.post("/auth/sign-out")

    run_workers()

    assert list_alerts(runtime) == []


def test_token_follows_the_device_to_its_next_user(runtime, teammate, notify_advisor, run_workers):
    register_push_token(teammate)

    notify_advisor()
    run_workers()

    assert list_alerts(runtime) == []


def test_new_token_replaces_the_old_one(runtime, advisor, notify_advisor, run_workers):
    register_push_token(advisor, "rotated-token")

    notify_advisor()
    run_workers()

    assert [alert.token for alert in list_alerts(runtime)] == ["rotated-token"]


@pytest.mark.parametrize(("outage_minutes", "expected_count"), [(5, 1), (61, 0)])
def test_refused_push_is_retried_until_it_expires(
    runtime, clock, notify_advisor, run_workers, outage_minutes, expected_count
):
    runtime.providers.push.send_alert = refuse_push
    notify_advisor()
    run_workers()
    del runtime.providers.push.send_alert
    clock.advance(minutes=outage_minutes)

    run_workers()

    assert len(list_alerts(runtime)) == expected_count


def test_voip_push_goes_unchanged_to_the_voip_token(runtime, advisor, run_workers):
    register_push_token(advisor, "alert-token")
    register_push_token(advisor, "voip-token", push_type="voip")
    payload = {"incomingCall": {"serverCallId": "1"}}

    with runtime.begin() as transaction:
        notifications.send_voip_push(transaction, advisor.user.id, payload)
    run_workers()

    pushes = runtime.providers.push.list_voip_pushes()
    assert [(push.token, push.payload) for push in pushes] == [("voip-token", payload)]


def test_client_text_notifies_with_its_conversation(runtime, advisor, run_workers):
    register_push_token(advisor)
    create_contact(advisor)

    receive_text(advisor, "My account number is 1234")
    run_workers()

    [conversation] = advisor.list_all("/conversations")
    assert [(alert.title, alert.body, alert.path) for alert in list_alerts(runtime)] == [
        ("Margaret Okafor", "New message", f"/conversations/{conversation['id']}")
    ]


def test_blocked_number_causes_no_notification(runtime, advisor, run_workers):
    register_push_token(advisor)
    create_contact(advisor, blocked=True)

    receive_text(advisor, "Hello")
    run_workers()

    assert list_alerts(runtime) == []
