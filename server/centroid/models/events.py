from datetime import datetime, timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, false, true
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, PrimaryKey

LIVE_WINDOW_MARGIN = timedelta(minutes=60)
UPLOAD_WINDOW_AFTER_END = timedelta(days=7)


class EventType(StrEnum):
    TALK = "talk"
    WORKSHOP = "workshop"
    SOCIAL = "social"


class Event(Base):
    __tablename__ = "events"

    id: Mapped[PrimaryKey]
    external_id: Mapped[str] = mapped_column(unique=True)
    type: Mapped[EventType]
    title: Mapped[str]
    description: Mapped[str]
    venue_name: Mapped[str]
    venue_address: Mapped[str]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    starts_at: Mapped[datetime] = mapped_column(index=True)
    ends_at: Mapped[datetime] = mapped_column(index=True)
    time_zone: Mapped[str]
    is_cancelled: Mapped[bool] = mapped_column(default=False)
    is_public: Mapped[bool] = mapped_column(server_default=true())
    sales_start_at: Mapped[datetime | None]
    sales_end_at: Mapped[datetime | None]
    # An estimate for display; the booking platform decides capacity. None is unlimited.
    spots_left: Mapped[int | None]
    # Registered active members. `events.attendance` maintains it, so that lists need not count.
    attendee_count: Mapped[int] = mapped_column(default=0)
    # Whether the bookings made before the event was first synced have been mirrored.
    are_bookings_imported: Mapped[bool] = mapped_column(server_default=false())

    @property
    def uploads_close_at(self) -> datetime:
        return self.ends_at + UPLOAD_WINDOW_AFTER_END


class Speaker(Base):
    __tablename__ = "speakers"

    event_id: Mapped[EventId] = mapped_column(primary_key=True)
    position: Mapped[int] = mapped_column(primary_key=True)
    name: Mapped[str]
    title: Mapped[str | None]
    # The sync resolves the speaker's email address to this id and does not store the address.
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
