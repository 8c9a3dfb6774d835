from datetime import datetime
from uuid import UUID

from centroid.core.schemas import ApiSchema
from centroid.members.summary import MemberSummary


class EventPhoto(ApiSchema):
    id: UUID
    event_id: UUID
    storage_key: str
    # Relative to the API's address; accepts `?size=`.
    url: str
    width: int
    height: int
    uploader: MemberSummary
    created_at: datetime


class UploadedPhoto(EventPhoto):
    points_awarded: int
