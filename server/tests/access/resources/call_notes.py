from dev.background_work import run_background_work
from tests.access.registry import public_operations, register_resource
from tests.support.accounts import get_json
from tests.support.receptionist import reach_receptionist
from tests.support.summaries import fetch_summary, make_summarized_call

public_operations["receive_crm_webhook"] = "an HMAC signature made with the API key"


@register_resource("summary_id")
def create_summary_id(owner):
    return fetch_summary(make_summarized_call(owner, phone="+12125550178"))["id"]


@register_resource("receptionist_message_id")
def create_receptionist_message_id(owner):
    reach_receptionist(owner, caller_number="+12125550179").hang_up_as_client()
    run_background_work(owner.runtime)
    get_json(owner.patch("/me", json={"chosenPresence": "available"}))
    return owner.list_all("/receptionist-messages")[0]["id"]
