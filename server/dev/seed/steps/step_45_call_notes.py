"""A connected CRM, a shared summary and receptionist messages. The newest draft stays a draft."""

from datetime import timedelta

from sqlalchemy import select

from dev.fakes.crm import CRM_URL
from dev.seed.calls import SeededCall
from dev.seed.context import SeedContext
from ledgerline.modules.accounts import service as accounts
from ledgerline.modules.accounts.models import Presence, Role, User
from ledgerline.modules.calls.models import Call
from ledgerline.modules.crm import connections
from ledgerline.modules.receptionist import messages
from ledgerline.modules.receptionist.models import ReceptionistMessage
from ledgerline.modules.summaries import service, sharing
from ledgerline.modules.summaries.models import CallSummary, Destination
from ledgerline.modules.summaries.schemas import ApproveSummaryRequest, EditSummaryRequest
from ledgerline.providers.crm.protocol import CrmTarget

COLLEGE_SUMMARY = """\
Daniel’s daughter starts college in two years, and her 529 plan is mostly stocks. He agreed to move two years of tuition to short-term bonds.

Next steps
• Email a proposal tomorrow
• Review it together next week"""
ROTH_SUMMARY = """\
Margaret wants to convert about $40,000 to a Roth this year and add her granddaughter as a contingent beneficiary.

Next steps
• Send both forms by Friday
• Get last year’s return from her CPA"""
PROSPECT_REPLIES = [
    "My name is Dana Whitlock.",
    "Walter Hughes referred me, and I’d like to talk about rolling over an old 401(k).",
    "My cell is 914-555-0168.",
    "No rush.",
]
CLOSING_DATE_REPLIES = [
    "This is Helen Brandt.",
    "I’m closing on the condo Friday and need to confirm the withdrawal date.",
    "212-555-0174.",
    "Yes, it’s urgent.",
]


def seed(context: SeedContext) -> None:
    _leave_message(context, 4, "18:20", "+19145550167", PROSPECT_REPLIES)
    with context.runtime.begin() as transaction:
        message_id = transaction.session.scalars(select(ReceptionistMessage.id)).one()
        messages.set_handled(transaction, context.get_actor("Alex"), message_id, True)
    _leave_message(
        context, 0, "08:52", context.get_contact("Helen Brandt").phone, CLOSING_DATE_REPLIES
    )
    _connect_crm(context)
    _review_summaries(context)


def _leave_message(
    context: SeedContext, days_ago: int, time_of_day: str, phone: str, replies: list[str]
) -> None:
    context.clock.time = context.get_past_time(days_ago, time_of_day)
    call = SeededCall(context, "Alex")
    presence = call.user.chosen_presence
    with context.runtime.begin() as transaction:
        accounts.lock_user(transaction, call.user.id).chosen_presence = Presence.AWAY
    call.receive(phone)
    with context.runtime.begin() as transaction:
        accounts.lock_user(transaction, call.user.id).chosen_presence = presence
    for reply in replies:
        call.engine.queue_reply(call.id, reply)
    while call.engine.list_live_plans():
        context.deliver_messages()
        context.clock.time += timedelta(seconds=9)
        call.engine.deliver_events(context.runtime)
    context.deliver_messages()


def _connect_crm(context: SeedContext) -> None:
    team_id = context.get_user("Alex").team_id
    with context.begin_at(context.get_past_time(3, "11:00")) as transaction:
        statement = select(User).filter_by(team_id=team_id, role=Role.ADMIN).limit(1)
        admin = context.get_actor(transaction.session.scalars(statement).one().name.split()[0])
        connections.save_connection(transaction, admin, CrmTarget(CRM_URL, "development-key"))


def _review_summaries(context: SeedContext) -> None:
    with context.runtime.begin() as transaction:
        statement = select(CallSummary.id).join(Call).order_by(Call.started_at)
        summary_ids = transaction.session.scalars(statement).all()
        for summary_id, body in zip(summary_ids, (COLLEGE_SUMMARY, ROTH_SUMMARY), strict=False):
            call, summary = service.lock_summary(transaction, summary_id)
            edit = EditSummaryRequest(body=body, previous_body=summary.body)
            service.edit_draft(transaction, call, summary, edit)
            if body == COLLEGE_SUMMARY:
                approval = ApproveSummaryRequest(body=body, destinations=[Destination.CRM])
                sharing.approve_summary(transaction, call, summary, approval)
