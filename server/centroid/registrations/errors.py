from centroid.core.errors import ApiError


class EventFullError(ApiError):
    status_code = 409
    code = "event_full"
    message = "Event is full."


class BookingFailedError(ApiError):
    status_code = 502
    code = "booking_failed"
    message = "Couldn't book your spot, try again."


class EventCancelledError(ApiError):
    status_code = 410
    code = "event_cancelled"
    message = "This event was cancelled."


class EventEndedError(ApiError):
    status_code = 410
    code = "event_ended"
    message = "This event has ended."


class RegistrationClosedError(ApiError):
    status_code = 410
    code = "registration_closed"
    message = "Registration isn't open."
