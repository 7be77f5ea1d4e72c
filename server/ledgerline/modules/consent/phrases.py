"""Opt-out requests in a client's own words. The FCC counts any reasonable wording.

Each pattern is listed under an example of what it matches. Both are in the form that `keywords`
passes in: lowercase, without punctuation or apostrophes, and with "do not" as "dont".
"""

import re

ME = r"(me|us|this number)"
DETERMINERS = r"((any|all|these|the|your|more|further) )*"
TEXTS = rf"{DETERMINERS}(texts|text messages|messages)"
COMMUNICATION = rf"({TEXTS}|{DETERMINERS}(communications?|contact))"
PERMANENTLY = r"( again| anymore| any more| no more| ever| from you(?! to )|$)"
# What precedes a verb that is addressed to the advisor, unlike "end" in "year-end messages".
REQUEST = r"(^|just |you (to |would )?|(want|like|need|wish) to |how (do|can) i )"
TEXT_OR_CALL = r"((call|email|or) )*(text|message|contact)( (call|email|or))*"
REMOVE_ME = rf"(remove|take) ({ME}|my number|my name) (from|off|off of)"
MAILING_LIST = r"((mailing )?list|contacts|system)( now| immediately)?$"
# Any other name could be the advisor's or the firm's.
THIRD_PARTY = r"(my (?!advis|financial)\w+|the (bank|custodian|irs)|schwab|fidelity|vanguard)"

OPT_OUT_PATTERNS = {
    "stop texting me": r"(stop|quit) (calling (and |or )?)?(texting|messaging|contacting)",
    "stop bothering me": rf"{REQUEST}(stop|quit) (bothering me|spamming)",
    "stop the texts": rf"(stop|quit) {TEXTS}",
    "cease all contact": (
        rf"{REQUEST}(stop|cancel|end|cease) {COMMUNICATION}"
        rf"( (to|with) {ME}| now| immediately|{PERMANENTLY})"
    ),
    "stop sending me texts": rf"(stop|quit|cease) sending ({ME} )?{TEXTS}",
    "i want to stop receiving texts": (
        rf"{REQUEST}(stop|quit) (receiving|getting|with) ({TEXTS}|{COMMUNICATION}{PERMANENTLY})"
    ),
    "stop sending me these": (
        rf"stop sending {ME} (these|this|(this )?stuff|{DETERMINERS}communications?)$"
    ),
    "stop im not interested": r"^stop (im |i am )?(not interested|wrong number)",
    "wrong number stop": r"(not interested|wrong number) stop$",
    "dont text me again": rf"(dont|never) (you )?(ever )?{TEXT_OR_CALL} {ME}{PERMANENTLY}",
    "dont text anymore": r"^dont text (again|anymore|any more|ever)",
    "dont send me any more texts": rf"(dont|never) send ({ME} )?{COMMUNICATION}{PERMANENTLY}",
    "no more texts": rf"no more {TEXTS}{PERMANENTLY}",
    "no further contact": rf"(^|want )no (more|further) {COMMUNICATION}{PERMANENTLY}",
    "enough with the texts": rf"^enough (with|of) {TEXTS}$",
    "i dont want texts": (
        rf"(dont|no longer) (want|wish) (to (get|receive) )?{COMMUNICATION}{PERMANENTLY}"
    ),
    "i dont want to be contacted": rf"dont (want|wish) to be (texted|contacted){PERMANENTLY}",
    "i dont want you to text me": rf"dont (want|wish) you (to text|texting) {ME}{PERMANENTLY}",
    "unsubscribe me": rf"^unsub(scribe)?$|unsubscribe ({ME}|from {COMMUNICATION})",
    "i want to unsubscribe": r"(want|like) to unsubscribe$",
    "opt me out": rf"opt (me )?out of {COMMUNICATION}|opt me out$",
    "i revoke my consent": (
        r"(revoke|withdraw) (my )?consent"
        r"($| to be (texted|contacted)| to receive (\w+ ){0,3}(texts?|sms|messages))"
    ),
    "remove me from your texting list": (
        rf"{REMOVE_ME} (your|this|the) (texts|(texting|text|contact) list)"
    ),
    "take me off your list": rf"{REMOVE_ME} (your|this) {MAILING_LIST}",
    "delete my number": r"(remove|delete|lose) my number$",
    "leave me alone": r"^leave me alone$",
}
# These do not name texting, so they count unless the text has one of OTHER_SUBJECTS.
AMBIGUOUS_PATTERNS = {
    "i want to opt out": r"(want|like) to opt out$|im opting out$",
    "take me off the list": rf"{REMOVE_ME} the {MAILING_LIST}",
    "delete this number": rf"{REQUEST}(remove|delete|lose) this number$",
}
OTHER_SUBJECTS = re.compile(
    r"\b(401k?|403b?|ira|roth|pension|plan|dividend|annuity|insurance|class action|settlement"
    r"|paper|dinner|lunch|seminar|event|landline|old (number|one|phone|cell))s?\b"
)
# These negate, report or limit a phrase that would otherwise opt the client out.
EXCEPTION_PATTERNS = {
    "dont stop texting me": (
        r"(dont|never|(?<!you )wont) (ever |want (you )?to )?"
        r"(stop|quit|cancel|end|opt|unsubscribe|remove|take|delete|lose)"
    ),
    "ill stop texting": (
        r"(ill|i will|i should|i (need|have|had) to) (stop|quit) (texting|messaging|sending)"
    ),
    "why did you stop texting": r"did (?!say )\w+ (stop|quit|cancel|delete|lose)",
    "ask the bank to stop texting": rf"(tell|ask|get) {THIRD_PARTY} to (stop|quit)",
    # In "I told you don't text me", the verb is an imperative.
    "you never text me": (
        r"(?<!told )(?<!asked )(?<!to )(?<!can )(you|they|he|she) (dont|never) (ever )?"
        r"(call|text|message|contact|send)"
    ),
    "my kids never text me": r"^(my|our) \w+ (dont|never) text (me|us)( anymore)?$",
    "i never send texts": r"(i|we) (dont|never) send",
    "i got no more messages": rf"(got|have|had|are|were) no more {TEXTS}",
    "stop the texts from my bank": (
        rf"(stop|cancel|out of) (receiving |getting )?{COMMUNICATION} from {THIRD_PARTY}"
    ),
    "stop texting me before 9": r"(me|us) (again )?(before(?! i )|after(?! this$)|until|during)",
    "stop texting me so late": r"(me|us) (again )?(so early|so late|on weekends)",
}

_OPT_OUT = re.compile(rf"\b({'|'.join(OPT_OUT_PATTERNS.values())})\b")
_AMBIGUOUS = re.compile(rf"\b({'|'.join(AMBIGUOUS_PATTERNS.values())})\b")
_EXCEPTION = re.compile(rf"\b({'|'.join(EXCEPTION_PATTERNS.values())})\b")


def is_opt_out_request(clause: str, text: str) -> bool:
    """`clause` is a sentence or a clause of `text`."""
    if _EXCEPTION.search(clause):
        return False
    if _OPT_OUT.search(clause):
        return True
    return _AMBIGUOUS.search(clause) is not None and OTHER_SUBJECTS.search(text) is None
