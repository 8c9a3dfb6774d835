"""Points for photos. The caller holds the uploader's row lock, which makes the cap exact."""

from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import func, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.models.photos import Photo
from centroid.models.points import PointEvent, PointKind
from centroid.points.badges import grant_earned_badges
from centroid.points.ledger import LedgerEntries, build_ledger_insert
from centroid.points.seasons import get_season
from centroid.realtime.publishing import publish_member_change, publish_points_change

PHOTO_POINTS = 2
MAX_AWARDED_PHOTOS_PER_EVENT = 5


async def award_photo(session: AsyncSession, photo: Photo, community_time_zone: ZoneInfo) -> None:
    """Award the new `photo` unless its uploader is at the cap, and grant the badge it earns."""
    held_points = select(func.coalesce(func.sum(PointEvent.points), 0)).where(
        PointEvent.member_id == photo.uploader_id,
        PointEvent.event_id == photo.event_id,
        PointEvent.kind == PointKind.PHOTO,
    )
    award = select(
        literal(photo.uploader_id),
        literal(photo.event_id),
        literal(PointKind.PHOTO.value),
        literal(photo.id),
        literal(PHOTO_POINTS),
        literal(get_season(photo.created_at, community_time_zone)),
    ).where(held_points.scalar_subquery() < MAX_AWARDED_PHOTOS_PER_EVENT * PHOTO_POINTS)
    await _append_entry(session, photo, award, photo.created_at)
    await grant_earned_badges(session, PointKind.PHOTO, [photo.uploader_id], photo.created_at)


async def get_awarded_points(session: AsyncSession, photo_id: UUID) -> int:
    points = select(func.sum(PointEvent.points)).where(PointEvent.ref_id == photo_id)
    return await session.scalar(points) or 0


async def revoke_photo_award(session: AsyncSession, photo: Photo, now: datetime) -> None:
    revocation = select(
        PointEvent.member_id,
        PointEvent.event_id,
        literal(PointKind.PHOTO.value),
        PointEvent.ref_id,
        -PointEvent.points,
        PointEvent.season,
    ).where(PointEvent.ref_id == photo.id, PointEvent.points > 0)
    await _append_entry(session, photo, revocation, now)


async def _append_entry(
    session: AsyncSession, photo: Photo, entry: LedgerEntries, now: datetime
) -> None:
    if await session.scalar(build_ledger_insert(entry), {"now": now}):
        await publish_points_change(session, [photo.uploader_id])
    else:
        # Progress towards the Photographer badge changes even when the points do not.
        await publish_member_change(session, photo.uploader_id)
