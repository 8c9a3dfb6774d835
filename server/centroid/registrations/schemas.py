from centroid.core.schemas import ApiSchema
from centroid.members.summary import MemberSummary
from centroid.models.registrations import RegistrationState


class RegistrationResult(ApiSchema):
    state: RegistrationState


class Attendee(MemberSummary):
    is_saved: bool
