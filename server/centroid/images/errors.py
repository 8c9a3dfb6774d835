from centroid.core.errors import ApiError


class UnsupportedImageError(ApiError):
    status_code = 415
    code = "unsupported_image"
    message = "That file isn't a photo we can read. Use a JPEG or PNG."


class ImageTooLargeError(ApiError):
    status_code = 413
    code = "image_too_large"
    message = "That photo is too large. Choose a smaller one."


class PhotoNotFoundError(ApiError):
    status_code = 404
    code = "photo_not_found"
    message = "This photo is no longer available."
