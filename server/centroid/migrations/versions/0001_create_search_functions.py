"""Create the extensions and functions that the search indexes use."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    op.execute("CREATE EXTENSION IF NOT EXISTS unaccent")
    # Indexes and generated columns accept only IMMUTABLE functions, which unaccent is not.
    op.execute(
        """
        CREATE FUNCTION normalize_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN lower(unaccent('unaccent'::regdictionary, value))
        """
    )
