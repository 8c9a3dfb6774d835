import io

from alembic import command

from centroid.migrations import create_alembic_config


def test_migrations_match_the_models(database_url):
    config = create_alembic_config(database_url)
    config.stdout = io.StringIO()

    command.check(config)

    assert "No new upgrade operations detected." in config.stdout.getvalue()
