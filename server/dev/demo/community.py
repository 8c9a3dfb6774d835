"""Replays the demo community's last month, moving a clock of its own."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime, timedelta
from functools import cache
from random import Random
from uuid import uuid4

from sqlalchemy import select

from centroid.app import create_app
from centroid.events.sync import sync_events
from centroid.models.events import Event
from centroid.models.members import Member
from centroid.operations.job_runner import run_job
from centroid.operations.organizers import set_organizer_flag
from dev.demo.client import DemoClient, join_community
from dev.demo.events import DEMO_EVENTS, DemoEvent, add_demo_date
from dev.demo.members import FEATURED_PROFILES, ORGANIZER_EMAIL, list_demo_profiles
from dev.demo_photos import create_demo_photo
from dev.environment import DevContext
from dev.fake_clock import AdjustableClock
from dev.pretix_snapshot import save_pretix_snapshot

NOTES = {
    "mei@example.com": (
        "Runs nightly evals on 40k traces. Offered to review our judge prompts. Follow up soon."
    ),
    "omar@example.com": "Hiring two infra people in spring",
    "jose@example.com": "Knows a venue with 300 seats",
    "priya@example.com": "Ask about the reranker benchmark",
}
PHOTO_COUNTS_BY_DAY = {-3: 9, 0: 3}
NEWS = {
    "title": "Speakers wanted for next month",
    "body": "Built something you learned from? We have two 15-minute slots. Ask Priya.",
}

# Screenshot runs seed the same process many times.
get_demo_photo = cache(create_demo_photo)


@dataclass(frozen=True)
class Community:
    context: DevContext
    random: Random
    test_member: DemoClient
    organizer: DemoClient
    other_members: list[DemoClient]


async def seed_empty_database(context: DevContext) -> None:
    async with context.database.open_session() as session:
        if await session.scalar(select(Member.id).limit(1)):
            return
    now = context.clock.now()
    context = replace(context, clock=AdjustableClock())
    _set_time(context, now - timedelta(days=45))
    community = await _create_members(context)
    dates = [add_demo_date(context.pretix, demo_event, now) for demo_event in DEMO_EVENTS]
    await run_job(context, sync_events)
    async with context.database.open_session() as session:
        events = {event.external_id: event for event in await session.scalars(select(Event))}
    for demo_event, date in zip(DEMO_EVENTS, dates, strict=True):
        await _replay_event(community, demo_event, events[str(date.id)], now)
    _set_time(context, now)
    await run_job(context, sync_events)
    await _add_notes_and_moderation(community)
    await save_pretix_snapshot(context)


def _set_time(context: DevContext, time: datetime) -> None:
    context.clock.offset = time - datetime.now(UTC)


async def _create_members(context: DevContext) -> Community:
    app, random = create_app(context), Random(1)
    # The featured members join last, so that they head the list of new members.
    profiles = reversed(list_demo_profiles(random))
    clients = [await join_community(app, profile) for profile in profiles]
    await set_organizer_flag(context.database, ORGANIZER_EMAIL, is_organizer=True)
    test_member, organizer, *other_members = reversed(clients)
    return Community(context, random, test_member, organizer, other_members)


def _choose_attendees(community: Community, demo_event: DemoEvent) -> list[DemoClient]:
    """Return the test member first, followed by the featured members in random order."""
    featured_count = len(FEATURED_PROFILES) - 2
    featured = [community.organizer, *community.other_members[:featured_count]]
    others = community.other_members[featured_count:]
    attendees = [community.test_member] if demo_event.is_test_member_going else []
    attendees += community.random.sample(featured, len(featured))
    attendees += community.random.sample(others, len(others))
    return attendees[: demo_event.attendee_count]


async def _replay_event(
    community: Community, demo_event: DemoEvent, event: Event, now: datetime
) -> None:
    attendees = _choose_attendees(community, demo_event)
    _set_time(community.context, min(event.starts_at, now) - timedelta(days=2))
    for attendee in attendees:
        await attendee.send_request("POST", f"/events/{event.id}/register")
    if demo_event.has_test_member_alert:
        await community.test_member.send_request("PUT", f"/events/{event.id}/availability-alert")
    if event.starts_at > now:
        return
    _set_time(community.context, min(event.starts_at + timedelta(hours=1), now))
    # The check-in at the live event is left for the test login.
    arrivals = attendees[1:21] if event.ends_at > now else attendees
    for scanner, scanned in zip(arrivals[::2], arrivals[1::2], strict=True):
        await scanner.send_request("POST", "/scan", json={"qrToken": scanned.member.qr_token})
    for index in range(PHOTO_COUNTS_BY_DAY.get(demo_event.days_from_today, 0)):
        photo = get_demo_photo(index + abs(demo_event.days_from_today))
        await arrivals[index % 4].send_request(
            "POST", f"/events/{event.id}/photos", files={"file": ("photo.jpg", photo)}
        )


async def _add_notes_and_moderation(community: Community) -> None:
    for client in [community.organizer, *community.other_members]:
        if note := NOTES.get(client.member.email):
            await community.test_member.send_request(
                "PUT", f"/saved/{client.member.id}", json={"note": note}
            )
    reporter, reported = community.other_members[-2:]
    report = {
        "targetType": "member",
        "targetId": str(reported.member.id),
        "reason": "spam",
        "text": "Pitched a paid course to everyone at our table.",
    }
    await reporter.send_request("POST", "/reports", json=report)
    await community.organizer.send_request(
        "POST", "/organizer/news", json={"id": str(uuid4()), **NEWS}
    )
