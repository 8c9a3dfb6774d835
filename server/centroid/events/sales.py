from datetime import datetime
from typing import Any

from sqlalchemy import Row

from centroid.models.events import Event


def is_registration_open(event: Event | Row[*tuple[Any, ...]], now: datetime) -> bool:
    """`event` is a model or a row that holds the columns read here."""
    return (
        not event.is_cancelled
        and now < event.ends_at
        and (event.sales_start_at is None or event.sales_start_at <= now)
        and (event.sales_end_at is None or now < event.sales_end_at)
    )
