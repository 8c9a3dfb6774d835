import pytest

from centroid.models.members import MemberStatus
from tests.scans.helpers import list_saved_people, scan_member


@pytest.fixture
async def scanned(factory):
    return await factory.create_member()


async def assert_code_not_recognised(factory, response):
    assert (response.status_code, response.json()["message"]) == (404, "Code not recognised.")
    assert await list_saved_people(factory) == []


async def test_own_code_is_refused(client, member):
    response = await scan_member(client, member)

    assert (response.status_code, response.json()["message"]) == (400, "That's your own code.")


async def test_unknown_code_is_not_recognised(factory, client):
    response = await client.post("/scan", json={"qrToken": "a" * 32})

    await assert_code_not_recognised(factory, response)


async def test_rotated_code_is_not_recognised(factory, client, scanned):
    await (await factory.create_client(scanned)).post("/me/qr-token")

    await assert_code_not_recognised(factory, await scan_member(client, scanned))


async def test_deleted_members_code_is_not_recognised(factory, client, scanned):
    await (await factory.create_client(scanned)).delete("/me")

    await assert_code_not_recognised(factory, await scan_member(client, scanned))


async def test_blocked_members_code_is_not_recognised(factory, client, member, scanned):
    await factory.create_block(member, scanned)

    await assert_code_not_recognised(factory, await scan_member(client, scanned))


async def test_blockers_code_is_not_recognised(factory, client, member, scanned):
    await factory.create_block(scanned, member)

    await assert_code_not_recognised(factory, await scan_member(client, scanned))


async def test_suspended_members_code_is_not_recognised(factory, client, scanned):
    await factory.update_row(scanned, status=MemberStatus.SUSPENDED)

    await assert_code_not_recognised(factory, await scan_member(client, scanned))


async def test_code_of_an_incomplete_profile_is_not_recognised(factory, client, scanned):
    await factory.update_row(scanned, profile_completed_at=None)

    await assert_code_not_recognised(factory, await scan_member(client, scanned))


@pytest.mark.parametrize("qr_token", ["", "  ", "a\x00", "a" * 201, 7, None])
async def test_invalid_token_is_named(client, qr_token):
    response = await client.post("/scan", json={"qrToken": qr_token})

    assert (response.status_code, list(response.json()["fields"])) == (422, ["qrToken"])
