from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, desc
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId, PrimaryKey

ALL_TIME_PERIOD = "all_time"


class PointKind(StrEnum):
    CHECK_IN = "checkin"
    PHOTO = "photo"


class BadgeCode(StrEnum):
    FIRST_CHECK_IN = "first_check_in"
    REGULAR = "regular"
    FIXTURE = "fixture"
    PHOTOGRAPHER = "photographer"


class CheckIn(Base):
    __tablename__ = "check_ins"
    __table_args__ = (UniqueConstraint("member_id", "event_id"),)

    id: Mapped[PrimaryKey]
    event_id: Mapped[EventId]
    # Deleting a member anonymises their check-ins.
    member_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id", ondelete="SET NULL"))
    via_member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]


class PointEvent(Base):
    """An entry of the append-only ledger: an award, or its revocation with negative `points`."""

    __tablename__ = "point_events"
    # A check-in or photo is awarded at most once and revoked at most once.
    __table_args__ = (UniqueConstraint("ref_id", "points"), Index(None, "member_id", "event_id"))

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId]
    event_id: Mapped[EventId]
    kind: Mapped[PointKind]
    # The id of the check-in or photo.
    ref_id: Mapped[UUID]
    points: Mapped[int]
    # For example "2027-Q1". A revocation carries the season of its award.
    season: Mapped[str]
    created_at: Mapped[datetime]


class PointTotal(Base):
    """The sum of a member's ledger entries, written by the same statement as each entry."""

    __tablename__ = "point_totals"
    __table_args__ = (
        Index("ix_point_totals_rank", "period", desc("points"), "reached_at", "member_id"),
        # PostgreSQL deduplicates equal keys, so it counts higher totals twice as fast here.
        Index(None, "period", "points"),
    )

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    # A season, or ALL_TIME_PERIOD.
    period: Mapped[str] = mapped_column(primary_key=True)
    points: Mapped[int]
    # When `points` last changed.
    reached_at: Mapped[datetime]


class MemberBadge(Base):
    __tablename__ = "member_badges"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    code: Mapped[BadgeCode] = mapped_column(primary_key=True)
    earned_at: Mapped[datetime]
