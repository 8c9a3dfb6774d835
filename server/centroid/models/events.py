from datetime import datetime, timedelta
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, PrimaryKey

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
    attendee_count: Mapped[int] = mapped_column(default=0)

    @property
    def uploads_close_at(self) -> datetime:
        return self.ends_at + UPLOAD_WINDOW_AFTER_END
