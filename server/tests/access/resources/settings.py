from tests.access.registry import public_operations, register_resource

public_operations["get_sso_status"] = "it reveals only whether SSO is configured"
public_operations["start_sso"] = "rate limits"
public_operations["complete_sso"] = "the provider's code and the attempt token"


@register_resource("session_id")
def get_session_id(owner):
    return owner.list_all("/auth/sessions")[0]["id"]
