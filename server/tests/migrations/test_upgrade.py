from pathlib import Path

import psycopg
import pytest
from alembic import command
from psycopg import sql
from psycopg.rows import dict_row

from centroid.migrations import create_alembic_config, migrate_database
from dev.databases import create_database_if_absent, drop_database, generate_database_url

LIST_COLUMNS = """
    SELECT table_name, array_agg(column_name::text) FROM information_schema.columns
    WHERE table_schema = 'public' AND table_name != 'alembic_version' GROUP BY table_name
"""


@pytest.fixture
def released_database_url():
    url = generate_database_url("centroid_test")
    create_database_if_absent(url)
    command.upgrade(create_alembic_config(url), "0002")
    with psycopg.connect(url) as connection:
        connection.execute(Path(__file__).with_name("revision_0002.sql").read_text())
    yield url
    drop_database(url)


def list_columns_by_table(database_url):
    with psycopg.connect(database_url) as connection:
        return dict(connection.execute(LIST_COLUMNS))


def read_tables(database_url, columns_by_table):
    with psycopg.connect(database_url, row_factory=dict_row) as connection:
        return {
            table: connection.execute(
                sql.SQL("SELECT {columns} FROM {table} ORDER BY {columns}").format(
                    columns=sql.SQL(", ").join(map(sql.Identifier, columns)),
                    table=sql.Identifier(table),
                )
            ).fetchall()
            for table, columns in columns_by_table.items()
        }


def test_upgrade_keeps_every_stored_value(released_database_url):
    columns_by_table = list_columns_by_table(released_database_url)
    expected_rows = read_tables(released_database_url, columns_by_table)

    migrate_database(released_database_url)

    assert read_tables(released_database_url, columns_by_table) == expected_rows


def test_upgrade_marks_earlier_news_as_sent_to_everyone(released_database_url):
    migrate_database(released_database_url)

    rows = read_tables(released_database_url, {"news_posts": ["next_recipient_id"]})
    assert rows == {"news_posts": [{"next_recipient_id": None}]}
