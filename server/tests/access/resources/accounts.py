from tests.access.registry import public_operations, register_resource

public_operations["request_code"] = "rate limits"
public_operations["verify_code"] = "the emailed code"


@register_resource("user_id", is_visible_to_team=True)
def get_user_id(owner):
    return owner.id
