import asyncio

import pytest

from centroid.saved_people.service import save_scanned_member
from tests.saved_people.helpers import list_entries, list_notes


@pytest.fixture
def scan_mei(context, member, mei):
    async def scan(event=None):
        async with context.database.open_session() as session:
            event_id = event.id if event else None
            await save_scanned_member(session, member.id, mei.id, event_id, context.clock.now())
            await session.commit()

    return scan


async def restore_entry(client, entry):
    backup = entry | {"eventId": entry["event"] and entry["event"]["id"]}
    return await client.post(f"/saved/{entry['member']['id']}/restore", json=backup)


async def test_saving_needs_no_body(client, entry_path):
    entry = (await client.put(entry_path)).json()

    assert (entry["member"]["name"], entry["note"], entry["source"]) == ("Mei Lin", "", "manual")


async def test_saving_again_keeps_the_note(client, entry_path):
    await client.put(entry_path, json={"note": "Follow up"})

    await client.put(entry_path, json={})

    assert await list_notes(client) == ["Follow up"]


async def test_concurrent_saves_make_one_entry(client, entry_path):
    responses = await asyncio.gather(*(client.put(entry_path) for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5
    assert len(await list_entries(client)) == 1


async def test_member_cannot_save_themself(client, member):
    response = await client.put(f"/saved/{member.id}")

    assert response.status_code == 422


async def test_most_recently_saved_comes_first(client, entry_path, factory, clock):
    omar = await factory.create_member(name="Omar Haddad")
    await client.put(entry_path)
    clock.advance(minutes=1)
    await client.put(f"/saved/{omar.id}")

    entries = await list_entries(client)

    assert [entry["member"]["name"] for entry in entries] == ["Omar Haddad", "Mei Lin"]


async def test_unsaving_affects_only_the_viewers_entry(client, entry_path, factory):
    other_client = await factory.create_client(await factory.create_member())
    await other_client.put(entry_path, json={"note": "Mine"})
    await client.put(entry_path)

    await client.delete(entry_path)

    assert (await list_notes(client), await list_notes(other_client)) == ([], ["Mine"])


async def test_rescan_keeps_the_note_and_the_first_event(client, entry_path, scan_mei, factory):
    await scan_mei(await factory.create_event(title="First"))
    await client.put(entry_path, json={"note": "Follow up"})

    await scan_mei(await factory.create_event(title="Second"))

    [entry] = await list_entries(client)
    assert (entry["note"], entry["event"]["title"]) == ("Follow up", "First")


async def test_scan_records_the_event_for_a_member_saved_earlier(
    client, entry_path, scan_mei, factory
):
    await client.put(entry_path)

    await scan_mei(await factory.create_event(title="First"))

    [entry] = await list_entries(client)
    assert entry["event"]["title"] == "First"


async def test_only_the_scanned_entry_names_the_event(client, scan_mei, factory, clock):
    event = await factory.create_event(title="Demo night")
    await scan_mei(event)
    clock.advance(minutes=1)
    await client.put(f"/saved/{(await factory.create_member()).id}")

    entries = await list_entries(client)

    assert [entry["event"] for entry in entries] == [
        None,
        {
            "id": str(event.id),
            "type": "talk",
            "title": "Demo night",
            "startsAt": "2027-03-17T12:00:00Z",
            "endsAt": "2027-03-17T15:00:00Z",
            "timeZone": "Europe/London",
        },
    ]


async def test_undo_restores_the_whole_entry(client, entry_path, scan_mei, factory, clock):
    await scan_mei(await factory.create_event())
    entry = (await client.put(entry_path, json={"note": "Follow up"})).json()
    clock.advance(minutes=5)
    await client.delete(entry_path)

    await restore_entry(client, entry)

    [restored] = await list_entries(client)
    fields = ("member", "note", "source", "event", "savedAt")
    assert [restored[field] for field in fields] == [entry[field] for field in fields]


async def test_undo_does_not_overwrite_a_newer_note(client, entry_path):
    entry = (await client.put(entry_path, json={"note": "Old"})).json()
    await client.delete(entry_path)
    await client.put(entry_path, json={"note": "New"})

    response = await restore_entry(client, entry)

    assert (response.status_code, await list_notes(client)) == (409, ["New"])


@pytest.mark.parametrize("saved_at", ["0001-01-01T00:00:00+23:00", "9999-12-31T23:59:59-23:00"])
async def test_undo_clamps_the_time_to_the_membership(client, entry_path, saved_at):
    entry = (await client.put(entry_path)).json()
    await client.delete(entry_path)

    response = await restore_entry(client, entry | {"savedAt": saved_at})

    assert response.json()["savedAt"] == entry["savedAt"]
