from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import NotFoundError
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.models.points import ALL_TIME_PERIOD, CheckIn, MemberBadge, PointKind
from centroid.points.badges import ACTIVITY_COUNTS, BADGES
from centroid.points.check_ins import CHECK_IN_POINTS
from centroid.points.leaderboard import get_viewer_entry
from centroid.points.schemas import BadgeProgress, LatestCheckIn, MemberProgress


async def get_progress(session: AsyncSession, member: Member) -> MemberProgress:
    entry = await get_viewer_entry(session, member, ALL_TIME_PERIOD)
    counts = await _count_activity(session, member.id)
    return MemberProgress(
        points=entry.points if entry else 0,
        rank=entry.rank if entry else None,
        check_in_count=counts[PointKind.CHECK_IN],
        badges=await _list_badges(session, member.id, counts),
        latest_check_in=await _find_latest_check_in(session, member.id),
    )


async def _count_activity(session: AsyncSession, member_id: UUID) -> dict[PointKind, int]:
    statement = select(*ACTIVITY_COUNTS.values()).select_from(Member).where(Member.id == member_id)
    counts = (await session.execute(statement)).first()
    if counts is None:
        raise NotFoundError
    return dict(zip(ACTIVITY_COUNTS, counts, strict=True))


async def _list_badges(
    session: AsyncSession, member_id: UUID, counts: Mapping[PointKind, int]
) -> list[BadgeProgress]:
    earned = await session.scalars(select(MemberBadge).where(MemberBadge.member_id == member_id))
    earned_times = {badge.code: badge.earned_at for badge in earned}
    return [
        BadgeProgress(
            code=badge.code,
            title=badge.title,
            progress=badge.threshold if badge.code in earned_times else counts[badge.counted_kind],
            threshold=badge.threshold,
            earned_at=earned_times.get(badge.code),
        )
        for badge in BADGES
    ]


async def _find_latest_check_in(session: AsyncSession, member_id: UUID) -> LatestCheckIn | None:
    statement = (
        select(CheckIn.id, CheckIn.event_id, Event.title, CheckIn.created_at)
        .join(Event)
        .where(CheckIn.member_id == member_id)
        .order_by(CheckIn.created_at.desc(), CheckIn.id)
        .limit(1)
    )
    row = (await session.execute(statement)).first()
    if row is None:
        return None
    return LatestCheckIn(
        id=row.id,
        event_id=row.event_id,
        event_title=row.title,
        points=CHECK_IN_POINTS,
        created_at=row.created_at,
    )
