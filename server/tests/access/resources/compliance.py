from tests.access.registry import public_operations, register_resource
from tests.support.accounts import get_json
from tests.support.compliance import post_export, receive_wire_request, send_flagged_message

public_operations["download_export"] = "the signed, expiring link of an admin's session"


@register_resource("flagged_message_id")
def create_flagged_message_id(owner):
    return send_flagged_message(owner, owner)["id"]


@register_resource("callback_check_id")
def create_callback_check_id(owner):
    return receive_wire_request(owner)["id"]


@register_resource("export_id")
def create_export_id(owner):
    return get_json(post_export(owner))["id"]
