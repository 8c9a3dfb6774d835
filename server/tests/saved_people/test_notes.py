import asyncio

import pytest

from tests.saved_people.helpers import list_notes


@pytest.fixture
async def version(client, entry_path):
    """The version of a saved entry whose note is "First"."""
    return (await client.put(entry_path, json={"note": "First"})).json()["version"]


async def edit_note(client, entry_path, note, base_version):
    return await client.put(entry_path, json={"note": note, "baseVersion": base_version})


@pytest.mark.parametrize("note", ["", "  two\n\nlines ", "😀" * 2000, "שלום", "'; --"])
async def test_note_is_stored_as_typed(client, entry_path, version, note):
    await edit_note(client, entry_path, note, version)

    assert await list_notes(client) == [note]


@pytest.mark.parametrize("note", ["x" * 2001, "a\x00b"])
async def test_invalid_note_is_refused(client, entry_path, version, note):
    response = await edit_note(client, entry_path, note, version)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["note"])
    assert await list_notes(client) == ["First"]


async def test_edit_returns_the_version_for_the_next_edit(client, entry_path, version):
    next_version = (await edit_note(client, entry_path, "Second", version)).json()["version"]

    await edit_note(client, entry_path, "Third", next_version)

    assert await list_notes(client) == ["Third"]


async def test_edit_of_a_stale_version_conflicts(client, entry_path, version):
    await edit_note(client, entry_path, "From the tablet", version)

    response = await edit_note(client, entry_path, "From the phone", version)

    assert (response.status_code, response.json()["code"]) == (409, "note_conflict")
    assert await list_notes(client) == ["From the tablet"]


async def test_replayed_edit_succeeds_without_a_new_version(client, entry_path, version):
    first = await edit_note(client, entry_path, "Second", version)

    replay = await edit_note(client, entry_path, "Second", version)

    assert (replay.status_code, replay.json()) == (200, first.json())


async def test_one_of_several_concurrent_edits_wins(client, entry_path, version):
    responses = await asyncio.gather(
        *(edit_note(client, entry_path, f"Edit {number}", version) for number in range(6))
    )

    accepted_notes = [response.json()["note"] for response in responses if response.is_success]
    assert accepted_notes == await list_notes(client)


async def test_note_without_a_base_version_does_not_overwrite(client, entry_path, version):
    response = await client.put(entry_path, json={"note": "Second"})

    assert (response.status_code, await list_notes(client)) == (409, ["First"])


async def test_edit_does_not_bring_back_an_unsaved_person(client, entry_path, version):
    await client.delete(entry_path)

    response = await edit_note(client, entry_path, "Queued", version)

    assert (response.status_code, response.json()["code"]) == (404, "not_saved")
    assert await list_notes(client) == []


async def test_version_from_before_an_unsave_conflicts(client, entry_path, version):
    await client.delete(entry_path)
    await client.put(entry_path, json={"note": "New note"})

    response = await edit_note(client, entry_path, "Queued", version)

    assert (response.status_code, await list_notes(client)) == (409, ["New note"])


async def test_each_owner_has_their_own_note(client, entry_path, version, factory):
    other_client = await factory.create_client(await factory.create_member())

    await other_client.put(entry_path, json={"note": "Mine"})

    assert (await list_notes(client), await list_notes(other_client)) == (["First"], ["Mine"])
