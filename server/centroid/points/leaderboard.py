"""Ranks by points, then the earlier time of reaching them, then id, among visible members."""

from sqlalchemy import (
    ColumnElement,
    ScalarSelect,
    Select,
    Text,
    and_,
    any_,
    bindparam,
    func,
    select,
    tuple_,
)
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from centroid.core.records import fetch_records, find_record
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS
from centroid.members.visibility import VIEWER_ID, is_visible_to, select_invisible_member_ids
from centroid.models.members import Member
from centroid.models.points import PointTotal
from centroid.points.schemas import Leaderboard, LeaderboardEntry

LEADERBOARD_SIZE = 50

IS_RANKED = and_(PointTotal.period == bindparam("period", type_=Text), PointTotal.points > 0)

TOP_MEMBERS = (
    select(*MEMBER_SUMMARY_COLUMNS, PointTotal.points)
    .join_from(PointTotal, Member)
    .where(IS_RANKED, is_visible_to(VIEWER_ID))
    .order_by(PointTotal.points.desc(), PointTotal.reached_at, PointTotal.member_id)
    .limit(LEADERBOARD_SIZE)
)


def _build_viewer_rank_query() -> Select[int, int]:
    other = aliased(PointTotal)
    has_more_points = other.points > PointTotal.points
    wins_tie = and_(
        other.points == PointTotal.points,
        tuple_(other.reached_at, other.member_id)
        < tuple_(PointTotal.reached_at, PointTotal.member_id),
    )
    invisible_ids = func.array(select_invisible_member_ids(VIEWER_ID).scalar_subquery())

    def count_totals(*conditions: ColumnElement[bool]) -> ScalarSelect[int]:
        in_period = select(func.count()).where(other.period == PointTotal.period)
        return in_period.where(*conditions).scalar_subquery()

    # Each large count is one index range, with no filter or join. The few invisible
    # members are subtracted afterwards.
    rank = (
        count_totals(has_more_points)
        + count_totals(wins_tie)
        - count_totals(other.member_id == any_(invisible_ids), has_more_points | wins_tie)
        + 1
    )
    return select(PointTotal.points, rank.label("rank")).where(
        IS_RANKED, PointTotal.member_id == VIEWER_ID
    )


VIEWER_RANK = _build_viewer_rank_query()


async def get_leaderboard(session: AsyncSession, viewer: Member, period: str) -> Leaderboard:
    """Return the top members of `period`, which is a season or `ALL_TIME_PERIOD`."""
    records = await fetch_records(session, TOP_MEMBERS, {"viewer_id": viewer.id, "period": period})
    items = [
        LeaderboardEntry.model_validate(
            {"rank": rank, "member": record, "points": record["points"]}
        )
        for rank, record in enumerate(records, start=1)
    ]
    viewer_entry = next((item for item in items if item.member.id == viewer.id), None)
    return Leaderboard(
        items=items, viewer_entry=viewer_entry or await get_viewer_entry(session, viewer, period)
    )


async def get_viewer_entry(
    session: AsyncSession, viewer: Member, period: str
) -> LeaderboardEntry | None:
    record = await find_record(session, VIEWER_RANK, {"viewer_id": viewer.id, "period": period})
    return LeaderboardEntry.model_validate(record | {"member": viewer}) if record else None
