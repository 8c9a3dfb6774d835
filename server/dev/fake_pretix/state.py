"""The in-memory data of the fake pretix, and the actions of its organizers and web shop."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import UTC, datetime
from typing import Literal

Behaviour = Literal["normal", "full", "slow", "failing", "busy"]

API_TOKEN = "fake-pretix-token"
ORGANIZER_SLUG = "centroid"
SERIES_SLUG = "meetups"
PRODUCT_ID = 7


@dataclass(kw_only=True)
class FakeDate:
    """One date of the series. Assign to a field to change it. Its one quota shares its id."""

    id: int
    title: str
    starts_at: datetime
    ends_at: datetime | None
    capacity: int | None
    type: str
    description: str
    location: str | None
    speakers: str
    latitude: float | None
    longitude: float | None
    sales_start_at: datetime | None = None
    sales_end_at: datetime | None = None
    is_active: bool = True
    is_public: bool = True


@dataclass
class FakePosition:
    id: int
    date_id: int
    attendee_name: str | None
    is_cancelled: bool = False


@dataclass
class FakeOrder:
    code: str
    email: str
    positions: list[FakePosition]
    status: Literal["p", "c"] = "p"
    modified_at: datetime = field(default_factory=lambda: datetime.now(UTC))

    @property
    def remaining_positions(self) -> list[FakePosition]:
        return [position for position in self.positions if not position.is_cancelled]


class FakePretix:
    """Behaviours other than `normal`:

    - `full`: every quota is exhausted.
    - `slow`: an order is accepted at once, and answered after `slow_response_seconds`.
    - `failing`: every request gets 500.
    - `busy`: every request gets 429 with `Retry-After`.
    """

    def __init__(self) -> None:
        self.reset()

    def reset(self) -> None:
        self.behaviour: Behaviour = "normal"
        self.time_zone = "Europe/London"
        self.page_size = 50
        self.slow_response_seconds = 12.0
        self.dates: dict[int, FakeDate] = {}
        self.orders: dict[str, FakeOrder] = {}
        self.responses_by_idempotency_key: dict[str, tuple[int, object]] = {}
        self._last_id = 0

    def add_date(
        self,
        *,
        title: str,
        starts_at: datetime,
        ends_at: datetime | None = None,
        capacity: int | None = None,
        type: str = "talk",
        description: str = "",
        location: str | None = None,
        speakers: str = "",
        latitude: float | None = None,
        longitude: float | None = None,
    ) -> FakeDate:
        date = FakeDate(
            id=self._generate_id(),
            title=title,
            starts_at=starts_at,
            ends_at=ends_at,
            capacity=capacity,
            type=type,
            description=description,
            location=location,
            speakers=speakers,
            latitude=latitude,
            longitude=longitude,
        )
        self.dates[date.id] = date
        return date

    def add_order(
        self,
        *,
        email: str,
        date_ids: Sequence[int],
        name: str | None = None,
        code: str | None = None,
    ) -> FakeOrder:
        """Store an order without checking capacity."""
        positions = [FakePosition(self._generate_id(), date_id, name) for date_id in date_ids]
        order = FakeOrder(code or f"WEB{self._generate_id():05}", email, positions)
        self.orders[order.code] = order
        return order

    def cancel_order(self, code: str) -> None:
        order = self.orders[code]
        order.status = "c"
        order.modified_at = datetime.now(UTC)

    def cancel_position(self, order: FakeOrder, position: FakePosition) -> None:
        position.is_cancelled = True
        order.modified_at = datetime.now(UTC)

    def change_email(self, order: FakeOrder, email: str) -> None:
        order.email = email
        order.modified_at = datetime.now(UTC)

    def list_guests(self, date_id: int) -> list[str]:
        """Return the email address of each active booking for the date."""
        return [
            order.email
            for order in self.orders.values()
            if order.status == "p"
            for position in order.positions
            if position.date_id == date_id and not position.is_cancelled
        ]

    def get_spots_left(self, date_id: int) -> int | None:
        if self.behaviour == "full":
            return 0
        capacity = self.dates[date_id].capacity
        return None if capacity is None else max(capacity - len(self.list_guests(date_id)), 0)

    def _generate_id(self) -> int:
        self._last_id += 1
        return self._last_id
