from uuid import uuid4

from tests.support.accounts import get_json


def post_csv(member, content):
    parameters = {"id": str(uuid4()), "fileName": "clients.csv"}
    return member.post("/contact-imports", params=parameters, content=content)


def upload_csv(member, content):
    return get_json(post_csv(member, content))


def generate_csv(row_count):
    lines = [
        f"Client{index} Example,{201 + index // 100}55501{index % 100:02d},1960-03-07"
        for index in range(row_count)
    ]
    return "\n".join(["Name,Mobile,DOB", *lines])
