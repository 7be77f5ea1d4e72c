from dev.background_work import run_background_work
from tests.access.registry import public_operations, register_body, register_resource
from tests.support.calls import make_recorded_call

public_operations["stream_call_recording"] = "the signed, expiring link"


@register_resource("call_id")
def create_call_id(owner):
    call = make_recorded_call(owner, phone="+12125550177")
    run_background_work(owner.runtime)
    return str(call.id)


@register_body("start_call_transfer")
def build_transfer_body(owner, path_parameters):
    return {"teammateId": owner.id, "kind": "cold"}
