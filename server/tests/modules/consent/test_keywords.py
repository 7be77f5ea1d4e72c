import pytest

from ledgerline.modules.consent.keywords import Keyword, detect_keyword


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
        "Yes",
        "",
    ],
)
def test_ordinary_text_has_no_keyword(body):
    assert detect_keyword(body) is None


@pytest.mark.parametrize("body", ["Start", "UNSTOP", "start!"])
def test_text_is_an_opt_in(body):
    assert detect_keyword(body) is Keyword.START
