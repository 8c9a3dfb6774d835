from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId


class SaveSource(StrEnum):
    MANUAL = "manual"
    SCAN = "scan"


class SavedPerson(Base):
    __tablename__ = "saved_people"

    owner_id: Mapped[MemberId] = mapped_column(primary_key=True)
    saved_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    note: Mapped[str] = mapped_column(default="")
    version: Mapped[int] = mapped_column(default=0)
    source: Mapped[SaveSource]
    event_id: Mapped[EventId | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
