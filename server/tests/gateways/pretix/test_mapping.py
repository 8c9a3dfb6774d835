from datetime import UTC, datetime

import pytest

from centroid.gateways.booking_platform import MalformedEventError, PlatformSpeaker
from centroid.gateways.pretix.mapping import parse_event

SUBEVENT = {
    "id": 12,
    "name": {"en": "Demo night"},
    "active": True,
    "is_public": True,
    "date_from": "2027-03-24T18:30:00Z",
    "date_to": None,
    "frontpage_text": {},
    "location": None,
    "meta_data": {},
}


def test_missing_end_means_three_hours():
    assert parse_event(SUBEVENT).ends_at == datetime(2027, 3, 24, 21, 30, tzinfo=UTC)


@pytest.mark.parametrize(
    ("language_map", "expected"),
    [
        ({"de": "Hallo", "en": "Hello"}, "Hello"),
        ({"de": "Hallo"}, "Hallo"),
        ({"en": " ", "de": "Hallo"}, "Hallo"),
        ({"en": "Hel\x00lo"}, "Hello"),
        ({}, ""),
        (None, ""),
    ],
)
def test_text_prefers_english_and_falls_back_to_another_language(language_map, expected):
    assert parse_event(SUBEVENT | {"frontpage_text": language_map}).description == expected


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        (
            "Foundry Hall\r\n1 Sample Street,\r\n\r\nLondon",
            ("Foundry Hall", "1 Sample Street, London"),
        ),
        ("Foundry Hall", ("Foundry Hall", "")),
        ("", ("", "")),
    ],
)
def test_first_location_line_is_the_venue_name(location, expected):
    event = parse_event(SUBEVENT | {"location": {"en": location}})

    assert (event.venue_name, event.venue_address) == expected


@pytest.mark.parametrize(
    ("meta_data", "expected"),
    [
        ({"type": " WorkShop "}, "workshop"),
        ({"Type": "social"}, "social"),
        ({"type": "hackathon"}, "talk"),
        ({"type": None}, "talk"),
        ({}, "talk"),
    ],
)
def test_type_ignores_case_and_defaults_to_talk(meta_data, expected):
    assert parse_event(SUBEVENT | {"meta_data": meta_data}).type == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Ana | CTO | Ana@Example.com", [("Ana", "CTO", "ana@example.com")]),
        ("Ana | CTO; Ben;", [("Ana", "CTO", None), ("Ben", None, None)]),
        ("Ana || ana@example.com", [("Ana", None, "ana@example.com")]),
        ("Ana | ana@example.com", [("Ana", None, "ana@example.com")]),
        ("Ana | CTO @ Acme.ai", [("Ana", "CTO @ Acme.ai", None)]),
        ("ana@example.com", []),
    ],
)
def test_speakers_are_parsed_without_exposing_an_address(text, expected):
    event = parse_event(SUBEVENT | {"meta_data": {"speakers": text}})

    assert list(event.speakers) == [PlatformSpeaker(*values) for values in expected]


@pytest.mark.parametrize(
    ("fields", "message"),
    [
        ({"name": {}}, "subevent 12 has an empty name"),
        ({"date_from": "soon"}, "subevent 12 has invalid fields: date_from"),
        ({"date_to": "9999-12-31T23:00:00Z"}, "subevent 12 has invalid fields: date_to"),
        ({"geo_lat": 91}, "subevent 12 has invalid fields: geo_lat"),
        ({"date_to": "2027-03-23T18:30:00Z"}, "subevent 12 has date_to before date_from"),
    ],
)
def test_malformed_event_is_rejected_with_the_reason(fields, message):
    with pytest.raises(MalformedEventError, match=message):
        parse_event(SUBEVENT | fields)
