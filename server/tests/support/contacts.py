from uuid import uuid4

from tests.support.accounts import get_json
from tests.support.messaging import CLIENT_PHONE, get_only_contact


def post_contact(member, **fields):
    body = {"id": str(uuid4()), "name": "Margaret Okafor", "phone": CLIENT_PHONE, **fields}
    return member.post("/contacts", json=body)


def add_contact(member, **fields):
    return get_json(post_contact(member, **fields))


def put_contact(member, contact, **changes):
    return member.put(f"/contacts/{contact['id']}", json=contact | changes)


def post_consent(member, contact, action, **body):
    return member.post(f"/contacts/{contact['id']}/{action}", json=body or None)


def edit_only_contact(member, **fields):
    get_json(put_contact(member, get_only_contact(member), **fields))
