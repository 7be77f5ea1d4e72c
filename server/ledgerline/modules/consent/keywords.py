"""Recognizes a client's opt-out, opt-in and help requests."""

import re
import unicodedata
from enum import Enum, auto

from ledgerline.modules.consent.phrases import is_opt_out_request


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
        "dont text",
    },
    Keyword.START: {"start", "unstop"},
    Keyword.HELP: {"help"},
}
COURTESY_WORDS = re.compile(r"\b(please|pls|plz|thanks|thx|thank you)\b")

# These also count as a whole sentence or as a text's first clause: "Stop. I am not interested".
STANDALONE_KEYWORD = re.compile(r"((just|ok|okay) )?(s ?t ?o+ ?p+( ?all)?|opt ?out)")
GREETING = re.compile(r"^(hi|hey|hello)( \w+)?,")
# "STOP! Don't send the wire" is an instruction, and the advisor must be able to answer it.
TRANSACTION_WORDS = re.compile(r"\b(wire|transfer|trade|order|payment|withdrawal|shares)s?\b")

# A phone sends a reaction as a text that quotes the advisor's own message.
REACTION = re.compile(
    r"(liked|loved|disliked|laughed at|emphasized|questioned|reacted \S+ to|removed [\w ]+ from)"
    r' [“"].*[”"]',
    re.DOTALL,
)
# Apostrophes and invisible characters, none of which separates words.
IGNORED_CHARACTER = re.compile(r"['`‘’\u02bc\u00ad\u200b-\u200f\u2060\ufeff]")
SENTENCE_SEPARATOR = re.compile(r"[.!?;\n]")
CLAUSE_SEPARATOR = re.compile(r"[.!?;\n,—–]| - ")


def detect_keyword(body: str) -> Keyword | None:
    text = _normalize_text(body)
    if REACTION.fullmatch(text):
        return None
    # A repeated keyword, as in "STOP STOP", counts as one.
    distinct_words = " ".join(dict.fromkeys(_list_words(text))).removesuffix(" now")
    for keyword, texts in WHOLE_TEXT_KEYWORDS.items():
        if distinct_words in texts:
            return keyword
    return Keyword.STOP if _contains_opt_out(text) else None


def _normalize_text(body: str) -> str:
    text = IGNORED_CHARACTER.sub("", unicodedata.normalize("NFKC", body).casefold())
    return re.sub(r"\bdo\s+not\b", "dont", text).replace("txt", "text").strip()


def _contains_opt_out(text: str) -> bool:
    sentences = _split_text(text, SENTENCE_SEPARATOR)
    clauses = _split_text(GREETING.sub("", text), CLAUSE_SEPARATOR)
    has_standalone_keyword = any(map(STANDALONE_KEYWORD.fullmatch, sentences + clauses[:1]))
    if has_standalone_keyword and not TRANSACTION_WORDS.search(text):
        return True
    return any(is_opt_out_request(part, text) for part in sentences + clauses)


def _split_text(text: str, separator: re.Pattern[str]) -> list[str]:
    return [" ".join(words) for part in separator.split(text) if (words := _list_words(part))]


def _list_words(text: str) -> list[str]:
    """Return the words of `text`, without punctuation and courtesy words."""
    return re.findall(r"\w+", COURTESY_WORDS.sub("", text))
