from uuid import UUID

from centroid.core.schemas import ApiSchema
from centroid.models.members import Member

MEMBER_SUMMARY_COLUMNS = (Member.id, Member.name, Member.role, Member.company, Member.photo_url)


class MemberSummary(ApiSchema):
    """What a list shows of another member."""

    id: UUID
    name: str
    role: str | None
    company: str | None
    photo_url: str | None
