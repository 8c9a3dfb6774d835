from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from centroid.core.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5


def build_driver_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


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
            connect_args={
                "connect_timeout": CONNECT_TIMEOUT_SECONDS,
                # JIT compilation takes longer than any statement of this server.
                "options": "-c timezone=UTC -c jit=off",
            },
        )
        self._create_session = async_sessionmaker(self.engine, expire_on_commit=False)

    def open_session(self) -> AsyncSession:
        """Return a session for `async with`. Leaving the block discards what is not committed."""
        return self._create_session()

    async def close(self) -> None:
        await self.engine.dispose()
