"""Creates, empties and drops databases on the PostgreSQL server that DATABASE_URL names."""

import os
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from centroid.core.database import Database
from centroid.models.base import Base

DEFAULT_DATABASE_URL = "postgresql:///centroid_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def generate_database_url(name_prefix: str) -> str:
    """Return the URL of an unused database name on the same server."""
    url = make_url(get_database_url()).set(database=f"{name_prefix}_{uuid4().hex[:12]}")
    return url.render_as_string(hide_password=False)


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(make_url(database_url).database or "")
    with psycopg.connect(database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


async def delete_all_rows(database: Database) -> None:
    async with database.engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            await connection.execute(table.delete())
