from centroid.core.errors import ApiError


class UploadsNotOpenError(ApiError):
    status_code = 409
    code = "uploads_not_open"
    message = "You can add photos once the event starts."


class UploadsClosedError(ApiError):
    status_code = 410
    code = "uploads_closed"
    message = "This event no longer takes photos."


class PhotoLimitError(ApiError):
    status_code = 409
    code = "photo_limit_reached"
    message = "You've added 100 photos to this event, which is the limit."


class NotUploaderError(ApiError):
    status_code = 403
    code = "not_uploader"
    message = "You can only delete your own photos."
