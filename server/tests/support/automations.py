from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from tests.support.accounts import get_json
from tests.support.templates import create_template

# 1,600 characters, and more once the 14 of the variable become a longer name.
LONGEST_BODY = "{advisor_name}".ljust(1600, "!")


def build_draft(member, automation_type, body="Hi {first_name}", **fields):
    template_id = create_template(member, body)["id"]
    return {"type": automation_type, "templateId": template_id, "sendTime": "11:00", **fields}


def post_automation(member, automation_type, body="Hi {first_name}", **fields):
    draft = build_draft(member, automation_type, body, **fields)
    return member.post("/automations", json={"id": str(uuid4()), **draft})


def create_automation(member, automation_type, body="Hi {first_name}", **fields):
    return get_json(post_automation(member, automation_type, body, **fields))


def update_automation(member, automation, **changes):
    return get_json(member.put(f"/automations/{automation['id']}", json=automation | changes))


def preview_automation(member, automation_type, **fields):
    draft = build_draft(member, automation_type, **fields)
    return get_json(member.post("/automations/preview", json=draft))


def parse_local_time(text, timezone="America/New_York"):
    local_time = datetime.fromisoformat(text).replace(tzinfo=ZoneInfo(timezone))
    return local_time.astimezone(ZoneInfo("UTC"))
