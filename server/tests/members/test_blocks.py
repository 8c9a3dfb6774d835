from uuid import uuid4

import pytest

from tests.members.helpers import list_names


@pytest.fixture
async def mei(factory):
    return await factory.create_member(name="Mei Lin")


async def list_blocked_names(client):
    return list_names((await client.get("/blocks")).json()["items"])


async def test_blocked_members_are_listed_latest_first(client, mei, factory, clock):
    omar = await factory.create_member(name="Omar Haddad")

    await client.put(f"/blocks/{mei.id}")
    clock.advance(minutes=1)
    await client.put(f"/blocks/{omar.id}")

    assert await list_blocked_names(client) == ["Omar Haddad", "Mei Lin"]


async def test_blocking_twice_makes_one_block(client, mei):
    await client.put(f"/blocks/{mei.id}")

    response = await client.put(f"/blocks/{mei.id}")

    assert (response.status_code, await list_blocked_names(client)) == (204, ["Mei Lin"])


async def test_blocked_member_does_not_learn_of_the_block(client, member, mei, factory):
    await factory.create_block(mei, member)

    blocker_response = await client.put(f"/blocks/{mei.id}")
    missing_response = await client.put(f"/blocks/{uuid4()}")

    assert (blocker_response.status_code, blocker_response.json()) == (404, missing_response.json())
    assert await list_blocked_names(client) == []


async def test_member_cannot_block_themself(client, member):
    response = await client.put(f"/blocks/{member.id}")

    assert response.status_code == 422


async def test_unblocking_brings_back_the_saved_note(client, mei):
    await client.put(f"/saved/{mei.id}", json={"note": "Follow up"})
    await client.put(f"/blocks/{mei.id}")

    await client.delete(f"/blocks/{mei.id}")

    [entry] = (await client.get("/saved")).json()["items"]
    assert entry["note"] == "Follow up"


async def test_only_the_blocker_can_lift_a_block(client, member, mei, factory):
    await factory.create_block(mei, member)

    await client.delete(f"/blocks/{mei.id}")

    assert (await client.get(f"/members/{mei.id}")).status_code == 404
