from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from centroid.core.schemas import ApiSchema
from centroid.members.summary import MemberSummary
from centroid.models.events import EventType
from centroid.models.registrations import RegistrationState


class EventScope(StrEnum):
    UPCOMING = "upcoming"
    REGISTERED = "registered"
    PAST = "past"


class EventStatus(StrEnum):
    SCHEDULED = "scheduled"
    CANCELLED = "cancelled"
    PAST = "past"


class AttendeeAvatar(ApiSchema):
    id: UUID
    name: str
    photo_url: str | None


class EventSummary(ApiSchema):
    id: UUID
    type: EventType
    title: str
    status: EventStatus = Field(description="`past` from `liveUntil` on, unless cancelled.")
    starts_at: datetime
    ends_at: datetime
    time_zone: str
    venue_name: str = Field(description="Empty when the event has no location.")
    venue_address: str
    lat: float | None
    lng: float | None
    live_from: datetime
    live_until: datetime
    uploads_open_at: datetime
    uploads_close_at: datetime
    attendee_count: int
    attendee_avatars: list[AttendeeAvatar]
    spots_left: int | None = Field(description="An estimate; null is unlimited.")
    is_registration_open: bool
    registration_opens_at: datetime | None
    registration_state: RegistrationState | None
    is_checked_in: bool
    has_availability_alert: bool


class EventSpeaker(ApiSchema):
    name: str
    title: str | None
    member: MemberSummary | None = Field(description="Null unless the viewer may see the member.")


class EventDetail(EventSummary):
    description: str = Field(description="Markdown.")
    speakers: list[EventSpeaker]
