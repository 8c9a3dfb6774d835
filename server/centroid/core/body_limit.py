from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_JSON_BYTES = 64 * 1024
MAX_UPLOAD_BYTES = 10 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


def _get_body_limit(scope: Scope) -> int:
    is_upload = scope["path"].endswith(("/photos", "/me/photo"))
    return MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES


class BodyLimitMiddleware:
    """Answers 413 before reading a body that is declared too large, or as it streams in.

    Starlette's own limiter answers in plain text, which clients could not branch on.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        received_bytes = 0

        def check_size(byte_count: int) -> None:
            if byte_count > _get_body_limit(scope):
                raise HTTPException(413, "That's too large to send.")

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            check_size(int(Headers(scope=scope).get("content-length", 0)))
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_size(received_bytes)
            return message

        return await self.app(scope, receive_within_limit, send)
