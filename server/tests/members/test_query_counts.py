import pytest


@pytest.fixture
async def member(factory):
    return await factory.create_member(interests=["Tally"])


@pytest.mark.parametrize("row_count", [1, 8])
@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/me", 2),
        ("/members?q=tally", 2),
        ("/members/search/company?q=tally", 2),
        ("/members/discovery", 3),
        ("/members/{member_id}", 4),
        ("/saved", 2),
        ("/blocks", 2),
        ("/suggestions", 3),
        ("/events/{event_id}/suggestions", 3),
    ],
)
async def test_query_count_does_not_depend_on_row_count(
    client, member, factory, clock, count_queries, path, expected_count, row_count
):
    contact = await factory.create_member()
    event = await factory.create_event()
    await factory.create_registration(member, event)
    for _ in range(row_count):
        attendee = await factory.create_member(name="Tally", company="Tally", interests=["Tally"])
        await factory.create_registration(attendee, event)
        await factory.create_block(member, await factory.create_member())
        await client.put(f"/saved/{(await factory.create_member()).id}")
        shared_event = await factory.create_event(starts_at=event.ends_at)
        await factory.create_registration(member, shared_event)
        await factory.create_registration(contact, shared_event)

    request = client.get(path.format(member_id=contact.id, event_id=event.id))

    assert await count_queries(request) == expected_count
