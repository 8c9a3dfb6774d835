from sqlalchemy import and_, or_

from centroid.core.database import NOW
from centroid.models.events import Event

IS_REGISTRATION_OPEN = and_(
    ~Event.is_cancelled,
    Event.ends_at > NOW,
    or_(Event.sales_start_at.is_(None), Event.sales_start_at <= NOW),
    or_(Event.sales_end_at.is_(None), Event.sales_end_at > NOW),
).label("is_registration_open")
