"""Converts pretix's resources to the types of `BookingPlatform`."""

from datetime import timedelta
from typing import get_args

from pydantic import JsonValue, ValidationError

from centroid.gateways.booking_platform import (
    Booking,
    MalformedEventError,
    PlatformEvent,
    PlatformEventType,
    PlatformSpeaker,
)
from centroid.gateways.pretix.resources import LanguageMap, Order, Subevent

DEFAULT_DURATION = timedelta(hours=3)
EVENT_TYPES: dict[str, PlatformEventType] = {name: name for name in get_args(PlatformEventType)}


def parse_event(payload: dict[str, JsonValue]) -> PlatformEvent:
    subevent = _validate_subevent(payload)
    venue_name, venue_address = _parse_location(_get_text(subevent.location))
    return PlatformEvent(
        external_id=str(subevent.id),
        type=EVENT_TYPES.get(_get_meta_property(subevent, "type").lower(), "talk"),
        title=_get_text(subevent.name),
        description=_get_text(subevent.frontpage_text),
        venue_name=venue_name,
        venue_address=venue_address,
        latitude=subevent.geo_lat,
        longitude=subevent.geo_lon,
        starts_at=subevent.date_from,
        ends_at=subevent.date_to or subevent.date_from + DEFAULT_DURATION,
        sales_start_at=subevent.presale_start,
        sales_end_at=subevent.presale_end,
        is_active=subevent.active,
        is_public=subevent.is_public,
        speakers=_parse_speakers(_get_meta_property(subevent, "speakers")),
    )


def convert_order(order: Order) -> Booking:
    return Booking(
        id=order.code,
        email=order.email.strip().lower() if order.email else None,
        event_external_ids=frozenset(str(position.subevent) for position in order.active_positions),
    )


def _validate_subevent(payload: dict[str, JsonValue]) -> Subevent:
    try:
        subevent = Subevent.model_validate(payload)
    except ValidationError as error:
        field_names = ", ".join(sorted({str(detail["loc"][0]) for detail in error.errors()}))
        message = f"subevent {payload.get('id')} has invalid fields: {field_names}"
        # The cause is dropped because it quotes the payload, which can contain email addresses.
        raise MalformedEventError(message) from None
    if not _get_text(subevent.name):
        raise MalformedEventError(f"subevent {subevent.id} has an empty name")
    if subevent.date_to is not None and subevent.date_to < subevent.date_from:
        raise MalformedEventError(f"subevent {subevent.id} has date_to before date_from")
    return subevent


def _get_text(language_map: LanguageMap) -> str:
    """Return the English text, or else the first non-empty translation."""
    translations = language_map or {}
    texts = (_clean_text(text or "") for text in (translations.get("en"), *translations.values()))
    return next((text for text in texts if text), "")


def _get_meta_property(subevent: Subevent, name: str) -> str:
    for key, value in subevent.meta_data.items():
        if key.lower() == name and isinstance(value, str):
            return _clean_text(value)
    return ""


def _clean_text(text: str) -> str:
    # PostgreSQL cannot store NUL.
    return text.replace("\x00", "").replace("\r\n", "\n").strip()


def _parse_location(location: str) -> tuple[str, str]:
    venue_name, _, address = location.partition("\n")
    address_lines = (line.strip(" ,\t") for line in address.splitlines())
    return venue_name.strip(), ", ".join(line for line in address_lines if line)


def _parse_speakers(text: str) -> tuple[PlatformSpeaker, ...]:
    speakers = (_parse_speaker(entry) for entry in text.split(";"))
    return tuple(speaker for speaker in speakers if speaker.name)


def _parse_speaker(entry: str) -> PlatformSpeaker:
    parts = [part.strip() for part in entry.split("|")]
    # The address is found by shape, so that `Name | email` does not publish it as a title.
    emails = [part.lower() for part in parts if _is_email(part)]
    name, title, *_ = [*(part for part in parts if not _is_email(part)), "", ""]
    return PlatformSpeaker(name=name, title=title or None, email=emails[0] if emails else None)


def _is_email(text: str) -> bool:
    local_part, _, domain = text.partition("@")
    return bool(local_part) and "." in domain and " " not in text
