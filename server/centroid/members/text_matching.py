"""Conditions that match typed words, ignoring case and accents, anywhere in a profile's text.

The SQL functions are created by the first migration.
"""

import re
from collections.abc import Sequence
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, false, func, true
from sqlalchemy.dialects.postgresql import array

from centroid.core.text import SingleLine
from centroid.models.members import Member

SearchQuery = Annotated[str, Query(max_length=100), SingleLine]
TextExpression = SQLColumnExpression[str]

TRIGRAM = re.compile(r"[^\W_]{3}")


def has_trigram(word: str) -> bool:
    """Return whether pg_trgm can look `word` up. It cannot for `a`, `li`, `C++` or an emoji."""
    return TRIGRAM.search(word) is not None


def _contains_words(
    normalized_text: TextExpression, words: Sequence[TextExpression | str]
) -> ColumnElement[bool]:
    if not words:
        return true()
    # One comparison: the planner would assume that each further one excludes two rows in three.
    positions = [func.strpos(normalized_text, func.normalize_search_text(word)) for word in words]
    return func.least(*positions) > 0


def contains_words_by_index(
    search_column: TextExpression,
    trigram_words: Sequence[TextExpression],
    short_words: Sequence[TextExpression],
) -> ColumnElement[bool]:
    """Match text that contains every word, in a form that one of the column's indexes serves."""
    if trigram_words:
        patterns = [func.build_search_pattern(word) for word in trigram_words]
        is_candidate = and_(*(search_column.like(pattern) for pattern in patterns))
    elif short_words:
        prefixes = array([func.left(func.normalize_search_text(word), 2) for word in short_words])
        is_candidate = func.list_short_substrings(search_column).bool_op("@>")(prefixes)
    else:
        return false()
    return and_(_contains_words(search_column, short_words), is_candidate)


def matches_profile(query: str) -> ColumnElement[bool]:
    """Match profiles that contain every word of `query`. Unindexed, so only for bounded lists."""
    profile_text = func.concat_ws(
        " ",
        Member.search_name,
        Member.search_company,
        Member.search_interests,
        func.normalize_search_text(Member.role),
    )
    return _contains_words(profile_text, query.split())
