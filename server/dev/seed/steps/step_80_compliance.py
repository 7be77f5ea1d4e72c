from datetime import timedelta
from uuid import uuid4

from sqlalchemy import select

from dev.seed.context import SeedContext
from dev.seed.messages import seed_message
from ledgerline.modules.contacts import service as contacts
from ledgerline.modules.exports import service as exports
from ledgerline.modules.exports.schemas import CreateExportRequest
from ledgerline.modules.flagging import service as flagging
from ledgerline.modules.flagging.models import FlaggedMessage
from ledgerline.modules.review import service as review
from ledgerline.modules.review.models import ReviewAction
from ledgerline.modules.review.schemas import ReviewDecisionRequest

# Each line is "advisor|client number|days ago|time|in or out|text".
MESSAGES = """
    Renee|+12125550183|9|10:10|out|Treasuries are often called risk-free, but their prices still move with rates.
    Marcus|+19145550176|6|14:20|in|I see a trade I never approved. It looks unauthorized to me.
    Jordan|+12125550166|4|11:02|in|Is there anything safer than what I hold now?
    Jordan|+12125550166|4|11:15|out|There's an annuity with a guaranteed 7% a year. You can't lose.
    Jordan|+12125550166|4|11:18|in|That sounds good. Send me the details.
    Sofia|+16465550137|2|15:44|in|My last advisor misled me about fees. Can you list yours?
    Marcus|+19145550176|1|09:35|in|Still no answer on that trade. I want to file a complaint.
    Alex|+12125550158|1|13:52|in|Alex, I changed banks. Please wire $48,000 to the new account today. I'm in meetings, so text only."""
NEW_CLIENTS = [
    ("Renee", "+12125550183", "Judith Kaplan"),
    ("Marcus", "+19145550176", "Raymond Ortiz"),
]
# For the oldest flagged messages, in order.
DECISIONS = [
    (ReviewAction.APPROVED, "Educational and balanced."),
    (ReviewAction.ESCALATED, "Possible unauthorized trade. Pulling the order ticket."),
]


def seed(context: SeedContext) -> None:
    alex, sofia = context.get_actor("Alex"), context.get_actor("Sofia")
    with context.begin_at(context.get_past_time(12, "09:20")) as transaction:
        flagging.add_term(transaction, sofia, "double your money")
        for advisor_name, phone, name in NEW_CLIENTS:
            advisor = context.get_user(advisor_name)
            contacts.set_name(contacts.get_or_create_contact(transaction, advisor, phone), name)
    for line in MESSAGES.strip().splitlines():
        advisor_name, phone, days_ago, time_of_day, direction, body = line.strip().split("|")
        seed_message(context, advisor_name, phone, int(days_ago), time_of_day, direction, body)
    with context.begin_at(context.get_past_time(5, "09:10")) as transaction:
        statement = select(FlaggedMessage.id).filter_by(team_id=sofia.team_id)
        flagged_ids = transaction.session.scalars(statement.order_by(FlaggedMessage.created_at))
        for flagged_id, (action, note) in zip(flagged_ids.all(), DECISIONS, strict=False):
            review.read_review(transaction, sofia, flagged_id)
            request = ReviewDecisionRequest(id=uuid4(), action=action, note=note)
            review.record_decision(transaction, sofia, flagged_id, request)
    # The export counts the records that the archiver has acknowledged.
    context.clock.time = context.now
    context.run_background_work()
    with context.begin_at(context.get_past_time(1, "16:30")) as transaction:
        end_date = transaction.now.date()
        export_request = CreateExportRequest(
            id=uuid4(),
            client_phone="+12125550134",
            start_date=end_date - timedelta(days=90),
            end_date=end_date,
        )
        exports.create_export(transaction, alex, export_request)
