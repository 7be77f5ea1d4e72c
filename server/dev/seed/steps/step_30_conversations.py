from datetime import timedelta

from dev.seed.context import SeedContext
from dev.seed.messages import seed_message
from ledgerline.modules.messaging import conversations, outbound
from ledgerline.modules.messaging.models import Channel

# Keyed by (advisor, client number). Each line is "days ago|time|in or out|text".
THREADS = {
    ("Alex", "+12125550134"): """
        18|14:05|out|Hi Margaret, your year-end statement is in the portal. Happy to walk through it.
        18|16:40|in|Thank you, Alex. I'll read it this weekend.
        9|11:12|in|Is it too late to add to my IRA for last year?
        9|11:20|out|Not at all. You have until April 15. I'll send over the numbers.
        0|09:05|out|Hi Margaret, it's time for your annual review. Pick a slot that suits you: https://meet.example.com/alex
        0|09:40|in|Good morning!
        0|09:41|in|Thursday at 2 works. Should I bring the 1099s?""",
    ("Alex", "+16465550119"): """
        12|10:02|out|Daniel, the rollover paperwork went to the custodian this morning.
        12|10:30|in|Great. I'm traveling for two weeks, so text is best.
        0|09:12|in|Landed in Lisbon. Did the rollover settle?""",
    ("Alex", "+19175550163"): """
        6|15:15|in|My RSUs vest on the 15th. Can we talk about what to do with them?
        6|15:32|out|Of course. Does lunch on Wednesday work?
        6|15:35|in|Perfect 😀
        1|16:20|out|I booked us a table at noon. See you then.""",
    ("Alex", "+12035550187"): """
        14|10:15|out|Walter, a reminder that your required distribution is due this quarter.
        3|12:48|in|STOP""",
    ("Alex", "+14155550148"): """
        3|10:21|in|Hi, Priya suggested I reach out about planning for a home purchase.""",
    ("Alex", "+17185550152"): """
        5|13:03|in|Can I move my old 401(k) without paying tax on it?
        5|13:26|out|Yes, with a direct rollover. I'll call tomorrow to go over the steps.
        5|13:27|in|Gracias, talk then.""",
    ("Alex", "+12125550174"): """
        8|11:45|in|We have a closing date for the condo!
        8|11:58|out|Congratulations, Helen! Send me the date and I'll plan the withdrawal around it.""",
    ("Alex", "+19145550121"): """
        11|09:30|out|Tom, the transfer from your old brokerage is under way. Expect about five business days.
        11|12:10|in|Thanks for the update.""",
    ("Alex", "+15165550193"): """
        16|14:22|in|My grandson starts college in the fall. How do I use the 529?
        16|14:50|out|Wonderful news. We can pay the school directly. I'll mail you a one-page guide.""",
    ("Alex", "+16465550171"): """
        21|10:05|out|Kenji, your beneficiary change is confirmed.
        21|10:44|in|Received, thank you.""",
    ("Jordan", "+19175550141"): """
        2|11:00|out|Carla, your tax documents will be ready in early February.
        0|08:47|in|Could you send them to my accountant too?""",
    ("Jordan", "+12125550166"): """
        7|15:40|in|The market looks rough today. Should I be worried?
        7|15:52|out|Your plan already allows for weeks like this. Let's talk tomorrow at 10.""",
    ("Sofia", "+16465550137"): """
        4|13:15|out|Amara, welcome aboard! This is my direct line for calls and texts.
        4|13:31|in|Saved. Thanks, Sofia.""",
    ("Taylor", "+15035550142"): """
        10|14:00|out|Evelyn, your pension election form is ready to sign.
        1|13:18|in|Signed and sent back. What happens next?""",
    ("Nina", "+15415550163"): """
        2|16:05|in|Can we move Friday's meeting to 3?
        2|16:11|out|Done. See you Friday at 3.""",
}


def seed(context: SeedContext) -> None:
    for (advisor_name, phone), script in THREADS.items():
        for line in script.strip().splitlines():
            days_ago, time_of_day, direction, body = line.strip().split("|")
            seed_message(context, advisor_name, phone, int(days_ago), time_of_day, direction, body)
    margaret = context.get_contact("Margaret Okafor")
    with context.begin_at(context.now) as transaction:
        outbound.add_outbound_message(
            transaction,
            conversations.get_or_create_conversation(transaction, Channel.SMS, [margaret]),
            "See you at 2 today. Parking is on level B.",
            scheduled_for=context.get_past_time(0, "09:00") + timedelta(days=4),
        )
