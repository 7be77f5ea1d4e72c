from datetime import timedelta

from dev.seed.calls import SeededCall
from dev.seed.context import SeedContext
from ledgerline.core.business_hours import WEEKDAYS, BusinessHours
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.calls import history
from ledgerline.providers.voice.protocol import Side

# So that a simulated call rings Alex on any day and at any hour.
ALWAYS_OPEN = BusinessHours.model_validate(
    {
        day: [{"start": "00:00", "end": "12:00"}, {"start": "12:00", "end": "00:00"}]
        for day in WEEKDAYS
    }
)
ROTH_CONVERSION = [
    (Side.ADVISOR, "Thanks for making time, Margaret. You wanted to talk about the Roth conversion."),
    (Side.REMOTE, "Yes. With my income lower this year, I would like to convert about forty thousand dollars."),
    (Side.ADVISOR, "That keeps you inside the twenty-four percent bracket. We can pay the tax from your brokerage account."),
    (Side.REMOTE, "Good. I also want to add my granddaughter as a contingent beneficiary."),
    (Side.ADVISOR, "I will send the conversion paperwork and the beneficiary form by Friday."),
    (Side.REMOTE, "Perfect. I will ask my accountant to send you last year’s return."),
]  # fmt: skip
COLLEGE_SAVINGS = [
    (Side.REMOTE, "Hi Alex. Our daughter starts college in two years, and the 529 plan is still mostly stocks."),
    (Side.ADVISOR, "That is a good time to reduce risk. I suggest moving the first two years of tuition to short-term bonds."),
    (Side.REMOTE, "That makes sense. Can we keep the monthly contribution as it is?"),
    (Side.ADVISOR, "Yes. I will email a proposal tomorrow, and we will review it next week."),
]  # fmt: skip


def seed(context: SeedContext) -> None:
    with context.begin_at(context.get_past_time(30, "09:00")) as transaction:
        alex = accounts.lock_user(transaction, context.get_user("Alex").id)
        alex.business_hours, alex.cell_number = ALWAYS_OPEN, "+19175550199"

    def start_call(days_ago: int, time_of_day: str) -> SeededCall:
        context.clock.time = context.get_past_time(days_ago, time_of_day)
        return SeededCall(context, "Alex")

    def get_phone(name: str) -> str:
        return context.get_contact(name).phone

    call = start_call(6, "11:20")
    call.receive(get_phone("Ruth Feldman"))
    call.end_after(timedelta(seconds=12))
    with context.runtime.begin() as transaction:
        history.mark_calls_seen(transaction, call.actor, None)

    call = start_call(5, "15:05")
    call.place(phone=get_phone("Kenji Watanabe"))
    call.answer_as_client()
    call.end_after(timedelta(minutes=7, seconds=41))

    call = start_call(3, "10:30")
    call.receive(get_phone("Daniel Reyes"))
    call.answer_in_app("Alex")
    call.record(COLLEGE_SAVINGS, "college-savings")
    call.end_after(timedelta(seconds=34))

    call = start_call(2, "16:12")
    call.place(teammate_id=context.get_user("Jordan").id)
    call.answer_in_app("Jordan")
    call.end_after(timedelta(minutes=3, seconds=8))

    call = start_call(1, "13:45")
    call.receive(get_phone("Priya Nair"))
    call.answer_in_app("Alex")
    call.end_after(timedelta(minutes=12, seconds=26))

    call = start_call(0, "09:05")
    call.place(phone=get_phone("Margaret Okafor"))
    call.answer_as_client()
    call.record(ROTH_CONVERSION, "roth-conversion")
    call.end_after(timedelta(seconds=41))

    call = start_call(0, "09:40")
    call.receive(get_phone("Helen Brandt"))
    call.end_after(timedelta(seconds=14))
