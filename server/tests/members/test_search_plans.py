import pytest
from sqlalchemy import text

# psycopg prepares a statement at its sixth execution on a connection.
REQUEST_COUNT = 6


async def count_prepared_statements(database, fragment):
    async with database.open_read_session() as session:
        statements = await session.scalars(text("SELECT statement FROM pg_prepared_statements"))
        return sum(fragment in statement for statement in statements)


@pytest.mark.parametrize("path", ["/members?q=alex", "/members/search/name?q=alex"])
async def test_search_is_never_prepared(client, single_connection_database, path):
    for _ in range(REQUEST_COUNT):
        (await client.get(path)).raise_for_status()

    assert await count_prepared_statements(single_connection_database, "search_group") == 0


async def test_other_statements_are_prepared_after_a_search(client, single_connection_database):
    (await client.get("/members?q=alex")).raise_for_status()

    for _ in range(REQUEST_COUNT):
        await client.get("/events")

    assert await count_prepared_statements(single_connection_database, "attendee_avatars") == 1
