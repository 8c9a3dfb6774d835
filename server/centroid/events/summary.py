"""The single statement behind `EventSummary`, built once because `GET /events` is so frequent."""

from datetime import datetime

from sqlalchemy import JSON, and_, exists, func, literal_column, select
from sqlalchemy.orm import aliased

from centroid.core.records import Record
from centroid.events.sales import IS_REGISTRATION_OPEN
from centroid.events.schemas import EventStatus
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.events import LIVE_WINDOW_MARGIN, UPLOAD_WINDOW_AFTER_END, Event
from centroid.models.members import Member
from centroid.models.points import CheckIn
from centroid.models.registrations import AvailabilityAlert, Registration, RegistrationState

AVATAR_COUNT = 4

OwnRegistration = aliased(Registration, name="own_registration")

AVATARS = (
    select(Member.id, Member.name, Member.photo_url)
    .join_from(Registration, Member)
    .where(
        Registration.event_id == Event.id,
        Registration.state == RegistrationState.REGISTERED,
        is_listed_for(VIEWER_ID),
    )
    .order_by(Registration.registered_at, Registration.member_id)
    # A constant limit lets PostgreSQL reuse one plan that stops after the first index entries.
    .limit(literal_column(str(AVATAR_COUNT)))
    .correlate(Event)
    .subquery("avatar")
)

EVENT_SUMMARIES = select(
    Event.id,
    Event.type,
    Event.title,
    Event.starts_at,
    Event.ends_at,
    Event.time_zone,
    Event.venue_name,
    Event.venue_address,
    Event.lat,
    Event.lng,
    Event.is_cancelled,
    Event.sales_start_at.label("registration_opens_at"),
    IS_REGISTRATION_OPEN,
    Event.attendee_count,
    Event.spots_left,
    OwnRegistration.state.label("registration_state"),
    exists()
    .where(CheckIn.event_id == Event.id, CheckIn.member_id == VIEWER_ID)
    .label("is_checked_in"),
    exists()
    .where(AvailabilityAlert.event_id == Event.id, AvailabilityAlert.member_id == VIEWER_ID)
    .label("has_availability_alert"),
    func.to_json(func.array(select(AVATARS.table_valued()).scalar_subquery()), type_=JSON).label(
        "attendee_avatars"
    ),
).outerjoin(
    OwnRegistration,
    and_(OwnRegistration.event_id == Event.id, OwnRegistration.member_id == VIEWER_ID),
)


def add_derived_fields(record: Record, now: datetime) -> Record:
    """Complete a record of `EVENT_SUMMARIES` with the remaining fields of `EventSummary`."""
    live_until = record["ends_at"] + LIVE_WINDOW_MARGIN
    return record | {
        "status": _get_status(record["is_cancelled"], live_until, now),
        "live_from": record["starts_at"] - LIVE_WINDOW_MARGIN,
        "live_until": live_until,
        "uploads_open_at": record["starts_at"],
        "uploads_close_at": record["ends_at"] + UPLOAD_WINDOW_AFTER_END,
    }


def _get_status(is_cancelled: bool, live_until: datetime, now: datetime) -> EventStatus:
    if is_cancelled:
        return EventStatus.CANCELLED
    return EventStatus.PAST if now > live_until else EventStatus.SCHEDULED
