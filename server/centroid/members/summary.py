from uuid import UUID

from centroid.core.pagination import AnyRow
from centroid.core.schemas import ApiSchema
from centroid.models.members import Member

MEMBER_SUMMARY_COLUMNS = (Member.id, Member.name, Member.role, Member.company, Member.photo_key)


class MemberSummary(ApiSchema):
    """What a list shows of another member."""

    id: UUID
    name: str
    role: str | None
    company: str | None
    photo_url: str | None


def build_profile_photo_url(photo_key: str | None) -> str | None:
    return f"/profile-photos/{photo_key}" if photo_key else None


def build_member_summary(member: Member | AnyRow) -> MemberSummary:
    """Convert a model, or a row that holds `MEMBER_SUMMARY_COLUMNS`."""
    return MemberSummary(
        id=member.id,
        name=member.name,
        role=member.role,
        company=member.company,
        photo_url=build_profile_photo_url(member.photo_key),
    )
