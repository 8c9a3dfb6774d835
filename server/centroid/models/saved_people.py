from datetime import datetime
from enum import StrEnum

from sqlalchemy import BigInteger, Identity, Index
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId


class SaveSource(StrEnum):
    MANUAL = "manual"
    SCAN = "scan"


class SavedPerson(Base):
    __tablename__ = "saved_people"
    __table_args__ = (Index(None, "owner_id", "created_at", "saved_id"),)

    owner_id: Mapped[MemberId] = mapped_column(primary_key=True)
    saved_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    note: Mapped[str] = mapped_column(default="")
    # Drawn from a sequence at each edit. A counter would restart when a person is saved again,
    # and a stale device could then overwrite the new note.
    version: Mapped[int] = mapped_column(BigInteger, Identity())
    source: Mapped[SaveSource]
    event_id: Mapped[EventId | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
