from dataclasses import dataclass
from datetime import datetime, time, timedelta
from zoneinfo import ZoneInfo

from dev.fake_pretix.state import FakeDate, FakePretix

FOUNDRY = "Foundry Hall\n1 Sample Street, London"
PRINT_WORKS = "The Print Works\n14 Sample Street, London"
CANAL_YARD = "Canal Yard\n8 Example Wharf, London"

PRIYA = "Priya Raman | Staff engineer, Northwind | priya@example.com"
MEI = "Mei Lin | Applied scientist, Vector Labs | mei@example.com"
HANA = "Hana Okafor | Founder, Tally | hana@example.com"
GUEST = "Ruth Calloway | Author of Serving at Scale"

DESCRIPTIONS = {
    "talk": (
        "Two short talks from people who run this in production, then questions and pizza.\n\n"
        "**What you'll hear**\n\n- What they tried first, and why it failed\n"
        "- The numbers that changed their minds\n- What they would do again\n\n"
        "Doors open half an hour early. The venue has step-free access."
    ),
    "workshop": (
        "Bring a laptop. We start from an empty project and finish with something that runs.\n\n"
        "**Before you come**\n\n1. Install Python 3.11 or later\n"
        "2. Read the [set-up notes](https://example.com/workshop)\n\nMentors help at every table."
    ),
    "social": (
        "No slides. Show what you're building in three minutes, or just come and talk.\n\n"
        "First time? Find an organizer at the door and we'll introduce you."
    ),
}


@dataclass(frozen=True)
class DemoEvent:
    days_from_today: int
    type: str
    title: str
    location: str
    speakers: str
    attendee_count: int
    capacity: int | None = None
    is_test_member_going: bool = True
    has_test_member_alert: bool = False


DEMO_EVENTS = [
    DemoEvent(-31, "talk", "Small models, big margins", FOUNDRY, GUEST, 12),
    DemoEvent(-17, "social", "Builders' supper", CANAL_YARD, "", 14),
    DemoEvent(-10, "workshop", "Fine-tune on one GPU", PRINT_WORKS, MEI, 16),
    DemoEvent(-3, "talk", "What broke when we shipped agents", FOUNDRY, f"{PRIYA}; {GUEST}", 22),
    DemoEvent(0, "talk", "Evals that survive production", FOUNDRY, f"{MEI}; {GUEST}", 42),
    DemoEvent(4, "workshop", "Build a retrieval agent in two hours", PRINT_WORKS, PRIYA, 28, 60),
    DemoEvent(11, "social", "Demo night and drinks", CANAL_YARD, "", 21, 25, False),
    DemoEvent(18, "workshop", "Voice agents from scratch", PRINT_WORKS, HANA, 12, 12, False),
    DemoEvent(25, "talk", "Inference on a budget", FOUNDRY, GUEST, 6, None, False),
    DemoEvent(32, "social", "Robotics lab tour", CANAL_YARD, "", 8, 8, False, True),
]


def add_demo_date(pretix: FakePretix, event: DemoEvent, now: datetime) -> FakeDate:
    """Add today's event as in progress, and any other at 18:30."""
    if event.days_from_today == 0:
        starts_at = now.replace(minute=0, second=0, microsecond=0)
    else:
        day = now + timedelta(days=event.days_from_today)
        starts_at = datetime.combine(day, time(18, 30), ZoneInfo(pretix.time_zone))
    return pretix.add_date(
        title=event.title,
        type=event.type,
        description=DESCRIPTIONS[event.type],
        location=event.location,
        speakers=event.speakers,
        capacity=event.capacity,
        starts_at=starts_at,
        ends_at=starts_at + timedelta(hours=3),
    )
