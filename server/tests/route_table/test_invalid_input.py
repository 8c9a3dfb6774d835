"""No input gives a 5xx. Each request is valid except for one value."""

import base64
import json
from urllib.parse import urlencode

import pytest

from tests.photos.helpers import JPEG, create_started_event
from tests.route_table.operations import (
    OPERATIONS,
    UNKNOWN_VALUES,
    build_valid_body,
    get_operation_id,
    send_valid_request,
)

INVALID_TEXTS = [
    "",
    " ",
    "a\x00b",
    "\ud800",
    "😀",
    "\u202eאב",
    "'\"\\%_",
    "-1",
    "9" * 30,
    "x" * 5000,
]
INVALID_VALUES = [
    *INVALID_TEXTS,
    None,
    True,
    -1,
    10**30,
    float("inf"),
    float("nan"),
    {"\ud800": 1},
    [None],
    ["a\x00b"],
    ["\ud800"],
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
MALFORMED_BODIES = [b"", b"{", b"null", b"[]", b'"text"', b"\xff\xfe", b"9" * 5000, b"[" * 20000]

UUID_TEXT = str(UNKNOWN_VALUES["member_id"])
INVALID_SORT_KEYS = [
    [],
    [None, None],
    ["a\x00b", UUID_TEXT],
    ["\ud800", UUID_TEXT],
    [10**30, UUID_TEXT],
    ["2027-03-10T12:00:00", UUID_TEXT],
    ["0001-01-01T00:00:00+23:59", UUID_TEXT],
    ["9999-12-31T23:59:59-23:59", UUID_TEXT],
]
INVALID_CURSORS = [base64.urlsafe_b64encode(json.dumps(key).encode()) for key in INVALID_SORT_KEYS]

JSON_HEADERS = {"Content-Type": "application/json"}


def parametrize_operations(is_included):
    operations = [operation for operation in OPERATIONS if is_included(operation)]
    return pytest.mark.parametrize("operation", operations, ids=get_operation_id)


@pytest.fixture
async def values(factory, member):
    event = await create_started_event(factory)
    return UNKNOWN_VALUES | {"event_id": event.id, "member_id": member.id}


@parametrize_operations(lambda operation: operation.path_parameters)
async def test_invalid_path_parameter(organizer_client, values, operation):
    for name in operation.path_parameters:
        for text in INVALID_TEXTS:
            response = await send_valid_request(organizer_client, operation, values | {name: text})

            assert response.status_code < 500, (name, text)


@parametrize_operations(lambda operation: operation.query_parameters)
async def test_invalid_query_parameter(organizer_client, values, operation):
    for name in operation.query_parameters:
        for text in INVALID_TEXTS + INVALID_CURSORS:
            query = urlencode({"q": "alex", name: text}, errors="surrogatepass")

            response = await organizer_client.get(f"{operation.build_url(values)}?{query}")

            assert response.status_code < 500, (name, text)


@parametrize_operations(lambda operation: operation.media_type == "application/json")
async def test_invalid_json_field(organizer_client, values, operation):
    for name in build_valid_body(operation, values):
        for value in INVALID_VALUES:
            content = json.dumps(build_valid_body(operation, values) | {name: value})

            response = await organizer_client.request(
                operation.method, operation.build_url(values), content=content, headers=JSON_HEADERS
            )

            assert response.status_code < 500, (name, value)


@parametrize_operations(lambda operation: operation.media_type)
async def test_malformed_body(organizer_client, values, operation):
    for media_type in ("application/json", "multipart/form-data; boundary=x", "text/plain"):
        for content in MALFORMED_BODIES:
            response = await organizer_client.request(
                operation.method,
                operation.build_url(values),
                content=content,
                headers={"Content-Type": media_type},
            )

            assert response.status_code < 500, (media_type, content[:20])


@parametrize_operations(lambda operation: operation.media_type == "multipart/form-data")
async def test_invalid_form_field(organizer_client, values, operation):
    for name in ("file", "uploadId"):
        for text in INVALID_TEXTS:
            files = {"file": ("a.jpg", JPEG), name: (None, text.encode(errors="surrogatepass"))}

            response = await organizer_client.request(
                operation.method, operation.build_url(values), files=files
            )

            assert response.status_code < 500, (name, text)


@pytest.mark.parametrize("token", [b"", b"a.b.c", b"W10.W10.", b"\xff\xfe", b"x" * 5000])
async def test_malformed_token_is_unauthenticated(anonymous_client, token):
    response = await anonymous_client.get("/me", headers={"Authorization": b"Bearer " + token})

    assert response.status_code == 401
