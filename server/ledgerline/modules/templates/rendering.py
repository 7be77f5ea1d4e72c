"""Fills in the variables of a template or message."""

import re
from collections.abc import Sequence
from enum import StrEnum

from ledgerline.core.errors import InvalidInputError
from ledgerline.modules.accounts.models import User
from ledgerline.modules.contacts.models import Contact

MAX_BODY_LENGTH = 1600


class TemplateVariable(StrEnum):
    FIRST_NAME = "first_name"
    ADVISOR_NAME = "advisor_name"
    BOOKING_LINK = "booking_link"


VariableValues = dict[TemplateVariable, str | None]

_VARIABLE = re.compile(r"\{(" + "|".join(TemplateVariable) + r")\}")
_BRACED_TEXT = re.compile(r"\{+[^{}]*\}+")


class MissingVariableError(InvalidInputError):
    def __init__(self, variables: Sequence[TemplateVariable]) -> None:
        placeholders = _join_names([f"{{{variable}}}" for variable in variables])
        super().__init__("missing_variable", f"There is no value for {placeholders}.", field="body")
        self.variables = variables


def get_variable_values(advisor: User, recipients: Sequence[Contact]) -> VariableValues:
    """In a group, `first_name` lists every recipient, and has no value if one lacks a name."""
    first_names = [contact.first_name or "" for contact in recipients]
    return {
        TemplateVariable.FIRST_NAME: _join_names(first_names) if all(first_names) else None,
        TemplateVariable.ADVISOR_NAME: advisor.name,
        TemplateVariable.BOOKING_LINK: advisor.booking_link,
    }


def list_variables(body: str) -> list[TemplateVariable]:
    return [TemplateVariable(name) for name in dict.fromkeys(_VARIABLE.findall(body))]


def list_missing_variables(body: str, values: VariableValues) -> list[TemplateVariable]:
    return [variable for variable in list_variables(body) if not values[variable]]


def render_body(body: str, values: VariableValues) -> str:
    """Raise MissingVariableError if `body` has a variable without a value."""
    if missing_variables := list_missing_variables(body, values):
        raise MissingVariableError(missing_variables)
    return _VARIABLE.sub(lambda match: values[TemplateVariable(match[1])] or "", body)


def is_too_long(body: str, values: VariableValues) -> bool:
    """Return whether `body` exceeds MAX_BODY_LENGTH when filled in; False if it cannot be."""
    if list_missing_variables(body, values):
        return False
    return len(render_body(body, values)) > MAX_BODY_LENGTH


def validate_variables(body: str) -> str:
    """Refuse a misspelled variable, which clients would receive with its braces."""
    for braced_text in _BRACED_TEXT.findall(body):
        if not _VARIABLE.fullmatch(braced_text):
            raise ValueError(f"{braced_text} isn’t a variable.")
    return body


def _join_names(names: Sequence[str]) -> str:
    return " and ".join([", ".join(names[:-1]), names[-1]]) if len(names) > 1 else "".join(names)
