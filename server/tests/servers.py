"""Real servers on the loopback interface, for what the ASGI transport cannot test."""

import asyncio
import socket
from contextlib import asynccontextmanager

import uvicorn


@asynccontextmanager
async def serve_app(app):
    """Run `app` with its lifespan in this event loop, and yield its port."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        server = uvicorn.Server(uvicorn.Config(app, log_config=None))
        task = asyncio.create_task(server.serve([listener]))
        try:
            yield listener.getsockname()[1]
        finally:
            server.should_exit = True
            await task


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


async def wait_until(get_result, timeout_seconds=60):
    """Poll the coroutine function `get_result` and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while not (result := await get_result()):  # noqa: ASYNC110 (the state is in another process)
            await asyncio.sleep(0.05)
    return result
