from fastapi import Response

# A storage key's content never changes. The lifetime bounds how long a device that has already
# loaded a photo can show it after its removal.
CACHE_MAX_AGE_SECONDS = 24 * 60 * 60


class JpegResponse(Response):
    """A JPEG that the requesting device may cache and a shared proxy may not."""

    media_type = "image/jpeg"

    def __init__(self, content: bytes, status_code: int = 200) -> None:
        headers = {
            "Cache-Control": f"private, max-age={CACHE_MAX_AGE_SECONDS}, immutable",
            "Vary": "Authorization",
            "X-Content-Type-Options": "nosniff",
        }
        super().__init__(content, status_code, headers)
