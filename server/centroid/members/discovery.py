"""What People shows before a query."""

from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.records import fetch_records
from centroid.members.schemas import MemberDiscovery
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, MemberSummary
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.members import Member

NEW_MEMBER_COUNT = 10
POPULAR_INTEREST_COUNT = 12
# Counting among the newest members keeps the cost constant as the community grows.
INTEREST_SAMPLE_SIZE = 500

NEWEST_MEMBERS = (
    select(*MEMBER_SUMMARY_COLUMNS)
    .where(is_listed_for(VIEWER_ID))
    .order_by(Member.profile_completed_at.desc(), Member.id.desc())
)
NEW_MEMBERS = NEWEST_MEMBERS.where(Member.id != VIEWER_ID).limit(NEW_MEMBER_COUNT)

_sample = NEWEST_MEMBERS.with_only_columns(Member.interests).limit(INTEREST_SAMPLE_SIZE).subquery()
_interest = select(func.unnest(_sample.c.interests).label("interest")).subquery().c.interest
POPULAR_INTERESTS = (
    # The most common spelling stands for the interests that differ only in case.
    select(func.mode().within_group(_interest))
    .group_by(func.lower(_interest))
    .order_by(func.count().desc(), func.lower(_interest))
    .limit(POPULAR_INTEREST_COUNT)
)


async def get_discovery(session: AsyncSession, viewer_id: UUID) -> MemberDiscovery:
    parameters = {"viewer_id": viewer_id}
    interests = await session.scalars(POPULAR_INTERESTS, parameters)
    new_members = await fetch_records(session, NEW_MEMBERS, parameters)
    return MemberDiscovery(
        popular_interests=list(interests),
        new_members=[MemberSummary.model_validate(record) for record in new_members],
    )
