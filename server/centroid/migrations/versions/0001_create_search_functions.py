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
    op.execute(
        """
        CREATE FUNCTION normalize_search_tags(tags text[]) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN normalize_search_text(array_to_string(tags, ' '))
        """
    )
    # Escaping follows normalization, which turns full-width characters into LIKE wildcards.
    op.execute(
        r"""
        CREATE FUNCTION build_search_pattern(word text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
        RETURN '%' || regexp_replace(normalize_search_text(word), '[\\%_]', '\\\&', 'g') || '%'
        """
    )
    # Searches call this only for rows that already match, whereas the planner would charge its
    # default cost of 100 to every row and avoid the ordered scan that suits common words.
    op.execute(
        """
        CREATE FUNCTION list_short_substrings(value text) RETURNS text[]
        LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT COST 5
        RETURN ARRAY(
            SELECT substr(value, start, size)
            FROM generate_series(1, length(value)) AS start, generate_series(1, 2) AS size
        )
        """
    )
