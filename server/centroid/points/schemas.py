from datetime import datetime
from enum import StrEnum
from uuid import UUID

from centroid.core.schemas import ApiSchema
from centroid.members.summary import MemberSummary
from centroid.models.points import BadgeCode


class LeaderboardPeriod(StrEnum):
    SEASON = "season"
    ALL_TIME = "all_time"


class LeaderboardEntry(ApiSchema):
    rank: int
    member: MemberSummary
    points: int


class Leaderboard(ApiSchema):
    items: list[LeaderboardEntry]
    # None while the viewer has no points in the period.
    viewer_entry: LeaderboardEntry | None


class BadgeProgress(ApiSchema):
    code: BadgeCode
    title: str
    # Equal to `threshold` once the badge is earned.
    progress: int
    threshold: int
    earned_at: datetime | None


class LatestCheckIn(ApiSchema):
    id: UUID
    event_id: UUID
    event_title: str
    points: int
    created_at: datetime


class MemberProgress(ApiSchema):
    points: int
    # The all-time rank; None at zero points.
    rank: int | None
    check_in_count: int
    badges: list[BadgeProgress]
    latest_check_in: LatestCheckIn | None
