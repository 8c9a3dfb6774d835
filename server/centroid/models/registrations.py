from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId, PrimaryKey


class RegistrationState(StrEnum):
    PENDING = "pending"
    REGISTERED = "registered"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Registration(Base):
    __tablename__ = "registrations"
    __table_args__ = (
        UniqueConstraint("member_id", "event_id"),
        Index(None, "event_id", "state", "registered_at", "member_id"),
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[EventId]
    member_id: Mapped[MemberId]
    # The platform's booking id. While PENDING or FAILED, the booking may or may not exist.
    external_guest_id: Mapped[str | None] = mapped_column(index=True)
    state: Mapped[RegistrationState]
    created_at: Mapped[datetime]
    # When the state last became PENDING.
    requested_at: Mapped[datetime | None]
    # When the state last became REGISTERED. Reminders that were due earlier are skipped.
    registered_at: Mapped[datetime | None]
    # Set only while PENDING: when a job may take over the booking.
    next_attempt_at: Mapped[datetime | None] = mapped_column(index=True)


class DuplicateBooking(Base):
    """A further booking that a registered member holds for the same event."""

    __tablename__ = "duplicate_bookings"

    booking_id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[EventId] = mapped_column(primary_key=True)
    registration_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrations.id", ondelete="CASCADE"), index=True
    )


class BookingCancellation(Base):
    """A cancellation for the platform. It names no member, so that it can outlive a deletion.

    The row remains for a while after delivery, so that a stale copy of the booking is recognised.
    """

    __tablename__ = "booking_cancellations"

    booking_id: Mapped[str] = mapped_column(primary_key=True)
    event_id: Mapped[EventId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime]
    delivered_at: Mapped[datetime | None]


class AvailabilityAlert(Base):
    __tablename__ = "availability_alerts"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    event_id: Mapped[EventId] = mapped_column(primary_key=True, index=True)


class BookingImport(Base):
    """A member whose existing bookings have yet to be looked up on the platform."""

    __tablename__ = "booking_imports"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    created_at: Mapped[datetime]


class SyncCursor(Base):
    """The position up to which a change feed of the platform has been applied."""

    __tablename__ = "sync_cursors"

    feed_name: Mapped[str] = mapped_column(primary_key=True)
    modified_since: Mapped[datetime]
