from typing import Annotated
from uuid import UUID

from pydantic import AwareDatetime, Field

from centroid.core.schemas import ApiSchema
from centroid.core.text import Verbatim
from centroid.members.schemas import MemberDetails, SavedEntry
from centroid.models.saved_people import SaveSource

Note = Annotated[str, Field(max_length=2000), Verbatim]


class SavedPerson(SavedEntry):
    member: MemberDetails


class SavedPersonUpdate(ApiSchema):
    """Without `baseVersion` this saves the member. With it, it only edits an existing entry."""

    note: Note | None = None
    base_version: int | None = None


class SavedPersonBackup(ApiSchema):
    """An entry as it was before it was unsaved."""

    note: Note
    source: SaveSource
    event_id: UUID | None
    saved_at: AwareDatetime
