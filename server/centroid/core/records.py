"""Rows as dicts. A schema validates a dict in a fraction of the time that `Row` attributes take.

A statement labels its columns like the schema's fields, and the schema ignores the other columns.
One flat record can therefore fill a nested schema too, as in `record | {"member": record}`.
"""

from collections.abc import Mapping
from typing import Any

from sqlalchemy import Executable
from sqlalchemy.ext.asyncio import AsyncSession

Record = dict[str, Any]


async def fetch_records(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> list[Record]:
    """Run `statement`, which selects columns and no models, without the ORM's row processing."""
    # Unlike the session, its connection does not flush pending changes before a statement.
    await session.flush()
    result = await (await session.connection()).execute(statement, parameters)
    column_names = tuple(result.keys())
    return [dict(zip(column_names, row, strict=True)) for row in result.all()]


async def find_record(
    session: AsyncSession, statement: Executable, parameters: Mapping[str, object] | None = None
) -> Record | None:
    return next(iter(await fetch_records(session, statement, parameters)), None)
