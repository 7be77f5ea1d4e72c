from tests.access.registry import register_resource
from tests.support.messaging import (
    create_contact,
    schedule_message,
    send_message,
    start_conversation,
)


@register_resource("contact_id")
def create_contact_id(owner):
    return str(create_contact(owner).id)


@register_resource("conversation_id")
def create_conversation_id(owner):
    conversation = start_conversation(owner)
    send_message(owner, conversation)
    return conversation["id"]


@register_resource("message_id")
def create_message_id(owner):
    return schedule_message(owner, start_conversation(owner))["id"]
