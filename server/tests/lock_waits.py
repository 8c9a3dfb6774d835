from sqlalchemy import text

from tests.servers import wait_until

COUNT_LOCK_WAITS = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_connections(database, connection_count):
    async def are_blocked():
        async with database.open_session() as session:
            return await session.scalar(COUNT_LOCK_WAITS) >= connection_count

    await wait_until(are_blocked)
