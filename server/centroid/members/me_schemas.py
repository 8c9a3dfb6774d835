from typing import Annotated

from pydantic import Field

from centroid.core.schemas import ApiSchema
from centroid.members.profile_fields import BlankAsNone, Interests, Link, Name, RoleOrCompany
from centroid.members.schemas import MemberDetails


class Me(MemberDetails):
    """The signed-in member. No other schema holds `email` or `qrToken`."""

    email: str
    qr_token: str
    points: int
    is_organizer: bool
    is_profile_complete: bool
    hidden_from_lists: bool
    reminders_enabled: bool
    news_enabled: bool


class MeUpdate(ApiSchema):
    """An absent field keeps its value. Null or blank text clears `role`, `company` or `linkUrl`."""

    # The defaults only make the fields optional: they are never stored.
    name: Name = Field(default_factory=str)
    role: Annotated[RoleOrCompany | None, BlankAsNone] = None
    company: Annotated[RoleOrCompany | None, BlankAsNone] = None
    interests: Interests = Field(default_factory=list)
    link_url: Annotated[Link | None, BlankAsNone] = None
    hidden_from_lists: bool = Field(default_factory=bool)
    reminders_enabled: bool = Field(default_factory=bool)
    news_enabled: bool = Field(default_factory=bool)
