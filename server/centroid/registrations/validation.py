from datetime import datetime

from centroid.events.sales import is_registration_open
from centroid.models.events import Event
from centroid.registrations.errors import (
    EventCancelledError,
    EventEndedError,
    RegistrationClosedError,
)


def check_registration_open(event: Event, now: datetime) -> None:
    if event.is_cancelled:
        raise EventCancelledError
    if event.ends_at <= now:
        raise EventEndedError
    if not is_registration_open(event, now):
        raise RegistrationClosedError
