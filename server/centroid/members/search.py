"""Member search, grouped by the field that matched.

Matches are paged newest member first. That order is unrelated to the text, so a common word
fills its page after a short scan of the order's index, and a rare word uses a text index.
The planner must see the words to choose between them, which a generic plan does not.
Ranking by relevance would have to read every match, so it applies within each page only.
"""

from functools import lru_cache
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    CompoundSelect,
    Text,
    bindparam,
    literal,
    select,
    union_all,
)
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.database import force_custom_plans
from centroid.core.pagination import AnySelect, Page, Paginator
from centroid.core.records import fetch_records
from centroid.members.schemas import MemberSearchResults, SearchGroup
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, MemberSummary
from centroid.members.text_matching import contains_words_by_index, has_trigram
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.members import Member

SEARCH_COLUMNS = {
    SearchGroup.NAME: Member.search_name,
    SearchGroup.COMPANY: Member.search_company,
    SearchGroup.INTEREST: Member.search_interests,
}
PAGINATOR = Paginator(Member.profile_completed_at, Member.id, page_size=20, descending=True)


async def search_members(session: AsyncSession, viewer_id: UUID, query: str) -> MemberSearchResults:
    """Return the first page of each group."""
    statement = _select_first_pages(_get_trigram_flags(query))
    async with force_custom_plans(session):
        records = await fetch_records(session, statement, _build_parameters(viewer_id, query))

    def build_group_page(group: SearchGroup) -> Page[MemberSummary]:
        group_records = [record for record in records if record["search_group"] == group]
        return _rank_page(PAGINATOR.build_page(group_records, MemberSummary.model_validate), query)

    return MemberSearchResults(
        by_name=build_group_page(SearchGroup.NAME),
        by_company=build_group_page(SearchGroup.COMPANY),
        by_interest=build_group_page(SearchGroup.INTEREST),
    )


async def search_group(
    session: AsyncSession, viewer_id: UUID, group: SearchGroup, query: str, cursor: str | None
) -> Page[MemberSummary]:
    statement = _select_matches(group, _get_trigram_flags(query))
    parameters = _build_parameters(viewer_id, query)
    async with force_custom_plans(session):
        page = await PAGINATOR.fetch_page(
            session, statement, cursor, MemberSummary.model_validate, parameters
        )
    return _rank_page(page, query)


def _get_trigram_flags(query: str) -> tuple[bool, ...]:
    return tuple(has_trigram(word) for word in query.split())


def _build_parameters(viewer_id: UUID, query: str) -> dict[str, object]:
    words = {f"word_{index}": word for index, word in enumerate(query.split())}
    return {"viewer_id": viewer_id, **words}


# Building the statement takes longer than running it. The cache holds no words and no results.
@lru_cache(maxsize=64)
def _select_first_pages(trigram_flags: tuple[bool, ...]) -> CompoundSelect[*tuple[Any, ...]]:
    return union_all(
        *(
            PAGINATOR.limit_statement(_select_matches(group, trigram_flags), None)
            for group in SearchGroup
        )
    )


def _select_matches(group: SearchGroup, trigram_flags: tuple[bool, ...]) -> AnySelect:
    trigram_words: list[BindParameter[str]] = []
    short_words: list[BindParameter[str]] = []
    for index, is_trigram_word in enumerate(trigram_flags):
        words = trigram_words if is_trigram_word else short_words
        words.append(bindparam(f"word_{index}", type_=Text))
    return select(literal(group.value).label("search_group"), *MEMBER_SUMMARY_COLUMNS).where(
        contains_words_by_index(SEARCH_COLUMNS[group], trigram_words, short_words),
        is_listed_for(VIEWER_ID),
    )


def _rank_page(page: Page[MemberSummary], query: str) -> Page[MemberSummary]:
    """Sort by name, starting with the names that have a word which begins with `query`."""
    word_start = f" {query.casefold()}"

    def get_sort_key(member: MemberSummary) -> tuple[bool, str]:
        name = f" {member.name.casefold()}"
        return word_start not in name, name

    page.items.sort(key=get_sort_key)
    return page
