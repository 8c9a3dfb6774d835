"""Keeps the fake pretix's state in the dev database, so that it survives a restart.

Without it, the first sync after a restart would find no events and cancel them all.
"""

import pickle

from sqlalchemy import text

from dev.environment import DevContext

# A schema of its own keeps the table out of Alembic's comparison with the models.
CREATE_TABLE = """
    CREATE SCHEMA IF NOT EXISTS dev;
    CREATE TABLE IF NOT EXISTS dev.pretix_snapshot (state bytea NOT NULL)
"""


async def load_pretix_snapshot(context: DevContext) -> None:
    async with context.database.engine.begin() as connection:
        await connection.execute(text(CREATE_TABLE))
        state = await connection.scalar(text("SELECT state FROM dev.pretix_snapshot"))
    if state is not None:
        vars(context.pretix).update(pickle.loads(state), behaviour="normal")


async def save_pretix_snapshot(context: DevContext) -> None:
    state = pickle.dumps(vars(context.pretix))
    async with context.database.engine.begin() as connection:
        await connection.execute(text("DELETE FROM dev.pretix_snapshot"))
        await connection.execute(
            text("INSERT INTO dev.pretix_snapshot VALUES (:state)"), {"state": state}
        )
