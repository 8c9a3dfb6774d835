from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId, PrimaryKey


class RegistrationState(StrEnum):
    PENDING = "pending"
    REGISTERED = "registered"
    FAILED = "failed"
    CANCELLED = "cancelled"


class Registration(Base):
    __tablename__ = "registrations"
    __table_args__ = (UniqueConstraint("event_id", "member_id"),)

    id: Mapped[PrimaryKey]
    event_id: Mapped[EventId]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    external_guest_id: Mapped[str | None]
    state: Mapped[RegistrationState]
    created_at: Mapped[datetime]
    # When the state last became REGISTERED. Reminders that were due earlier are skipped.
    registered_at: Mapped[datetime | None]
