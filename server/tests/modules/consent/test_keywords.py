import pytest

from ledgerline.modules.consent.keywords import Keyword, detect_keyword


@pytest.mark.parametrize(
    "body",
    [
        *["STOP", "Stop.", "stop ", "STOP PLEASE", "unsubscribe", "STOPALL", "Cancel", "END"],
        *["quit", "revoke", "Opt out", "opt-out", "STOP STOP!!", "Stop, thank you"],
        *["Please stop texting me", "Don't text me again", "Don’t text me", "No more texts"],
        "Take me off your list",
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
        "Yes",
        "",
    ],
)
def test_ordinary_text_has_no_keyword(body):
    assert detect_keyword(body) is None


@pytest.mark.parametrize("body", ["Start", "UNSTOP", "start!"])
def test_text_is_an_opt_in(body):
    assert detect_keyword(body) is Keyword.START
