from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from typing import cast

from psycopg import AsyncConnection
from pydantic_core import from_json
from sqlalchemy import URL, DateTime, bindparam, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from centroid.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5

# The time of `context.clock`, for statements that are built once.
NOW = bindparam("now", type_=DateTime(timezone=True))


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


@asynccontextmanager
async def force_custom_plans(session: AsyncSession) -> AsyncIterator[None]:
    """Prepare no statement in the block, so that each is planned for its parameter values."""
    pooled_connection = await (await session.connection()).get_raw_connection()
    connection = cast(AsyncConnection, pooled_connection.driver_connection)
    prepare_threshold = connection.prepare_threshold
    connection.prepare_threshold = None
    try:
        yield
    finally:
        connection.prepare_threshold = prepare_threshold


class Database:
    """The connection pool of one process."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            build_driver_url(settings.database_url),
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=settings.database_pool_timeout_seconds,
            # Parameters hold notes and email addresses, which must stay out of error messages.
            hide_parameters=True,
            json_deserializer=from_json,
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # JIT compilation takes longer than any statement of this server.
                "options": "-c timezone=UTC -c jit=off",
            },
        )
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self._autocommit_engine = self.engine.execution_options(isolation_level="AUTOCOMMIT")

    def open_session(self) -> AsyncSession:
        """Return a session for `async with`. Leaving the block discards what is not committed."""
        return self._create_session()

    def open_read_session(self) -> AsyncSession:
        """Return a session without BEGIN and COMMIT, which saves two round trips.

        At READ COMMITTED, reads see the same data with or without a transaction.
        """
        return self._create_session(bind=self._autocommit_engine)

    async def close(self) -> None:
        await self.engine.dispose()
