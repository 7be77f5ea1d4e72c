"""Recognizes requests to move money or change bank details. It favors false positives."""

import re

from ledgerline.modules.callback_checks.models import RequestKind
from ledgerline.modules.flagging.matching import normalize_text

# The patterns run on `normalize_text`, where "$5,000" reads "$ 5 000".
# Up to five other words.
GAP = r"(?: \S+){0,5}? "
AMOUNT = r"(?:\$ \d\w*|\d+k|\d{1,3} \d{3}|\d+000|dollars|usd|grand|thousand|million)"
MONEY = rf"(?:{AMOUNT}|money|funds|cash|payment|proceeds|balance|savings|bitcoin|crypto)"
MOVE_VERB = (
    r"(?:(?:send|withdraw|pay|pull|deposit)(?:ing)?|transfer(?:r?ing)?|cut(?:ting)?"
    r"|(?:mov|disburs|distribut)(?:e|ing)|tak(?:e|ing) out)"
)
CHANGE = r"(?:new|different|another|chang(?:e|ed|ing)|updat(?:e|ed|ing)|switch(?:ed|ing)?)"
BANK = r"(?:banks?|banking|checking|savings account|direct deposit|account (?:details|info\w*))"

PATTERNS = {
    RequestKind.BANK_DETAILS: [
        rf"{CHANGE}{GAP}{BANK}",
        rf"{BANK}{GAP}(?:changed|closed)",
        r"(?:routing|account|acct|aba) (?:numbers?|no|\d{6,})",
        r"(?:iban|swift code|(?:wire|wiring|payment) (?:instructions|details))",
    ],
    RequestKind.MONEY_MOVEMENT: [
        rf"{MOVE_VERB}{GAP}{MONEY}",
        rf"(?:send|move|transfer|deposit){GAP}to{GAP}(?:account|{BANK})",
        rf"(?:need|want){GAP}{AMOUNT}",
        rf"(?:make|need|want|request|start|initiate|process|set up){GAP}"
        r"(?:transfer|withdrawal|distribution)",
        r"(?:send|mail|cut|issue|overnight)(?: \S+)? a check",
        r"(?:wire|wired|wiring|ach|zelle|venmo|withdraw|liquidate|cash out)",
    ],
}


def detect_request(body: str) -> RequestKind | None:
    words = f" {normalize_text(body)} "
    for kind, patterns in PATTERNS.items():
        if any(re.search(f" {pattern} ", words) for pattern in patterns):
            return kind
    return None
