"""Recognizes the column headers that CRMs, address books and spreadsheets write."""

import re
from collections.abc import Sequence
from enum import StrEnum


class ImportField(StrEnum):
    PHONE = "phone"
    NAME = "name"
    FIRST_NAME = "first_name"
    LAST_NAME = "last_name"
    BIRTHDAY = "birthday"
    ANNIVERSARY = "anniversary"
    CHAT_NETWORK_ID = "chat_network_id"
    OPTED_OUT = "opted_out"


# The zero-based column index of each field that is imported.
ColumnMapping = dict[ImportField, int]

# Patterns for a header's lower-case letters and digits. An earlier pattern wins.
_HEADER_PATTERNS = {
    ImportField.PHONE: (
        r"(mobile|cell|cellular|sms|text)(phone)?(number|no)?1?",
        r"(primary|main)?(phone|telephone|tel)(number|no)?(1|1value)?",
        r"(home|business|work|office|other)(phone|telephone)(number)?",
        # "Contact Number" is a phone number, but "Client Number" can be an account's.
        r"number",
    ),
    ImportField.NAME: (r"(full|display)?name|",),
    ImportField.FIRST_NAME: (r"(first|given|fore|f)name|first",),
    ImportField.LAST_NAME: (r"(last|family|sur|l)name|last",),
    ImportField.BIRTHDAY: (r"birthday|birthdate|dateofbirth|dob|bday|born",),
    ImportField.ANNIVERSARY: (r"(wedding)?anniversary(date)?|weddingdate",),
    ImportField.CHAT_NETWORK_ID: (r"chat(network)?(id|handle|username)|chatnetwork",),
    ImportField.OPTED_OUT: (
        r"(donot|dont|no)(call(or)?)?(texts?|sms)(orcall|call)?",
        r"(sms|text|texting)opt(ed)?out|opt(ed)?out(of)?(sms|texts?|texting)",
        r"opt(ed)?out|donotcontact|unsubscribed",
    ),
}
# A header that is only this word, such as "Client", heads the names.
_SUBJECT_PREFIX = re.compile(r"^(client|contact|customer)s?")
_PARENTHESIZED_NOTE = re.compile(r"\(.*\)")


def detect_mapping(headers: Sequence[str]) -> ColumnMapping:
    keys = {index: _normalize_header(header) for index, header in enumerate(headers)}
    mapping: ColumnMapping = {}
    for field, patterns in _HEADER_PATTERNS.items():
        for pattern in patterns:
            for index, key in keys.items():
                if key and re.fullmatch(pattern, _SUBJECT_PREFIX.sub("", key)):
                    mapping.setdefault(field, index)
    return mapping


def _normalize_header(header: str) -> str:
    return "".join(filter(str.isalnum, _PARENTHESIZED_NOTE.sub("", header.lower())))
