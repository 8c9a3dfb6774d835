"""Feeds the hub with what any server process publishes."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI

from centroid.core.connections import open_unpooled_connection
from centroid.realtime.hub import Hub
from centroid.realtime.messages import Envelope
from centroid.realtime.publishing import CHANNEL

RECONNECT_DELAY_SECONDS = 1

logger = structlog.get_logger()


async def _forward_notifications(database_url: str, hub: Hub) -> None:
    async with await open_unpooled_connection(database_url) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        hub.is_listening.set()
        async for notification in connection.notifies():
            hub.dispatch_envelope(Envelope.model_validate_json(notification.payload))


async def _listen_forever(database_url: str, hub: Hub) -> None:
    while True:
        try:
            await _forward_notifications(database_url, hub)
        except Exception:
            logger.exception("realtime_listener_failed")
        # Messages are lost while disconnected. An app catches up when it reconnects its socket.
        hub.is_listening.clear()
        hub.close_all_sockets()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


@asynccontextmanager
async def run_listener(app: FastAPI) -> AsyncIterator[None]:
    app.state.hub = Hub()
    database_url = app.state.context.settings.database_url
    async with asyncio.TaskGroup() as tasks:
        listener = tasks.create_task(_listen_forever(database_url, app.state.hub))
        yield
        listener.cancel()
