from datetime import datetime
from enum import StrEnum
from uuid import UUID

from centroid.core.pagination import Page
from centroid.core.schemas import ApiSchema
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, MemberSummary
from centroid.models.events import Event, EventType
from centroid.models.members import Member
from centroid.models.saved_people import SaveSource

MEMBER_DETAILS_COLUMNS = (*MEMBER_SUMMARY_COLUMNS, Member.interests, Member.link_url)
EVENT_REFERENCE_COLUMNS = (
    Event.id,
    Event.type,
    Event.title,
    Event.starts_at,
    Event.ends_at,
    Event.time_zone,
)


class MemberDetails(MemberSummary):
    """Everything that a member chose to show to others."""

    interests: list[str]
    link_url: str | None


class EventReference(ApiSchema):
    id: UUID
    type: EventType
    title: str
    starts_at: datetime
    ends_at: datetime
    time_zone: str


class SavedEntry(ApiSchema):
    """What the viewer keeps about a member whom they saved."""

    note: str
    version: int
    source: SaveSource
    # Where the two met.
    event: EventReference | None
    saved_at: datetime
    updated_at: datetime


class MemberProfile(MemberDetails):
    shared_events: list[EventReference]
    saved_entry: SavedEntry | None


class SearchGroup(StrEnum):
    NAME = "name"
    COMPANY = "company"
    INTEREST = "interest"


class MemberSearchResults(ApiSchema):
    by_name: Page[MemberSummary]
    by_company: Page[MemberSummary]
    by_interest: Page[MemberSummary]


class MemberDiscovery(ApiSchema):
    popular_interests: list[str]
    new_members: list[MemberSummary]
