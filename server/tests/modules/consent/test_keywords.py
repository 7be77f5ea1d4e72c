import re

import pytest

from ledgerline.modules.consent.keywords import Keyword, detect_keyword
from ledgerline.modules.consent.phrases import EXCEPTION_PATTERNS, OPT_OUT_PATTERNS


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
        "Yes",
        "",
    ],
)
def test_ordinary_text_has_no_keyword(body):
    assert detect_keyword(body) is None


@pytest.mark.parametrize(("example", "pattern"), (OPT_OUT_PATTERNS | EXCEPTION_PATTERNS).items())
def test_pattern_matches_its_example(example, pattern):
    assert re.search(pattern, example)


@pytest.mark.parametrize("body", ["Start", "UNSTOP", "start!"])
def test_text_is_an_opt_in(body):
    assert detect_keyword(body) is Keyword.START
