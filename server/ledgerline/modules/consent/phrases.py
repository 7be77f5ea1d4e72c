"""Opt-out requests in a client's own words. The FCC counts any reasonable wording.

Each pattern is listed under an example of what it matches. Both are in the form that `keywords`
passes in: lowercase, without punctuation or apostrophes, and with "do not" as "dont".
"""

import re

ME = r"(me|us|this number)"
TEXTS = r"((any|all|these|the|your|more|further) )*(texts|text messages|messages|communications?)"
PERMANENTLY = r"( again| anymore| any more| no more| ever| from you|$)"
TEXT_OR_CALL = r"((call|email|or) )*(text|message|contact)( (call|email|or))*"
REMOVE_ME = rf"(remove|take) ({ME}|my number|my name) (from|off|off of) (your|this|the)"

OPT_OUT_PATTERNS = {
    "stop texting me": r"(stop|quit) (calling (and |or )?)?(texting|messaging|contacting|spamming)",
    "stop bothering me": r"(stop|quit) bothering me",
    "stop the texts": rf"(stop|quit|cancel|end|cease) {TEXTS}",
    "stop sending me texts": (
        rf"(stop|quit|cancel|end|cease) (sending|receiving|getting|with) ({ME} )?{TEXTS}"
    ),
    "stop sending me these": rf"stop sending {ME} (these|this|(this )?stuff)$",
    "cease all contact": r"(stop|cease) all contact",
    "stop im not interested": r"^stop (im |i am )?(not interested|wrong number)",
    "wrong number stop": r"(not interested|wrong number) stop$",
    "dont text me again": rf"(dont|never) (you )?(ever )?{TEXT_OR_CALL} {ME}{PERMANENTLY}",
    "dont text": rf"^dont text{PERMANENTLY}",
    "dont send me any more texts": rf"(dont|never) send ({ME} )?{TEXTS}{PERMANENTLY}",
    "no more texts": rf"no (more|further) {TEXTS}{PERMANENTLY}",
    "enough with the texts": rf"^enough (with|of) {TEXTS}$",
    "i dont want texts": rf"(dont|no longer) (want|wish) (to (get|receive) )?{TEXTS}{PERMANENTLY}",
    "i dont want to be contacted": rf"dont (want|wish) to be (texted|contacted){PERMANENTLY}",
    "i dont want you to text me": rf"dont (want|wish) you (to text|texting) {ME}{PERMANENTLY}",
    "unsubscribe me": rf"^unsub(scribe)?$|unsubscribe ({ME}|from {TEXTS})",
    "i want to opt out": r"(want|like) to (unsubscribe|opt out)$",
    "opt me out": rf"opt (me )?out of {TEXTS}|opt me out$|im opting out$",
    "i revoke my consent": (
        r"(revoke|withdraw) (my )?consent($| to (receive|be texted|be contacted))"
    ),
    "remove me from your texting list": (
        rf"{REMOVE_ME} (texts|(texting|text|contact|mailing) list)"
    ),
    "take me off your list": rf"{REMOVE_ME} (list|contacts|system)( now| immediately)?$",
    "delete my number": r"(remove|delete|lose) (my|this) number$",
    "leave me alone": r"^leave me alone$",
}
# These negate, report or limit a phrase that would otherwise opt the client out.
EXCEPTION_PATTERNS = {
    "dont stop texting me": (
        r"(dont|never|wont) (ever |want you to )?(stop|quit|unsubscribe|remove|take|delete|lose)"
    ),
    "ill stop texting": (
        r"(ill|i will|i should|i (need|have|had) to) (stop|quit) (texting|messaging|sending)"
    ),
    "why did you stop texting": r"did \w+ (stop|quit|delete|lose)",
    "ask the bank to stop texting": (
        r"(tell|ask|get) (?!you|this|it |again)(\w+ ){1,3}to (stop|quit)"
    ),
    "you never text me": r"(you|they|he|she) (dont|never) (ever )?(call|text|message|contact|send)",
    "i got no more messages": r"(got|have|had|are|were) no more",
    "stop the texts from my bank": (
        r"(stop|cancel) (the )?(texts|messages) from (?!you|this number)\w+"
    ),
    "stop texting me before 9": r"(me|us) (again )?(before(?! i )|after(?! this$)|until|during)",
    "stop texting me so late": r"(me|us) (again )?(so early|so late|on weekends)",
}

_OPT_OUT = re.compile(rf"\b({'|'.join(OPT_OUT_PATTERNS.values())})\b")
_EXCEPTION = re.compile(rf"\b({'|'.join(EXCEPTION_PATTERNS.values())})\b")


def is_opt_out_request(clause: str) -> bool:
    return _OPT_OUT.search(clause) is not None and _EXCEPTION.search(clause) is None
