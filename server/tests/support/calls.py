from unittest.mock import patch
from uuid import UUID, uuid4

from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.calls.engine_events import handle_event
from ledgerline.providers.errors import ProviderError
from ledgerline.providers.voice import events
from ledgerline.providers.voice.events import EndReason
from ledgerline.providers.voice.protocol import LegKind, Room, Side
from tests.support.accounts import get_json

CLIENT_NUMBER = "+12125550134"
CELL_NUMBER = "+19175550199"
OFFER = {"offerSdp": "v=0"}


class SimulatedCall:
    """One call on the fake engine: what its users do through the API, and what its phones do."""

    def __init__(self, owner, call_id):
        self.owner = owner
        self.runtime = owner.runtime
        self.engine = owner.runtime.providers.voice
        self.id = UUID(str(call_id))
        self.path = f"/calls/{call_id}"

    def fetch(self, member=None):
        return get_json((member or self.owner).get(self.path))

    def post(self, action, member=None, **body):
        return (member or self.owner).post(f"{self.path}/{action}", json=body or None)

    def toggle(self, control, is_on=True, member=None):
        return (member or self.owner).put(f"{self.path}/{control}", json={"isOn": is_on})

    def answer(self, member=None):
        return self.post("answer", member, **OFFER)

    def answer_without_audio(self, member=None):
        """Answer while the engine refuses the device's offer."""
        error = ProviderError("offer_sdp was refused")
        with patch.object(self.engine, "connect_app_leg", side_effect=error):
            return self.answer(member)

    def transfer(self, teammate, kind):
        return self.post("transfer", teammateId=teammate.id, kind=kind)

    def get_plan(self):
        return self.engine.find_plan(self.id)

    def get_client_leg(self):
        return next(leg for leg in self.get_plan().legs if leg.side is Side.REMOTE)

    def get_cell_leg(self):
        return next(leg for leg in self.get_plan().legs if leg.room is Room.SCREENING)

    def get_app_leg(self):
        return next(leg for leg in self.get_plan().legs if leg.kind is LegKind.APP)

    def report(self, event_type, leg, *arguments):
        handle_event(self.runtime, event_type(self.id, leg.id, *arguments))

    def hang_up_as_client(self):
        self.report(events.PhoneEnded, self.get_client_leg(), EndReason.HUNG_UP)

    def speak(self, side, text):
        self.engine.speak(self.runtime, self.id, side, text)


def request_call(member, **fields):
    return member.post("/calls", json={"id": str(uuid4()), **OFFER, **fields})


def place_call(member, **fields):
    fields = fields or {"phone": CLIENT_NUMBER}
    return SimulatedCall(member, get_json(request_call(member, **fields))["call"]["id"])


def receive_call(member, caller_number=CLIENT_NUMBER):
    event = member.runtime.providers.voice.start_inbound_call(
        member.runtime, caller_number, member.user.business_number
    )
    return SimulatedCall(member, event.call_id)


def start_active_call(member, phone=CLIENT_NUMBER):
    call = place_call(member, phone=phone)
    call.report(events.PhoneAnswered, call.get_client_leg())
    return call


def make_recorded_call(member, dialogue=((Side.REMOTE, "Hello"),), phone=CLIENT_NUMBER):
    """Return an ended call. Its recording is stored once the workers have run."""
    call = start_active_call(member, phone)
    get_json(call.toggle("record"))
    for side, text in dialogue:
        call.speak(side, text)
    call.hang_up_as_client()
    return call


def set_cell_number(member, phone=CELL_NUMBER):
    with member.runtime.begin() as transaction:
        accounts.lock_user(transaction, member.user.id).cell_number = phone


def get_presence(member):
    return get_json(member.get("/me"))["presence"]


def get_missed_count(member):
    return get_json(member.get("/calls/missed-count"))["missedCount"]
