def register_push_token(member, token="device-token", *, push_type="alert"):
    request = {"type": push_type, "platform": "ios", "token": token}
    response = member.put("/me/push-token", json=request)
    assert response.is_success, response.text


def list_alerts(runtime):
    return runtime.providers.push.list_alerts()
