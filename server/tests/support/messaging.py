from datetime import timedelta
from uuid import uuid4

from dev.fakes.carrier import CALLBACK_SECRET
from ledgerline.modules.contacts import service as contacts
from tests.support.accounts import get_json

CLIENT_PHONE = "+12125550134"
OTHER_CLIENT_PHONE = "+16465550119"


def create_contact(member, *, name="Margaret Okafor", phone=CLIENT_PHONE, **columns):
    with member.runtime.begin() as transaction:
        contact = contacts.get_or_create_contact(transaction, member.user, phone)
        contacts.set_name(contact, name)
        for column, value in columns.items():
            setattr(contact, column, value)
        return contact


def start_conversation(member, *phones):
    body = {"id": str(uuid4()), "phones": list(phones or [CLIENT_PHONE])}
    return get_json(member.post("/conversations", json=body))


def post_message(member, conversation, body="Hello", **fields):
    request = {"id": str(uuid4()), "body": body, **fields}
    return member.post(f"/conversations/{conversation['id']}/messages", json=request)


def send_message(member, conversation, body="Hello", **fields):
    return get_json(post_message(member, conversation, body, **fields))


def schedule_message(member, conversation, body="Hello", *, minutes=10, **fields):
    send_time = member.runtime.clock.get_time() + timedelta(minutes=minutes)
    return send_message(member, conversation, body, scheduledFor=send_time.isoformat(), **fields)


def receive_text(member, body, *, sender=CLIENT_PHONE, provider_message_id=None):
    """Deliver a client's text to `member` through the gateway's webhook."""
    parameters = {
        "secret": CALLBACK_SECRET,
        "id": provider_message_id or str(uuid4()),
        "from": sender,
        "to": member.user.business_number,
        "body": body,
    }
    response = member.client.get("/webhooks/kannel/messages", params=parameters)
    assert response.is_success, response.text


def list_messages(member, conversation):
    return member.list_all(f"/conversations/{conversation['id']}/messages")


def get_message(member, message):
    messages = list_messages(member, {"id": message["conversationId"]})
    return next(item for item in messages if item["id"] == message["id"])


def get_only_contact(member, **parameters):
    [contact] = member.list_all("/contacts", **parameters)
    return contact
