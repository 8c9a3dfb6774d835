import asyncio

import pytest
from sqlalchemy import select

from centroid.auth.codes import delete_old_codes
from centroid.models.auth import SignInCode
from tests.auth.helpers import (
    EMAIL,
    get_wrong_code,
    guess_wrongly,
    receive_code,
    request_code,
    verify_code,
)


async def test_code_is_stored_as_an_argon2_hash(anonymous_client, mailer, factory):
    await request_code(anonymous_client)

    [code_hash] = await factory.fetch_all(select(SignInCode.code_hash))
    assert code_hash.startswith("$argon2id$")


async def test_response_does_not_reveal_an_account(anonymous_client, member):
    known = await request_code(anonymous_client, member.email)
    unknown = await request_code(anonymous_client, "unknown@example.com")

    assert (
        (known.status_code, known.content) == (unknown.status_code, unknown.content) == (204, b"")
    )


async def test_wrong_code_looks_like_a_code_that_was_never_requested(anonymous_client, mailer):
    code = await receive_code(anonymous_client, mailer)

    wrong = await verify_code(anonymous_client, get_wrong_code(code))
    unrequested = await verify_code(anonymous_client, code, "unknown@example.com")

    assert wrong.json()["code"] == "invalid_code"
    assert (wrong.status_code, wrong.json()) == (unrequested.status_code, unrequested.json())


async def test_pasted_code_with_spaces_works(anonymous_client, mailer):
    code = await receive_code(anonymous_client, mailer)

    response = await verify_code(anonymous_client, f" {code[:3]} {code[3:]}\n")

    assert response.status_code == 200


async def test_code_works_once(anonymous_client, mailer):
    code = await receive_code(anonymous_client, mailer)
    await verify_code(anonymous_client, code)

    response = await verify_code(anonymous_client, code)

    assert response.status_code == 400


async def test_concurrent_submissions_redeem_a_code_once(anonymous_client, mailer):
    code = await receive_code(anonymous_client, mailer)

    responses = await asyncio.gather(*(verify_code(anonymous_client, code) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [200, 400, 400, 400]


@pytest.mark.parametrize(("age_seconds", "expected_status"), [(599, 200), (600, 400)])
async def test_code_expires_after_ten_minutes(
    anonymous_client, mailer, clock, age_seconds, expected_status
):
    code = await receive_code(anonymous_client, mailer)
    clock.advance(seconds=age_seconds)

    response = await verify_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_new_code_replaces_the_previous_one(anonymous_client, mailer):
    previous_code = await receive_code(anonymous_client, mailer)
    await request_code(anonymous_client)

    response = await verify_code(anonymous_client, previous_code)

    assert response.status_code == 400


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_attempts(
    anonymous_client, mailer, wrong_attempt_count, expected_status
):
    code = await receive_code(anonymous_client, mailer)
    await guess_wrongly(anonymous_client, code, wrong_attempt_count)

    response = await verify_code(anonymous_client, code)

    assert response.status_code == expected_status


async def test_concurrent_guesses_are_counted_atomically(anonymous_client, mailer, factory):
    wrong_code = get_wrong_code(await receive_code(anonymous_client, mailer))

    await asyncio.gather(*(verify_code(anonymous_client, wrong_code) for _ in range(12)))

    assert await factory.fetch_all(select(SignInCode.wrong_attempt_count)) == [5]


async def test_mail_failure_is_reported(anonymous_client, mailer):
    mailer.is_failing = True

    response = await request_code(anonymous_client)

    assert (response.status_code, response.json()["code"]) == (503, "mail_unavailable")


async def test_mail_failure_keeps_the_previous_code_active(anonymous_client, mailer):
    code = await receive_code(anonymous_client, mailer)
    mailer.is_failing = True
    await request_code(anonymous_client)

    response = await verify_code(anonymous_client, code)

    assert response.status_code == 200


@pytest.mark.parametrize("email", ["", "mina", "mina@", f"{EMAIL}\nBcc: other@example.com"])
async def test_malformed_address_is_refused(anonymous_client, mailer, email):
    response = await request_code(anonymous_client, email)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["email"])
    assert mailer.sent_mails == []


@pytest.mark.parametrize("code", ["12345", "1234567", "12345a", "١٢٣٤٥٦"])
async def test_malformed_code_is_refused(anonymous_client, code):
    response = await verify_code(anonymous_client, code)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["code"])


async def test_codes_are_deleted_after_a_day(anonymous_client, context, clock, factory):
    await request_code(anonymous_client)
    clock.advance(hours=24, seconds=1)
    await request_code(anonymous_client)

    await delete_old_codes(context)

    assert await factory.fetch_all(select(SignInCode.created_at)) == [clock.now()]
