from uuid import uuid4

from ledgerline.modules.accounts import service as accounts
from tests.access.registry import register_resource
from tests.support.accounts import create_member
from tests.support.chats import create_chat, send_chat_message


def create_private_group(owner):
    with owner.runtime.begin() as transaction:
        team = accounts.get_team(transaction, owner.user.team_id)
    return create_chat(owner, [create_member(owner.client, team)])


@register_resource("chat_id")
def create_chat_id(owner):
    return create_private_group(owner)["id"]


@register_resource("channel_id", is_visible_to_team=True)
def create_channel_id(owner):
    return create_chat(owner, chat_type="channel", name=uuid4().hex)["id"]


@register_resource("chat_message_id")
def create_chat_message_id(owner):
    return send_chat_message(owner, create_private_group(owner), "Tax forms")["id"]
