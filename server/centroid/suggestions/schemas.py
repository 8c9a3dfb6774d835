from centroid.core.schemas import ApiSchema
from centroid.members.schemas import EventReference
from centroid.members.summary import MemberSummary


class Suggestion(ApiSchema):
    member: MemberSummary
    # Rarest first.
    shared_interests: list[str]


class Suggestions(ApiSchema):
    items: list[Suggestion]


class NextEventSuggestions(Suggestions):
    event: EventReference | None
