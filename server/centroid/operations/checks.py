"""What `centroid check` verifies. A check raises an error whose message is its verdict."""

import tempfile

from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection

from centroid.context import AppContext
from centroid.migrations import create_alembic_config


async def _check_database(context: AppContext) -> None:
    scripts = ScriptDirectory.from_config(create_alembic_config(context.settings.database_url))
    async with context.database.engine.connect() as connection:
        revision = await connection.run_sync(_get_revision)
    if revision != scripts.get_current_head():
        raise RuntimeError("the schema is out of date; run `centroid migrate`")


def _get_revision(connection: Connection) -> str | None:
    return MigrationContext.configure(connection).get_current_revision()


async def _check_smtp(context: AppContext) -> None:
    await context.mailer.check_connection()


async def _check_pretix(context: AppContext) -> None:
    await context.booking_platform.get_time_zone()


async def _check_photo_directory(context: AppContext) -> None:
    with tempfile.TemporaryFile(dir=context.settings.photo_directory) as file:
        file.write(b"centroid")


CHECKS = {
    "Database": _check_database,
    "SMTP": _check_smtp,
    "pretix": _check_pretix,
    "Photo directory": _check_photo_directory,
}
