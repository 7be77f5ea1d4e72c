from tests.access.registry import public_operations, register_resource
from tests.support.media import upload_file

public_operations["download_linked_file"] = "the unguessable, expiring link"


@register_resource("media_id")
def create_media_id(owner):
    return upload_file(owner)["id"]
