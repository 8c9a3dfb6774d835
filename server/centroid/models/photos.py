from datetime import datetime
from enum import StrEnum

from sqlalchemy import Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, EventId, MemberId, PrimaryKey


class PhotoState(StrEnum):
    """A photo has no row while it uploads: the row is inserted once its files are on disk."""

    VISIBLE = "visible"
    # The files are deleted. The row stays, so that a late retry cannot restore the photo.
    REMOVED = "removed"


class Photo(Base):
    __tablename__ = "photos"
    __table_args__ = (
        UniqueConstraint("uploader_id", "event_id", "upload_id"),
        Index(None, "event_id", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    event_id: Mapped[EventId]
    uploader_id: Mapped[MemberId]
    # The client's idempotency key.
    upload_id: Mapped[str | None]
    storage_key: Mapped[str] = mapped_column(unique=True)
    width: Mapped[int]
    height: Mapped[int]
    state: Mapped[PhotoState] = mapped_column(default=PhotoState.VISIBLE)
    created_at: Mapped[datetime]


class OrphanCandidate(Base):
    """A storage key whose files a crash may have left without a row that refers to them."""

    __tablename__ = "orphan_candidates"

    id: Mapped[PrimaryKey]
    storage_key: Mapped[str]
    created_at: Mapped[datetime]
