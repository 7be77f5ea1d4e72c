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
COURTESY_WORDS = re.compile(r"\b(please|pls|plz|thanks|thank you)\b")

# These also count as a whole sentence or as a text's first clause: "Stop. I am not interested".
STANDALONE_KEYWORDS = {"stop", "stopall", "stop all", "unsubscribe", "opt out", "optout"}
# "STOP! Don't send the wire" is an instruction, and the advisor must be able to answer it.
TRANSACTION_WORDS = re.compile(r"\b(wire|transfer|trade|order|payment|withdrawal|shares)s?\b")

# These count in any sentence or clause. The FCC treats any reasonable wording as a revocation.
OPT_OUT_PHRASES = re.compile(
    r"\b("
    r"(stop|quit) (calling (and |or )?)?(texting|messaging|contacting)"
    r"|(stop|quit) (sending (me |us )?)?(these |the |your |all )?(texts|text messages|messages)"
    r"|^stop (im |i am )?(not interested|wrong number)|(not interested|wrong number) stop$"
    r"|(dont|do not|never) (ever )?(call or )?(text|message|contact)( or call)?"
    r" (me|us|this number)( again| anymore| any more| ever again|$)"
    r"|(dont|do not|no longer) (want|wish) (to (get|receive) )?(any |these |your )?(more )?"
    r"(texts|text messages|messages)( anymore| from you|$)"
    r"|no more (texts|text messages|messages)( from you|$)"
    r"|unsubscribe me|(want|like) to unsubscribe$"
    r"|opt (me )?out of (these |your |all )?(texts|text messages|messages)|opt me out$"
    r"|(remove (me|my number) from|take (me|my number) off)( of)? (your|this|the)"
    r" ((texting|text|contact) list|list$)"
    r"|(remove|delete|lose) my number$"
    r")\b"
)
# A sentence or clause with one of these negates, reports or limits the phrase.
NON_REQUESTS = re.compile(
    r"\b("
    r"(dont|do not|never) (ever |want you to )?(stop|quit|unsubscribe|remove|take|delete|lose)"
    r"|(ill|i will|did you) (stop|quit)"
    r"|(me|us) (again )?(before|after|until|during)"
    r")\b"
)
# A phone sends a reaction as a text that quotes the advisor's own message.
REACTION = re.compile(
    r'(liked|loved|disliked|laughed at|emphasized|questioned|reacted \S+ to) [“"].*[”"]', re.DOTALL
)
SENTENCE_SEPARATOR = re.compile(r"[.!?;\n]")
CLAUSE_SEPARATOR = re.compile(r"[.!?;\n,—–]| - ")


def detect_keyword(body: str) -> Keyword | None:
    text = re.sub(r"['’]", "", unicodedata.normalize("NFKC", body).casefold()).strip()
    if REACTION.fullmatch(text):
        return None
    # A repeated keyword, as in "STOP STOP", counts as one.
    distinct_words = " ".join(dict.fromkeys(_list_words(text))).removesuffix(" now")
    for keyword, texts in WHOLE_TEXT_KEYWORDS.items():
        if distinct_words in texts:
            return keyword
    return Keyword.STOP if _contains_opt_out(text) else None


def _contains_opt_out(text: str) -> bool:
    sentences = _split_text(text, SENTENCE_SEPARATOR)
    clauses = _split_text(text, CLAUSE_SEPARATOR)
    has_standalone_keyword = not STANDALONE_KEYWORDS.isdisjoint(sentences + clauses[:1])
    if has_standalone_keyword and not TRANSACTION_WORDS.search(text):
        return True
    return any(
        OPT_OUT_PHRASES.search(part) and not NON_REQUESTS.search(part)
        for part in sentences + clauses
    )


def _split_text(text: str, separator: re.Pattern[str]) -> list[str]:
    return [" ".join(words) for part in separator.split(text) if (words := _list_words(part))]


def _list_words(text: str) -> list[str]:
    """Return the words of `text`, without punctuation and courtesy words."""
    return re.findall(r"\w+", COURTESY_WORDS.sub("", text))
