"""Conditions that match typed words, ignoring case and accents, anywhere in a profile's text.

The SQL functions are created by the first migration.
"""

import re
from typing import Annotated

from fastapi import Query
from sqlalchemy import ColumnElement, SQLColumnExpression, and_, func, true
from sqlalchemy.dialects.postgresql import array

from centroid.core.text import SingleLine
from centroid.models.members import Member

SearchQuery = Annotated[str, Query(max_length=100), SingleLine]
Text = SQLColumnExpression[str]

TRIGRAM = re.compile(r"[^\W_]{3}")


def has_trigram(word: str) -> bool:
    """Whether pg_trgm can look `word` up. It cannot for `a`, `li`, `C++` or an emoji."""
    return TRIGRAM.search(word) is not None


def contains_word(normalized_text: Text, word: Text | str) -> ColumnElement[bool]:
    return func.strpos(normalized_text, func.normalize_search_text(word)) > 0


def contains_word_by_trigrams(search_column: Text, word: Text) -> ColumnElement[bool]:
    """`contains_word`, in the form that the column's trigram index serves."""
    return search_column.like(func.build_search_pattern(word))


def contains_word_by_bigrams(search_column: Text, word: Text) -> ColumnElement[bool]:
    """`contains_word`, in the form that the column's index of short substrings serves."""
    prefix = func.left(func.normalize_search_text(word), 2)
    has_prefix = func.list_short_substrings(search_column).bool_op("@>")(array([prefix]))
    return and_(contains_word(search_column, word), has_prefix)


def matches_profile(query: str) -> ColumnElement[bool]:
    """Each word of `query` is in some profile field. Unindexed: use it within a bounded list."""
    profile_text = func.concat_ws(
        " ",
        Member.search_name,
        Member.search_company,
        Member.search_interests,
        func.normalize_search_text(Member.role),
    )
    return and_(true(), *(contains_word(profile_text, word) for word in query.split()))
