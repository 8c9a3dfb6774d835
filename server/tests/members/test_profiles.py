from datetime import timedelta

import pytest

from centroid.models.registrations import RegistrationState


@pytest.fixture
async def mei(factory):
    return await factory.create_member(
        name="Mei Lin",
        role="Scientist",
        company="Vector Labs",
        interests=["Evals"],
        link_url="https://example.com/mei",
    )


@pytest.fixture
def create_shared_event(factory, member, mei):
    async def create(state=RegistrationState.REGISTERED, **columns):
        event = await factory.create_event(**columns)
        await factory.create_registration(member, event)
        await factory.create_registration(mei, event, state=state)
        return event

    return create


async def list_shared_event_titles(client, member):
    response = await client.get(f"/members/{member.id}")
    return [event["title"] for event in response.json()["sharedEvents"]]


async def test_profile_holds_only_public_fields(client, mei):
    response = await client.get(f"/members/{mei.id}")

    assert response.json() == {
        "id": str(mei.id),
        "name": "Mei Lin",
        "role": "Scientist",
        "company": "Vector Labs",
        "photoUrl": None,
        "interests": ["Evals"],
        "linkUrl": "https://example.com/mei",
        "sharedEvents": [],
        "savedEntry": None,
    }


async def test_profile_holds_the_viewers_note(client, mei):
    await client.put(f"/saved/{mei.id}", json={"note": "Follow up"})

    response = await client.get(f"/members/{mei.id}")

    assert response.json()["savedEntry"]["note"] == "Follow up"


async def test_shared_events_are_listed_latest_first(client, mei, create_shared_event):
    await create_shared_event(title="Past", starts_in=timedelta(days=-7))
    await create_shared_event(title="Upcoming", starts_in=timedelta(days=7))

    assert await list_shared_event_titles(client, mei) == ["Upcoming", "Past"]


async def test_event_is_shared_only_if_both_are_registered(
    client, mei, factory, create_shared_event
):
    await factory.create_registration(mei, await factory.create_event())
    await create_shared_event(state=RegistrationState.CANCELLED)

    assert await list_shared_event_titles(client, mei) == []


async def test_cancelled_event_is_not_shared(client, mei, create_shared_event):
    await create_shared_event(is_cancelled=True)

    assert await list_shared_event_titles(client, mei) == []


async def test_hidden_member_shares_no_events(client, mei, factory, create_shared_event):
    await create_shared_event()
    await factory.update_row(mei, hidden_from_lists=True)

    assert await list_shared_event_titles(client, mei) == []
