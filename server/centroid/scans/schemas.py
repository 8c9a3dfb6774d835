from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from centroid.core.schemas import ApiSchema
from centroid.core.text import Trimmed
from centroid.members.summary import MemberSummary


class ScanRequest(ApiSchema):
    qr_token: Annotated[str, Field(min_length=1, max_length=200), Trimmed]


class ScanOutcome(StrEnum):
    CHECKED_IN = "checked_in"
    ALREADY_CHECKED_IN = "already_checked_in"
    SAVED_ONLY = "saved_only"


class ScanEvent(ApiSchema):
    id: UUID
    title: str
    is_scanner_registered: bool
    is_scanned_member_registered: bool
    is_registration_open: bool


class ScanResult(ApiSchema):
    """With `saved_only`, `event` is a live event that one of the two is not registered for."""

    outcome: ScanOutcome
    member: MemberSummary
    event: ScanEvent | None
    # The scanner's own points.
    points_awarded: int
