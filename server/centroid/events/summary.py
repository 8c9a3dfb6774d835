"""The single statement behind `EventSummary`, built once because `GET /events` is so frequent."""

from datetime import datetime
from typing import Any

from sqlalchemy import JSON, and_, exists, func, literal_column, select
from sqlalchemy.orm import aliased

from centroid.core.pagination import AnyRow
from centroid.events.sales import is_registration_open
from centroid.events.schemas import EventStatus
from centroid.members.summary import build_profile_photo_url
from centroid.members.visibility import VIEWER_ID, is_listed_for
from centroid.models.events import LIVE_WINDOW_MARGIN, UPLOAD_WINDOW_AFTER_END, Event
from centroid.models.members import Member
from centroid.models.points import CheckIn
from centroid.models.registrations import AvailabilityAlert, Registration, RegistrationState

AVATAR_COUNT = 4

OwnRegistration = aliased(Registration, name="own_registration")

AVATARS = (
    select(func.json_build_array(Member.id, Member.name, Member.photo_key))
    .join_from(Registration, Member)
    .where(
        Registration.event_id == Event.id,
        Registration.state == RegistrationState.REGISTERED,
        is_listed_for(VIEWER_ID),
    )
    .order_by(Registration.registered_at, Registration.member_id)
    # A constant limit lets PostgreSQL reuse one plan that stops after the first index entries.
    .limit(literal_column(str(AVATAR_COUNT)))
    .scalar_subquery()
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
    Event.sales_start_at,
    Event.sales_end_at,
    Event.attendee_count,
    Event.spots_left,
    OwnRegistration.state.label("registration_state"),
    exists()
    .where(CheckIn.event_id == Event.id, CheckIn.member_id == VIEWER_ID)
    .label("is_checked_in"),
    exists()
    .where(AvailabilityAlert.event_id == Event.id, AvailabilityAlert.member_id == VIEWER_ID)
    .label("has_availability_alert"),
    func.to_json(func.array(AVATARS), type_=JSON).label("avatars"),
).outerjoin(
    OwnRegistration,
    and_(OwnRegistration.event_id == Event.id, OwnRegistration.member_id == VIEWER_ID),
)
# Zipping with these is several times faster than `Row._asdict`.
SUMMARY_COLUMN_NAMES = EVENT_SUMMARIES.selected_columns.keys()


def build_summary_fields(row: AnyRow, now: datetime) -> dict[str, Any]:
    """Return the columns of an `EVENT_SUMMARIES` row plus the derived fields of `EventSummary`."""
    live_until = row.ends_at + LIVE_WINDOW_MARGIN
    return dict(zip(SUMMARY_COLUMN_NAMES, row, strict=False)) | {
        "status": _get_status(row.is_cancelled, live_until, now),
        "live_from": row.starts_at - LIVE_WINDOW_MARGIN,
        "live_until": live_until,
        "uploads_open_at": row.starts_at,
        "uploads_close_at": row.ends_at + UPLOAD_WINDOW_AFTER_END,
        "is_registration_open": is_registration_open(row, now),
        "registration_opens_at": row.sales_start_at,
        "attendee_avatars": [
            {"id": member_id, "name": name, "photo_url": build_profile_photo_url(photo_key)}
            for member_id, name, photo_key in row.avatars
        ],
    }


def _get_status(is_cancelled: bool, live_until: datetime, now: datetime) -> EventStatus:
    if is_cancelled:
        return EventStatus.CANCELLED
    return EventStatus.PAST if now > live_until else EventStatus.SCHEDULED
