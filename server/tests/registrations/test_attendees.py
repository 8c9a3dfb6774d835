import pytest

from centroid.models.registrations import RegistrationState


async def add_attendee(factory, event, **columns):
    attendee = await factory.create_member(**columns)
    await factory.create_registration(attendee, event)
    return attendee


async def get_page(client, event, **params):
    response = await client.get(f"/events/{event.id}/attendees", params=params)
    return response.raise_for_status().json()


async def list_names(client, event, **params):
    return [item["name"] for item in (await get_page(client, event, **params))["items"]]


async def test_attendees_are_sorted_by_name_without_case_or_accents(factory, client, event):
    for name in ("Zoe", "Émile", "ana"):
        await add_attendee(factory, event, name=name)

    assert await list_names(client, event) == ["ana", "Émile", "Zoe"]


async def test_only_registered_members_attend(factory, client, event):
    for state in RegistrationState:
        member = await factory.create_member(name=state.value)
        await factory.create_registration(member, event, state=state)

    assert await list_names(client, event) == ["registered"]


async def test_hidden_member_appears_only_in_their_own_view(factory, client, event):
    hidden = await add_attendee(factory, event, name="Cy", hidden_from_lists=True)

    assert await list_names(client, event) == []
    assert await list_names(await factory.create_client(hidden), event) == ["Cy"]


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ("DÍAZ", ["José Díaz"]),
        ("diaz jose", ["José Díaz"]),
        ("de la cruz", ["Ana de la Cruz"]),
        ("northwind", ["José Díaz"]),
        ("c++", ["Ana de la Cruz"]),
        ("%", []),
        ("  ", ["Ana de la Cruz", "José Díaz"]),
    ],
)
async def test_search_matches_profile_words(factory, client, event, query, expected_names):
    await add_attendee(factory, event, name="José Díaz", company="Northwind")
    await add_attendee(factory, event, name="Ana de la Cruz", interests=["C++"])

    assert await list_names(client, event, q=query) == expected_names


async def test_only_the_viewers_saved_people_are_marked(factory, client, organizer_client, event):
    ana = await add_attendee(factory, event, name="Ana")
    ben = await add_attendee(factory, event, name="Ben")
    (await client.put(f"/saved/{ana.id}", json={})).raise_for_status()
    (await organizer_client.put(f"/saved/{ben.id}", json={})).raise_for_status()

    items = (await get_page(client, event))["items"]

    assert [item["isSaved"] for item in items] == [True, False]


async def test_pages_cover_namesakes_once(factory, client, event):
    attendees = [await add_attendee(factory, event, name="Sam") for _ in range(31)]

    first_page = await get_page(client, event)
    second_page = await get_page(client, event, cursor=first_page["nextCursor"])

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == sorted(str(attendee.id) for attendee in attendees)


async def test_attendees_of_a_private_event_are_not_found(factory, client):
    event = await factory.create_event(is_public=False)

    assert (await client.get(f"/events/{event.id}/attendees")).status_code == 404


async def test_private_event_shows_its_attendees_only_to_them(factory, client):
    event = await factory.create_event(is_public=False)
    attendee = await add_attendee(factory, event, name="Ana")

    assert (await client.get(f"/events/{event.id}/attendees")).status_code == 404
    assert await list_names(await factory.create_client(attendee), event) == ["Ana"]


async def test_list_takes_one_statement_besides_the_session_lookup(
    factory, client, event, count_queries
):
    for _ in range(3):
        await add_attendee(factory, event)

    assert await count_queries(client.get(f"/events/{event.id}/attendees")) == 2
