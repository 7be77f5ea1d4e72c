from uuid import uuid4

from tests.support.accounts import get_json


def post_chat(creator, members=(), *, chat_type="group", name="Okafor estate plan", chat_id=None):
    body = {
        "id": chat_id or str(uuid4()),
        "type": chat_type,
        "name": None if chat_type == "dm" else name,
        "memberIds": [member.id for member in members],
    }
    return creator.post("/chats", json=body)


def create_chat(creator, members=(), **options):
    return get_json(post_chat(creator, members, **options))


def post_chat_message(author, chat, body="Hello", **fields):
    request = {"id": str(uuid4()), "body": body, **fields}
    return author.post(f"/chats/{chat['id']}/messages", json=request)


def send_chat_message(author, chat, body="Hello", **fields):
    return get_json(post_chat_message(author, chat, body, **fields))


def list_chat_messages(member, chat, **parameters):
    return member.list_all(f"/chats/{chat['id']}/messages", **parameters)


def find_chat(member, chat):
    return next((item for item in member.list_all("/chats") if item["id"] == chat["id"]), None)


def mark_chat_read(member, chat, sequence):
    return get_json(member.post(f"/chats/{chat['id']}/read", json={"sequence": sequence}))


def remove_chat_member(member, chat, removed_member):
    return member.delete(f"/chats/{chat['id']}/members/{removed_member.id}")
