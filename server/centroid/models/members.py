import secrets
from datetime import datetime
from enum import StrEnum

from sqlalchemy import ColumnElement, Computed, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.ext.hybrid import hybrid_property
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, MemberId, PrimaryKey

PROFILE_PHOTO_PATH = "/profile-photos/"


def generate_qr_token() -> str:
    """Return 32 random URL-safe characters."""
    return secrets.token_urlsafe(24)


class MemberStatus(StrEnum):
    """A deleted member has no row, and so no status."""

    ACTIVE = "active"
    SUSPENDED = "suspended"


def _build_search_indexes(column_name: str) -> tuple[Index, Index]:
    """Return a trigram index, and an index for the words that are too short to have a trigram."""
    return (
        Index(
            f"ix_members_{column_name}_trigrams",
            column_name,
            postgresql_using="gin",
            postgresql_ops={column_name: "gin_trgm_ops"},
            # A pending list would have to be scanned by every search.
            postgresql_with={"fastupdate": "off"},
        ),
        Index(
            f"ix_members_{column_name}_short_substrings",
            text(f"list_short_substrings({column_name})"),
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        Index(None, "profile_completed_at", "id"),
        Index("ix_members_suspended", "id", postgresql_where=text("status = 'suspended'")),
        *_build_search_indexes("search_name"),
        *_build_search_indexes("search_company"),
        *_build_search_indexes("search_interests"),
    )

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

    search_name: Mapped[str] = mapped_column(
        Computed("normalize_search_text(name)", persisted=True), deferred=True
    )
    search_company: Mapped[str] = mapped_column(
        Computed("normalize_search_text(coalesce(company, ''))", persisted=True), deferred=True
    )
    search_interests: Mapped[str] = mapped_column(
        Computed("normalize_search_tags(interests)", persisted=True), deferred=True
    )

    @hybrid_property
    def photo_url(self) -> str | None:
        return PROFILE_PHOTO_PATH + self.photo_key if self.photo_key else None

    @photo_url.inplace.expression
    @classmethod
    def _select_photo_url(cls) -> ColumnElement[str | None]:
        return (PROFILE_PHOTO_PATH + cls.photo_key).label("photo_url")


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[MemberId] = mapped_column(primary_key=True)
    blocked_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[datetime]
