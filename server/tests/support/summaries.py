from dev.background_work import run_background_work
from dev.fakes.crm import CRM_URL
from ledgerline.providers.voice.protocol import Side
from tests.support.accounts import get_json
from tests.support.calls import CLIENT_NUMBER, make_recorded_call

DIALOGUE = (
    (Side.REMOTE, "I plan to retire in June on six thousand a month."),
    (Side.ADVISOR, "I will send a conversion estimate by Friday."),
)
CRM_API_KEY = "crm-secret-key"


def fetch_summary(call, member=None):
    return get_json((member or call.owner).get(f"{call.path}/summary"))["summary"]


def fetch_transcript(call, member=None):
    return get_json((member or call.owner).get(f"{call.path}/transcript"))


def make_summarized_call(member, dialogue=DIALOGUE, phone=CLIENT_NUMBER):
    call = make_recorded_call(member, dialogue, phone)
    run_background_work(member.runtime)
    return call


def post_summary_action(call, action, **body):
    return call.owner.post(f"/summaries/{fetch_summary(call)['id']}/{action}", json=body or None)


def edit_summary(call, body, previous_body=None):
    summary = fetch_summary(call)
    request = {"body": body, "previousBody": previous_body or summary["body"]}
    return call.owner.patch(f"/summaries/{summary['id']}", json=request)


def approve_summary(call, *destinations, body=None):
    body = body or fetch_summary(call)["body"]
    return post_summary_action(call, "approve", body=body, destinations=destinations)


def get_delivery_statuses(call):
    return {each["destination"]: each["status"] for each in fetch_summary(call)["destinations"]}


def connect_crm(admin, url=CRM_URL):
    request = {"url": url, "apiKey": CRM_API_KEY}
    return get_json(admin.put("/admin/crm", json=request))["connection"]
