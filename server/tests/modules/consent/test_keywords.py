import re

import pytest

from ledgerline.modules.consent.keywords import Keyword, detect_keyword
from ledgerline.modules.consent.phrases import (
    AMBIGUOUS_PATTERNS,
    EXCEPTION_PATTERNS,
    OPT_OUT_PATTERNS,
)


@pytest.mark.parametrize(
    "body",
    [
        *["STOP", "Stop.", "stop ", "STOP PLEASE", "unsubscribe", "STOPALL", "Cancel", "END"],
        *["quit", "revoke", "Opt out", "opt-out", "STOP STOP!!", "Stop, thank you"],
        *["Please stop texting me", "Don't text me again", "Don’t text me", "No more texts"],
        *["Take me off your list", "Stop now", "Stop texting me now", "Stop the texts"],
        *["Stop. I am not interested", "STOP, wrong person", "Stop I'm not interested"],
        *["Not interested, stop", "Who is this? Unsubscribe", "Re: your review\nSTOP"],
        *["Don't text me. I have another advisor", "Don't text me, I'm not interested"],
        *["Don't ever text me again", "Do not call or text me", "Stop calling and texting me"],
        *["I don't want any more texts", "I no longer wish to receive these messages"],
        *["I'd like to opt out of these texts", "I want to unsubscribe", "Remove my number"],
        *["You never stop. Stop texting me", "Stop texting me about the transfer"],
        *["S T O P", "STOPPPP", "St\u200bop", "STOP🛑", "Stop thx", "Just stop", "unsub"],
        *["Hi Alex, please stop", "I got the statement, please unsubscribe", "Leave me alone"],
        *["Please do not send me any more texts", "Do not send any further messages"],
        *["Stop sending me these", "I'd like to stop receiving texts", "Cancel all messages"],
        *["Please stop all communication", "Cease all contact", "No further messages"],
        *["I revoke my consent", "I withdraw my consent to receive texts", "I want to opt out"],
        *["Remove me from your mailing list", "Take my name off your list now"],
        *["Please remove this number from your system", "Unsubscribe from these messages"],
        *["Don't you ever text me again", "Don't call, text or email me again", "Do not text"],
        *["Don‘t text me again", "Don't txt me", "I don't want to be contacted"],
        *["I don't want you texting me", "Stop texting me before I report you"],
        *["You need to stop texting me", "I told you to stop texting me"],
        *["I need to stop these texts", "Enough with the texts!"],
        *["Tell your office to stop texting me", "How do I stop these texts?"],
        *["I told you don't text me again", "I told you do not text me", "Do  not text me"],
        *["Stop the texts from now on", "Stop the messages from coming to my phone"],
        *["Stop the messages from this company", "Stop messages from Alex"],
        *["Tell Alex to stop texting me", "Please get them to stop texting me"],
        *["Stop texting me I have no more money", "I did say stop texting me"],
        *["You won't stop texting me", "I wish you would stop spamming me"],
        *["Can you cancel these texts?", "Cease all communication with me"],
        *["I want no further communication", "Don't text anymore", "Delete this number"],
        *["Not interested. I want to opt out", "Take me off the list"],
        *["I moved my 401k. Take me off your list", "I moved my 401k, stop texting me"],
    ],
)
def test_text_is_an_opt_out(body):
    assert detect_keyword(body) is Keyword.STOP


@pytest.mark.parametrize(
    "body",
    [
        "I'll stop by at 3",
        "Set a stop loss at 40",
        "Please cancel Thursday's meeting",
        "Don't text me before 9",
        "Please don't stop texting me",
        "Can you help with my taxes?",
        "Don't text me now",
        "Stop texting me after 9 pm",
        "I'll stop texting you, good night",
        "Why did you stop texting me?",
        "I don't want you to stop texting me",
        "Don't take me off your list",
        "Take me off the list for Friday's dinner",
        "No more messages from the custodian so far",
        "I want to opt out of paper statements",
        "Cancel. I can't make it on Thursday",
        "STOP! Don't send the wire",
        "If it drops below 40, stop",
        "Stop-loss at 40",
        "Liked “Tell me if I should stop texting so early”",
        "Removed a like from “All set. Stop. Relax.”",
        "You never text me",
        "My kids never text me",
        "If you don't text me, I'll assume we're on",
        "Did you lose my number?",
        "My daughter won't stop texting me",
        "Can you get Schwab to stop sending me texts?",
        "How do I stop texts from Fidelity?",
        "I have to stop texting, boarding now",
        "I got no more messages",
        "Please stop texting me on weekends",
        "Don't send me any more paper statements",
        "Stop sending me checks",
        "I revoke my consent to the trade",
        "Remove me from the joint account",
        "I wish the IRS would leave me alone",
        "On my end the texts look fine",
        "Did you get my year-end messages?",
        "Thanks for the year-end communication",
        "I called the IRS but no further communication",
        "Please stop all contact with my ex-husband",
        "Cease all communication with my son about this account",
        "I don't want any communication from you to go to my wife",
        "How do I stop receiving communications from Schwab?",
        "Can I opt out of the messages from Vanguard?",
        "I might stop receiving texts while abroad",
        "I hope the IRS will stop bothering me",
        "I wish Fidelity would stop spamming me",
        "I don't want to opt out",
        "I don't want to stop getting your texts",
        "Don't cancel the texts",
        "I never send text messages",
        "Don't text, I'm driving",
        "I always lose this number",
        "That's my old landline, please delete this number",
        "They auto-enrolled me in the 401(k) and I want to opt out",
        "Got the letter about the class action. I'm opting out",
        "I can't make the dinner, take us off the list",
        "Please take me off the mailing list for the paper statements",
        "I withdraw my consent to receive electronic statements",
        "Yes",
        "",
    ],
)
def test_ordinary_text_has_no_keyword(body):
    assert detect_keyword(body) is None


@pytest.mark.parametrize(
    ("example", "pattern"), (OPT_OUT_PATTERNS | AMBIGUOUS_PATTERNS | EXCEPTION_PATTERNS).items()
)
def test_pattern_matches_its_example(example, pattern):
    assert re.search(pattern, example)


@pytest.mark.parametrize("body", ["Start", "UNSTOP", "start!"])
def test_text_is_an_opt_in(body):
    assert detect_keyword(body) is Keyword.START
