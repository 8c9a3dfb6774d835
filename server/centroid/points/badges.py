from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from sqlalchemy import Insert, Uuid, any_, bindparam, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY, insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.database import NOW
from centroid.models.members import Member
from centroid.models.photos import Photo, PhotoState
from centroid.models.points import BadgeCode, CheckIn, MemberBadge, PointKind


@dataclass(frozen=True)
class Badge:
    code: BadgeCode
    title: str
    counted_kind: PointKind
    threshold: int


BADGES = (
    Badge(BadgeCode.FIRST_CHECK_IN, "First Check-in", PointKind.CHECK_IN, 1),
    Badge(BadgeCode.REGULAR, "Regular", PointKind.CHECK_IN, 5),
    Badge(BadgeCode.FIXTURE, "Fixture", PointKind.CHECK_IN, 20),
    Badge(BadgeCode.PHOTOGRAPHER, "Photographer", PointKind.PHOTO, 10),
)

MEMBER_IDS = bindparam("member_ids", type_=ARRAY(Uuid))

# Correlated with the Member of the enclosing statement.
ACTIVITY_COUNTS = {
    PointKind.CHECK_IN: select(func.count())
    .where(CheckIn.member_id == Member.id)
    .scalar_subquery(),
    PointKind.PHOTO: select(func.count())
    .where(Photo.uploader_id == Member.id, Photo.state == PhotoState.VISIBLE)
    .scalar_subquery(),
}


def _build_badge_insert(kind: PointKind) -> Insert:
    earned_badges = union_all(
        *(
            select(Member.id, literal(badge.code.value), NOW).where(
                Member.id == any_(MEMBER_IDS), ACTIVITY_COUNTS[kind] >= badge.threshold
            )
            for badge in BADGES
            if badge.counted_kind is kind
        )
    )
    return (
        insert(MemberBadge)
        .from_select(["member_id", "code", "earned_at"], earned_badges)
        .on_conflict_do_nothing()
        .execution_options(dml_strategy="raw")
    )


BADGE_INSERTS = {kind: _build_badge_insert(kind) for kind in PointKind}


async def grant_earned_badges(
    session: AsyncSession, kind: PointKind, member_ids: Iterable[UUID], now: datetime
) -> None:
    """Grant each badge whose count of `kind` has reached its threshold. None is ever revoked."""
    await session.execute(BADGE_INSERTS[kind], {"member_ids": list(member_ids), "now": now})
