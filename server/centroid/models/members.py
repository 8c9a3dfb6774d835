import secrets
from datetime import datetime
from enum import StrEnum

from sqlalchemy import Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, MemberId, PrimaryKey


def generate_qr_token() -> str:
    """Return 32 random URL-safe characters."""
    return secrets.token_urlsafe(24)


class MemberStatus(StrEnum):
    """A deleted member has no row, and so no status."""

    ACTIVE = "active"
    SUSPENDED = "suspended"


class Member(Base):
    __tablename__ = "members"

    id: Mapped[PrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    status: Mapped[MemberStatus] = mapped_column(default=MemberStatus.ACTIVE)
    is_organizer: Mapped[bool] = mapped_column(default=False)
    qr_token: Mapped[str] = mapped_column(unique=True, default=generate_qr_token)
    created_at: Mapped[datetime]

    name: Mapped[str] = mapped_column(default="")
    role: Mapped[str | None]
    company: Mapped[str | None]
    interests: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    link_url: Mapped[str | None]
    photo_key: Mapped[str | None] = mapped_column(unique=True)
    profile_completed_at: Mapped[datetime | None]

    hidden_from_lists: Mapped[bool] = mapped_column(default=False)
    reminders_enabled: Mapped[bool] = mapped_column(default=True)
    news_enabled: Mapped[bool] = mapped_column(default=True)


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[MemberId] = mapped_column(primary_key=True)
    blocked_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
