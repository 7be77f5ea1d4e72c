"""Recognizes a client's opt-out, opt-in and help requests."""

import re
import unicodedata
from enum import Enum, auto


class Keyword(Enum):
    STOP = auto()
    START = auto()
    HELP = auto()


# These count only as the whole text, because they also occur in ordinary sentences.
WHOLE_TEXT_KEYWORDS = {
    Keyword.STOP: {
        "stop",
        "stopall",
        "stop all",
        "stop it",
        "unsubscribe",
        "cancel",
        "end",
        "quit",
        "revoke",
        "opt out",
        "optout",
        "remove me",
    },
    Keyword.START: {"start", "unstop"},
    Keyword.HELP: {"help"},
}
COURTESY_WORDS = {"please", "pls", "plz", "now", "thanks", "thank", "you"}

# These count anywhere in a text. The FCC treats any reasonable wording as a revocation.
OPT_OUT_PHRASES = re.compile(
    r"\b("
    r"(stop|quit) (texting|messaging|contacting)"
    r"|(stop|quit) sending (me )?(these |the |your )?(texts|messages)"
    r"|(dont|do not|never) (text|message|contact) (me|us|this number)( again| anymore| any more|$)"
    r"|no more (texts|messages)"
    r"|(unsubscribe me|opt me out$)"
    r"|(remove me from|take me off)( of)? (your|this|the) (texting |text )?list"
    r")\b"
)
NEGATED_STOP = re.compile(r"\b(dont|do not|never) (stop|quit|unsubscribe)\b")


def detect_keyword(body: str) -> Keyword | None:
    without_apostrophes = re.sub(r"['’]", "", unicodedata.normalize("NFKC", body).casefold())
    words = [word for word in re.findall(r"\w+", without_apostrophes) if word not in COURTESY_WORDS]
    # A repeated keyword, as in "STOP STOP", counts as one.
    distinct_words = " ".join(dict.fromkeys(words))
    for keyword, texts in WHOLE_TEXT_KEYWORDS.items():
        if distinct_words in texts:
            return keyword
    sentence = " ".join(words)
    if OPT_OUT_PHRASES.search(sentence) and not NEGATED_STOP.search(sentence):
        return Keyword.STOP
    return None
