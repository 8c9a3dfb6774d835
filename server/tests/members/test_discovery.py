from tests.members.helpers import list_names


async def get_discovery(client):
    return (await client.get("/members/discovery")).json()


async def test_interests_are_ranked_by_holders_without_case(client, factory):
    for interests in (["Agents", "RAG"], ["rag", "Voice"], ["RAG", "Voice"]):
        await factory.create_member(interests=interests)

    discovery = await get_discovery(client)

    assert discovery["popularInterests"] == ["RAG", "Voice", "Agents"]


async def test_new_members_are_the_ten_newest_others(client, factory, clock):
    for number in range(11):
        clock.advance(minutes=1)
        await factory.create_member(name=f"Newcomer {number}")

    discovery = await get_discovery(client)

    expected_names = [f"Newcomer {number}" for number in range(10, 0, -1)]
    assert list_names(discovery["newMembers"]) == expected_names


async def test_viewer_is_not_their_own_new_member(client):
    discovery = await get_discovery(client)

    assert discovery["newMembers"] == []
