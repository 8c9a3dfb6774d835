"""Keyset pagination: a cursor holds the sort key of the last row of the previous page."""

import base64
from collections.abc import Callable, Mapping, Sequence
from typing import Annotated, Any, Generic, TypeVar
from weakref import WeakKeyDictionary

from fastapi import Query
from pydantic import TypeAdapter
from sqlalchemy import Label, Select, SQLColumnExpression, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import InvalidInputError
from centroid.core.records import Record, fetch_records
from centroid.core.schemas import ApiSchema
from centroid.core.text import reject_unstorable_text

ItemT = TypeVar("ItemT")
AnySelect = Select[*tuple[Any, ...]]

Cursor = Annotated[str | None, Query(max_length=2000)]


class Page(ApiSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


class Paginator:
    """Orders a statement by `sort_columns`, whose values together must be unique and not null."""

    def __init__(
        self, *sort_columns: SQLColumnExpression[Any], page_size: int, descending: bool = False
    ) -> None:
        self._sort_key = tuple_(*sort_columns)
        self._labels: list[Label[Any]] = [
            column.label(f"sort_{index}") for index, column in enumerate(sort_columns)
        ]
        self._order = [column.desc() if descending else column.asc() for column in sort_columns]
        self._page_size = page_size
        self._descending = descending
        value_types = tuple(label.type.python_type for label in self._labels)
        self._cursor_adapter: TypeAdapter[Any] = TypeAdapter(tuple.__class_getitem__(value_types))
        # SQLAlchemy analyses each new statement object, which costs a sixth of a frequent request.
        self._first_page_statements = WeakKeyDictionary[AnySelect, AnySelect]()

    async def fetch_page(
        self,
        session: AsyncSession,
        statement: AnySelect,
        cursor: str | None,
        build_item: Callable[[Record], ItemT],
        parameters: Mapping[str, object] | None = None,
    ) -> Page[ItemT]:
        """Return the page after `cursor`."""
        records = await fetch_records(session, self.limit_statement(statement, cursor), parameters)
        return self.build_page(records, build_item)

    def limit_statement(self, statement: AnySelect, cursor: str | None) -> AnySelect:
        """Select one row more than a page, which tells `build_page` that another page follows."""
        if statement not in self._first_page_statements:
            ordered = statement.add_columns(*self._labels).order_by(*self._order)
            self._first_page_statements[statement] = ordered.limit(self._page_size + 1)
        first_page = self._first_page_statements[statement]
        if not cursor:
            return first_page
        last_key = self._decode_cursor(cursor)
        return first_page.where(
            self._sort_key < last_key if self._descending else self._sort_key > last_key
        )

    def build_page(
        self, records: Sequence[Record], build_item: Callable[[Record], ItemT]
    ) -> Page[ItemT]:
        page_records = records[: self._page_size]
        has_next_page = len(records) > self._page_size
        return Page(
            items=[build_item(record) for record in page_records],
            next_cursor=self._encode_cursor(page_records[-1]) if has_next_page else None,
        )

    def _encode_cursor(self, record: Record) -> str:
        key_json = self._cursor_adapter.dump_json(
            tuple(record[label.name] for label in self._labels)
        )
        return base64.urlsafe_b64encode(key_json).decode()

    def _decode_cursor(self, cursor: str) -> tuple[object, ...]:
        try:
            key = self._cursor_adapter.validate_json(base64.urlsafe_b64decode(cursor))
            return tuple(reject_unstorable_text(value) for value in key)
        except ValueError as error:
            raise InvalidInputError({"cursor": "must be a nextCursor of this list"}) from error
