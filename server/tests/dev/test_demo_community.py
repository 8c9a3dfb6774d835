"""The demo community is seeded once. Only the last test changes it."""

import httpx
import pytest

from centroid.app import create_app
from centroid.notifications.socket_push_sender import SocketPushSender
from dev.databases import delete_all_rows
from dev.demo.community import seed_empty_database
from dev.demo.members import MEMBER_EMAIL
from dev.environment import DevContext
from dev.fake_clock import AdjustableClock
from dev.fake_mailer import FakeMailer
from dev.fake_pretix.app import create_booking_platform, create_fake_pretix_app
from dev.fake_pretix.state import FakePretix
from dev.fake_push_sender import RecordingPushSender
from dev.pretix_snapshot import load_pretix_snapshot
from dev.routes import router as dev_router
from dev.sessions import sign_in_without_code
from dev.settings import create_dev_settings
from tests.events.helpers import list_events

BASE_URL = "http://127.0.0.1"


@pytest.fixture(scope="module")
async def newcomer_client(database_url, shared_database, tmp_path_factory):
    pretix = FakePretix()
    pretix_transport = httpx.ASGITransport(create_fake_pretix_app(pretix))
    context = DevContext(
        settings=create_dev_settings(database_url, tmp_path_factory.mktemp("photos"), BASE_URL),
        database=shared_database,
        clock=AdjustableClock(),
        booking_platform=create_booking_platform(BASE_URL, pretix_transport),
        mailer=FakeMailer(),
        push_sender=RecordingPushSender(SocketPushSender(shared_database)),
        id_token_verifier=None,
        pretix=pretix,
    )
    await delete_all_rows(shared_database)
    await load_pretix_snapshot(context)
    await seed_empty_database(context)
    app = create_app(context)
    app.include_router(dev_router)
    _, token = await sign_in_without_code(context, MEMBER_EMAIL)
    headers = {"Authorization": f"Bearer {token}"}
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url=BASE_URL, headers=headers)


async def test_events_show_few_spots_a_full_event_and_an_alert(newcomer_client):
    events = await list_events(newcomer_client)

    availabilities = {(event["spotsLeft"], event["hasAvailabilityAlert"]) for event in events}
    assert availabilities >= {(4, False), (0, False), (0, True)}


async def test_newcomer_has_people_to_meet(newcomer_client):
    response = await newcomer_client.get("/suggestions")

    assert len(response.json()["items"]) == 10


async def test_saved_person_has_a_profile_link(newcomer_client):
    entries = (await newcomer_client.get("/saved")).json()["items"]

    assert "https://example.org/meilin" in [entry["member"]["linkUrl"] for entry in entries]


async def test_first_scan_of_an_attendee_checks_the_newcomer_in(newcomer_client):
    members = (await newcomer_client.get("/dev/members")).json()["items"]
    attendee = next(row for row in members if row["isAtLiveEvent"] and row["email"] != MEMBER_EMAIL)

    result = (await newcomer_client.post("/scan", json={"qrToken": attendee["qrToken"]})).json()

    assert (result["outcome"], result["pointsAwarded"]) == ("checked_in", 10)
