from datetime import datetime
from typing import Literal

from centroid.core.schemas import ApiSchema


class CommunityConfig(ApiSchema):
    community_name: str
    time_zone: str
    contact_email: str
    privacy_url: str
    conduct_url: str
    is_google_sign_in_enabled: bool


class Health(ApiSchema):
    status: Literal["ok"]


class ServerStatus(ApiSchema):
    last_synced_at: datetime | None
    # The error of the latest sync, if it failed.
    sync_error: str | None
    stuck_booking_count: int
    failed_delivery_count: int
