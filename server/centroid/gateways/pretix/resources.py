"""The fields of pretix's resources that the adapter reads."""

from datetime import UTC, datetime
from typing import Annotated, Generic, TypeVar

from pydantic import AwareDatetime, BaseModel, Field, JsonValue

ResourceT = TypeVar("ResourceT")
LanguageMap = dict[str, str | None] | None
# The bounds keep the arithmetic on an event's times within the range of `datetime`.
EventTime = Annotated[
    AwareDatetime, Field(gt=datetime(1970, 1, 1, tzinfo=UTC), lt=datetime(9000, 1, 1, tzinfo=UTC))
]

ACTIVE_ORDER_STATUSES = ("n", "p")


class Page(BaseModel, Generic[ResourceT]):
    next: str | None
    results: list[ResourceT]


class Series(BaseModel):
    timezone: str | None = None


class Subevent(BaseModel):
    id: int
    name: LanguageMap
    active: bool
    is_public: bool
    date_from: EventTime
    date_to: EventTime | None = None
    presale_start: AwareDatetime | None = None
    presale_end: AwareDatetime | None = None
    frontpage_text: LanguageMap = None
    location: LanguageMap = None
    geo_lat: float | None = Field(default=None, ge=-90, le=90)
    geo_lon: float | None = Field(default=None, ge=-180, le=180)
    meta_data: dict[str, JsonValue] = {}


class Availability(BaseModel):
    available: bool
    available_number: int | None

    @property
    def spots_left(self) -> int | None:
        # A closed quota is unavailable whatever its number says.
        return self.available_number if self.available else 0


class Quota(BaseModel):
    id: int
    subevent: int


class QuotaWithAvailability(Quota, Availability):
    pass


class OrderPosition(BaseModel):
    id: int
    subevent: int | None
    canceled: bool = False


class Order(BaseModel):
    code: str
    status: str
    email: str | None
    positions: list[OrderPosition]

    @property
    def active_positions(self) -> list[OrderPosition]:
        if self.status not in ACTIVE_ORDER_STATUSES:
            return []
        return [position for position in self.positions if not position.canceled]
