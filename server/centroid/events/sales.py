from datetime import datetime

from centroid.core.pagination import AnyRow
from centroid.models.events import Event


def is_registration_open(event: Event | AnyRow, now: datetime) -> bool:
    """Return whether `event`, a model or a row with the columns read here, takes bookings."""
    return (
        not event.is_cancelled
        and now < event.ends_at
        and (event.sales_start_at is None or event.sales_start_at <= now)
        and (event.sales_end_at is None or now < event.sales_end_at)
    )
