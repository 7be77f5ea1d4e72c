from typing import Annotated, Literal

from pydantic import StringConstraints

from ledgerline.core.events import EventPayload
from ledgerline.core.schemas import ApiModel

Term = Annotated[str, StringConstraints(strip_whitespace=True, min_length=1, max_length=60)]


class TermRequest(ApiModel):
    term: Term


class TermListResponse(ApiModel):
    terms: list[str]
    version: int


class TermListUpdatedEvent(EventPayload):
    type: Literal["term_list.updated"] = "term_list.updated"
    term_list: TermListResponse
