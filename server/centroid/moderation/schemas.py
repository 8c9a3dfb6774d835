from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from centroid.core.schemas import ApiSchema
from centroid.core.text import Trimmed
from centroid.members.summary import MemberSummary
from centroid.models.moderation import ModerationActionKind, ReportReason, ReportTargetType


class ReportRequest(ApiSchema):
    target_type: ReportTargetType
    target_id: UUID
    reason: ReportReason
    text: Annotated[str, Field(max_length=500), Trimmed] | None = None


class CreatedReport(ApiSchema):
    id: UUID


class ReportedMember(MemberSummary):
    interests: list[str]
    link_url: str | None
    is_organizer: bool
    is_suspended: bool


class ReportedPhoto(ApiSchema):
    id: UUID
    url: str
    width: int
    height: int
    event_title: str


class QueuedReport(ApiSchema):
    """`member` is the target or its uploader. `photo` is null once the uploader deleted it."""

    id: UUID
    target_type: ReportTargetType
    reason: ReportReason
    text: str | None
    # Null when the report is about the organizer who reads it.
    reporter_name: str | None
    member: ReportedMember
    photo: ReportedPhoto | None
    created_at: datetime


class SuspendedMember(ApiSchema):
    member: MemberSummary
    suspended_at: datetime | None
    suspended_by_name: str | None


class AuditEntry(ApiSchema):
    """A name is null once that account is deleted."""

    id: UUID
    kind: ModerationActionKind
    organizer_name: str | None
    member_name: str | None
    created_at: datetime
