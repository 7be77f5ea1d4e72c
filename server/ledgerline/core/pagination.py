"""Keyset pagination. A cursor holds the sort values of the last row of a page."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

from pydantic import TypeAdapter
from pydantic_core import to_json
from sqlalchemy import ColumnElement, Select, and_, or_
from sqlalchemy.orm import InstrumentedAttribute, Session

from ledgerline.core.errors import InvalidInputError
from ledgerline.core.schemas import ApiModel

ItemT = TypeVar("ItemT")
RowT = TypeVar("RowT")
SortColumns = Sequence[InstrumentedAttribute[Any]]


class InvalidCursorError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__("invalid_cursor", "This list is out of date. Refresh it.", field="cursor")


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None
    limit: int


class Page(ApiModel, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


def fetch_page(
    session: Session,
    statement: Select[RowT],
    request: PageRequest,
    *,
    sort_columns: SortColumns,
    descending: bool,
    serialize: Callable[[RowT], ItemT],
) -> Page[ItemT]:
    """Return one page of `statement`. `sort_columns` are non-null and end with a unique column."""
    if request.cursor:
        sort_values = _decode_cursor(request.cursor, sort_columns)
        statement = statement.where(_build_keyset_filter(sort_columns, sort_values, descending))
    ordering = [column.desc() if descending else column.asc() for column in sort_columns]
    rows = session.scalars(statement.order_by(*ordering).limit(request.limit + 1)).all()
    page_rows = rows[: request.limit]
    has_next_page = len(rows) > request.limit
    return Page(
        items=[serialize(row) for row in page_rows],
        next_cursor=_encode_cursor(page_rows[-1], sort_columns) if has_next_page else None,
    )


def _encode_cursor(row: object, sort_columns: SortColumns) -> str:
    sort_values = [getattr(row, column.key) for column in sort_columns]
    return base64.urlsafe_b64encode(to_json(sort_values)).decode()


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> list[object]:
    try:
        json_values = TypeAdapter(list[object]).validate_json(base64.urlsafe_b64decode(cursor))
        return [
            TypeAdapter(column.type.python_type).validate_python(value)
            for column, value in zip(sort_columns, json_values, strict=True)
        ]
    except ValueError as error:
        raise InvalidCursorError from error


def _build_keyset_filter(
    sort_columns: SortColumns, sort_values: Sequence[object], descending: bool
) -> ColumnElement[bool]:
    # Expanded to OR terms because MySQL does not use an index range for row comparisons.
    column, value = sort_columns[0], sort_values[0]
    is_after = column < value if descending else column > value
    if len(sort_columns) == 1:
        return is_after
    tie_filter = _build_keyset_filter(sort_columns[1:], sort_values[1:], descending)
    return or_(is_after, and_(column == value, tie_filter))
