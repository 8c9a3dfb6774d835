import asyncio

import pytest
from sqlalchemy import insert, text

from centroid.auth.keyed_hashes import compute_keyed_hash
from centroid.models.auth import SignInCode
from tests.auth.helpers import (
    get_wrong_code,
    guess_wrongly,
    receive_code,
    request_code,
    sign_in,
    verify_code,
)
from tests.lock_waits import wait_for_blocked_connections


@pytest.fixture
async def five_requested_codes(anonymous_client):
    for _ in range(5):
        await request_code(anonymous_client)


@pytest.fixture
async def nineteen_wrong_attempts(anonymous_client, mailer, clock):
    for attempt_count in (5, 5, 5, 4):
        await guess_wrongly(
            anonymous_client, await receive_code(anonymous_client, mailer), attempt_count
        )
    clock.advance(hours=1)


async def insert_codes_from_ip_address(context, ip_address, code_count):
    row = {
        "email_hash": "other",
        "ip_address_hash": compute_keyed_hash(context.settings, ip_address),
        "code_hash": "",
        "created_at": context.clock.now(),
    }
    async with context.database.engine.begin() as connection:
        await connection.execute(insert(SignInCode), [row] * code_count)


async def send_simultaneously(database, requests):
    """Delay every write to the codes until all `requests` have had the chance to read them."""
    async with database.engine.begin() as connection:
        await connection.execute(text("LOCK TABLE sign_in_codes IN EXCLUSIVE MODE"))
        responses = asyncio.gather(*requests)
        await wait_for_blocked_connections(database, len(requests))
    return await responses


async def test_sixth_code_in_an_hour_is_refused(anonymous_client, five_requested_codes):
    response = await request_code(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (429, "too_many_requests")


async def test_code_limit_ends_after_an_hour(anonymous_client, clock, five_requested_codes):
    clock.advance(hours=1)

    response = await request_code(anonymous_client)

    assert response.status_code == 204


async def test_code_limit_is_per_address(anonymous_client, five_requested_codes):
    response = await request_code(anonymous_client, "other@example.com")

    assert response.status_code == 204


async def test_concurrent_requests_obey_the_code_limit(anonymous_client, mailer, database):
    await send_simultaneously(database, [request_code(anonymous_client) for _ in range(7)])

    assert len(mailer.sent_mails) == 5


async def test_concurrent_guesses_obey_the_daily_limit(
    anonymous_client, mailer, database, nineteen_wrong_attempts
):
    wrong_code = get_wrong_code(await receive_code(anonymous_client, mailer))

    responses = await send_simultaneously(
        database, [verify_code(anonymous_client, wrong_code) for _ in range(3)]
    )

    assert sorted(response.status_code for response in responses) == [400, 429, 429]


async def test_twentieth_wrong_attempt_locks_the_address(
    anonymous_client, mailer, nineteen_wrong_attempts
):
    code = await receive_code(anonymous_client, mailer)
    await guess_wrongly(anonymous_client, code, 1)

    verification = await verify_code(anonymous_client, code)
    request = await request_code(anonymous_client)

    assert (verification.status_code, request.status_code) == (429, 429)


async def test_correct_code_is_not_a_wrong_attempt(
    anonymous_client, mailer, nineteen_wrong_attempts
):
    await sign_in(anonymous_client, mailer)

    response = await sign_in(anonymous_client, mailer)

    assert response.status_code == 200


async def test_attempt_limit_ends_after_a_day(
    anonymous_client, mailer, clock, nineteen_wrong_attempts
):
    await guess_wrongly(anonymous_client, await receive_code(anonymous_client, mailer), 1)
    clock.advance(hours=23)

    response = await sign_in(anonymous_client, mailer)

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("ip_address", "code_count", "expected_status"),
    [("127.0.0.1", 1999, 204), ("127.0.0.1", 2000, 429), ("192.0.2.1", 2000, 204)],
)
async def test_ip_address_gets_2000_codes_in_ten_minutes(
    anonymous_client, context, ip_address, code_count, expected_status
):
    await insert_codes_from_ip_address(context, ip_address, code_count)

    response = await request_code(anonymous_client)

    assert response.status_code == expected_status
