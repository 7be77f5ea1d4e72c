from uuid import uuid4

from tests.support.accounts import get_json


def post_template(member, body="Hi {first_name}", *, name="Greeting", scope="personal", **fields):
    request = {"id": str(uuid4()), "name": name, "body": body, "scope": scope, **fields}
    return member.post("/templates", json=request)


def create_template(member, body="Hi {first_name}", **fields):
    return get_json(post_template(member, body, **fields))
