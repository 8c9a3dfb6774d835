"""JSON logs that hold no token, code, email address or note."""

import logging
import sys
import time
import uuid
from typing import Any

import structlog
from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.tracebacks import ExceptionDictTransformer
from structlog.typing import ExcInfo, Processor

logger = structlog.get_logger()


def describe_exception(exc_info: ExcInfo) -> list[dict[str, Any]]:
    """Return types and frames only: the messages of library errors quote the rejected input."""
    return [
        {
            "type": stack["exc_type"],
            "frames": [f"{frame['filename']}:{frame['lineno']}" for frame in stack["frames"]],
        }
        for stack in ExceptionDictTransformer(show_locals=False)(exc_info)
    ]


def configure_logging() -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.ExceptionRenderer(describe_exception),
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*processors, renderer],
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(processor=renderer, foreign_pre_chain=processors)
    )
    # Below WARNING, uvicorn and httpx log URLs, whose queries hold tokens and email addresses.
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)


class RequestLogMiddleware:
    """Gives each request an id and logs its route template, never its URL."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)
        request_id = uuid.uuid4().hex
        structlog.contextvars.bind_contextvars(request_id=request_id)
        status_code = 500
        start_time = time.perf_counter()

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                MutableHeaders(scope=message).append("X-Request-ID", request_id)
            await send(message)

        try:
            return await self.app(scope, receive, send_with_request_id)
        finally:
            logger.info(
                "request",
                method=scope["method"],
                route=scope["route"].path if "route" in scope else None,
                status=status_code,
                duration_ms=round((time.perf_counter() - start_time) * 1000, 1),
            )
