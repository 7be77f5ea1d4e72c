from tests.access.registry import public_operations, register_body, register_resource
from tests.support.accounts import get_json
from tests.support.compliance import post_export, receive_wire_request, send_flagged_message
from tests.support.media import upload_file

public_operations["download_export"] = "the signed, expiring link of an admin's session"


@register_resource("flagged_message_id")
def create_flagged_message_id(owner):
    return send_flagged_message(owner, owner, mediaIds=[upload_file(owner)["id"]])["id"]


@register_body("create_review_attachment_link")
def build_review_link_body(owner, path_parameters):
    review = get_json(owner.get(f"/admin/flagged-messages/{path_parameters['flagged_message_id']}"))
    [flagged] = [message for message in review["context"] if message["isFlagged"]]
    return {"mediaId": flagged["attachments"][0]["id"]}


@register_resource("callback_check_id")
def create_callback_check_id(owner):
    return receive_wire_request(owner)["id"]


@register_resource("export_id")
def create_export_id(owner):
    return get_json(post_export(owner))["id"]
