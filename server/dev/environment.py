"""The dev server's context, with direct access to its stand-ins."""

import os
from dataclasses import dataclass
from pathlib import Path
from typing import Annotated

import httpx
from fastapi import Depends, Request

from centroid.context import AppContext
from centroid.core.database import Database
from centroid.notifications.socket_push_sender import SocketPushSender
from dev.databases import get_database_url
from dev.fake_clock import AdjustableClock
from dev.fake_id_token_verifier import FakeIdTokenVerifier
from dev.fake_mailer import FakeMailer
from dev.fake_pretix.app import create_booking_platform
from dev.fake_pretix.state import FakePretix
from dev.fake_push_sender import RecordingPushSender
from dev.settings import create_dev_settings

API_PORT = int(os.environ.get("PORT", "8000"))
PRETIX_PORT = API_PORT + 1
PRETIX_URL = f"http://127.0.0.1:{PRETIX_PORT}"
PHOTO_DIRECTORY = Path(
    os.environ.get("PHOTO_DIRECTORY", Path(__file__).parent.parent / "var/photos")
)


@dataclass(frozen=True)
class DevContext(AppContext):
    clock: AdjustableClock
    mailer: FakeMailer
    push_sender: RecordingPushSender
    pretix: FakePretix


def create_dev_context(
    pretix: FakePretix, mailer: FakeMailer, pretix_transport: httpx.AsyncBaseTransport | None = None
) -> DevContext:
    PHOTO_DIRECTORY.mkdir(parents=True, exist_ok=True)
    settings = create_dev_settings(get_database_url(), PHOTO_DIRECTORY, PRETIX_URL)
    database = Database(settings)
    return DevContext(
        settings=settings,
        database=database,
        clock=AdjustableClock(),
        booking_platform=create_booking_platform(PRETIX_URL, pretix_transport),
        mailer=mailer,
        push_sender=RecordingPushSender(SocketPushSender(database)),
        id_token_verifier=FakeIdTokenVerifier(),
        pretix=pretix,
    )


async def _get_dev_context(request: Request) -> DevContext:
    context: DevContext = request.app.state.context
    return context


CurrentDevContext = Annotated[DevContext, Depends(_get_dev_context)]
