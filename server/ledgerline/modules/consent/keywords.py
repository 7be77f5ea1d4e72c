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
COURTESY_WORDS = re.compile(r"\b(please|pls|plz|thanks|thx|thank you)\b")

# These also count as a whole sentence or as a text's first clause: "Stop. I am not interested".
STANDALONE_KEYWORD = re.compile(r"((just|ok|okay) )?(s ?t ?o+ ?p+( ?all)?|opt ?out)")
GREETING = re.compile(r"^(hi|hey|hello)( \w+)?,")
# "STOP! Don't send the wire" is an instruction, and the advisor must be able to answer it.
TRANSACTION_WORDS = re.compile(r"\b(wire|transfer|trade|order|payment|withdrawal|shares)s?\b")

ME = r"(me|us|this number)"
TEXTS = r"((any|all|these|the|your|more|further) )*(texts|text messages|messages|communications?)"
PERMANENTLY = r"( again| anymore| any more| no more| ever| from you|$)"
# These count in any sentence or clause. The FCC treats any reasonable wording as a revocation.
OPT_OUT_PHRASES = [
    r"(stop|quit) (calling (and |or )?)?(texting|messaging|contacting|spamming|bothering me)",
    rf"(stop|quit|cancel|end|cease) ((sending|receiving|getting|with) ({ME} )?)?{TEXTS}",
    rf"(stop|cease) all contact|stop sending {ME} (these|this|(this )?stuff)$",
    r"^stop (im |i am )?(not interested|wrong number)|(not interested|wrong number) stop$",
    r"(dont|never) (you )?(ever )?((call|email|or) )*(text|message|contact)( (call|email|or))*"
    rf" {ME}{PERMANENTLY}",
    rf"(^dont text|(dont|never) send ({ME} )?{TEXTS}|no (more|further) {TEXTS}){PERMANENTLY}",
    rf"(dont|no longer) (want|wish) (to (get|receive) )?{TEXTS}{PERMANENTLY}",
    rf"dont (want|wish) (to be (texted|contacted)|you (to text|texting) {ME}){PERMANENTLY}",
    rf"^unsub(scribe)?$|unsubscribe ({ME}|from {TEXTS})|(want|like) to (unsubscribe|opt out)$",
    rf"opt (me )?out of {TEXTS}|opt me out$|im opting out$",
    r"(revoke|withdraw) (my )?consent($| to (receive|be texted|be contacted))",
    rf"(remove|take) ({ME}|my number|my name) (from|off|off of) (your|this|the) "
    r"(texts|(texting|text|contact|mailing) list|(list|contacts|system)( now| immediately)?$)",
    r"(remove|delete|lose) (my|this) number$|^leave me alone$",
]
OPT_OUT_PHRASE = re.compile(rf"\b({'|'.join(OPT_OUT_PHRASES)})\b")
# A sentence or clause with one of these negates, reports or limits the phrase.
NON_REQUESTS = [
    r"(dont|never|wont) (ever |want you to )?(stop|quit|unsubscribe|remove|take|delete|lose)",
    r"(ill|i will|i should|i (need|have|had) to) (stop|quit) (texting|messaging|sending)",
    r"did \w+ (stop|quit|delete|lose)",
    r"(tell|ask|get) (?!you|this|it |again)(\w+ ){1,3}to (stop|quit)",
    r"(you|they|he|she) (dont|never) (ever )?(call|text|message|contact|send)",
    r"(got|have|had|are|were) no more",
    r"(stop|cancel) (the )?(texts|messages) from (?!you|this number)\w+",
    r"(me|us) (again )?(before(?! i )|after(?! this$)|until|during|so early|so late|on weekends)",
]
NON_REQUEST = re.compile(rf"\b({'|'.join(NON_REQUESTS)})\b")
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
    return text.replace("do not", "dont").replace("txt", "text").strip()


def _contains_opt_out(text: str) -> bool:
    sentences = _split_text(text, SENTENCE_SEPARATOR)
    clauses = _split_text(GREETING.sub("", text), CLAUSE_SEPARATOR)
    has_standalone_keyword = any(map(STANDALONE_KEYWORD.fullmatch, sentences + clauses[:1]))
    if has_standalone_keyword and not TRANSACTION_WORDS.search(text):
        return True
    return any(
        OPT_OUT_PHRASE.search(part) and not NON_REQUEST.search(part) for part in sentences + clauses
    )


def _split_text(text: str, separator: re.Pattern[str]) -> list[str]:
    return [" ".join(words) for part in separator.split(text) if (words := _list_words(part))]


def _list_words(text: str) -> list[str]:
    """Return the words of `text`, without punctuation and courtesy words."""
    return re.findall(r"\w+", COURTESY_WORDS.sub("", text))
