from centroid.core.errors import NotFoundError


class MemberNotFoundError(NotFoundError):
    """Also raised for a member whom the viewer may not see, so that the two look alike."""

    code = "member_not_found"
    message = "This member is no longer available."
