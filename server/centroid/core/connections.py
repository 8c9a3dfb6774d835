import psycopg

from centroid.core.database import CONNECT_TIMEOUT_SECONDS

# The connection mostly waits, so only keepalives reveal that the database host is gone.
KEEPALIVE_IDLE_SECONDS = 30


async def open_unpooled_connection(database_url: str) -> psycopg.AsyncConnection:
    """Return an autocommit connection for a long wait, which would otherwise shrink the pool."""
    return await psycopg.AsyncConnection.connect(
        database_url,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        keepalives_idle=KEEPALIVE_IDLE_SECONDS,
    )
