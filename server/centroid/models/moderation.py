from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from centroid.models.base import Base, MemberId, PrimaryKey


class ReportTargetType(StrEnum):
    MEMBER = "member"
    PHOTO = "photo"


class ReportReason(StrEnum):
    SPAM = "spam"
    HARASSMENT = "harassment"
    INAPPROPRIATE = "inappropriate"
    OTHER = "other"


class ReportState(StrEnum):
    OPEN = "open"
    ACTIONED = "actioned"
    DISMISSED = "dismissed"


class ModerationActionKind(StrEnum):
    REMOVE_PHOTO = "remove_photo"
    REMOVE_PROFILE_PHOTO = "remove_profile_photo"
    SUSPEND_MEMBER = "suspend_member"
    REINSTATE_MEMBER = "reinstate_member"
    DISMISS_REPORT = "dismiss_report"


IS_OPEN_REPORT = text("state = 'open'")


class Report(Base):
    __tablename__ = "reports"
    __table_args__ = (
        Index(None, "target_id", "reporter_id", unique=True, postgresql_where=IS_OPEN_REPORT),
        Index(None, "state", "created_at", "id"),
    )

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[MemberId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    # The target itself, or the uploader of the target photo.
    reported_member_id: Mapped[MemberId] = mapped_column(index=True)
    reason: Mapped[ReportReason]
    text: Mapped[str | None]
    state: Mapped[ReportState] = mapped_column(default=ReportState.OPEN)
    created_at: Mapped[datetime]


class ModerationAction(Base):
    """An entry of the audit log. It outlives the accounts that it names."""

    __tablename__ = "moderation_actions"
    __table_args__ = (Index(None, "created_at", "id"),)

    id: Mapped[PrimaryKey]
    kind: Mapped[ModerationActionKind]
    organizer_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("members.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]
