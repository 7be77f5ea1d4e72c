import re
import unicodedata
from typing import Annotated

from pydantic import Field

from ledgerline.core.errors import InvalidInputError

# A number in a request, before `normalize_phone_number`.
TypedPhoneNumber = Annotated[str, Field(max_length=40, examples=["+12125550134"])]

_SEPARATORS = re.compile(r"[\s().\-/\u2010-\u2015]")
_NORTH_AMERICAN_NUMBER = re.compile(r"1?([2-9]\d{2}[2-9]\d{6})", re.ASCII)
_INTERNATIONAL_NUMBER = re.compile(r"[2-9]\d{7,14}", re.ASCII)
_INTERNATIONAL_PREFIX = re.compile(r"^(\+|011|00)")


class InvalidPhoneNumberError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__(
            "invalid_phone_number",
            "Enter a 10-digit number, or an international number with its country code.",
            field="phone",
        )


def normalize_phone_number(value: str) -> str:
    """Return `value` in E.164, whether typed, imported or sent by a carrier without the `+`.

    Ten digits with no international prefix are a North American number.
    """
    # Category Cf covers the direction marks that phones add to a copied number.
    visible = "".join(character for character in value if unicodedata.category(character) != "Cf")
    compact = _SEPARATORS.sub("", unicodedata.normalize("NFKC", visible).replace("(0)", ""))
    digits, prefix_count = _INTERNATIONAL_PREFIX.subn("", compact)
    is_north_american = digits.startswith("1") or (prefix_count == 0 and len(digits) <= 10)
    if is_north_american:
        if match := _NORTH_AMERICAN_NUMBER.fullmatch(digits):
            return f"+1{match[1]}"
    elif _INTERNATIONAL_NUMBER.fullmatch(digits):
        return f"+{digits}"
    raise InvalidPhoneNumberError
