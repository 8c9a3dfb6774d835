from datetime import timedelta
from uuid import uuid4

import pytest

from centroid.models.registrations import RegistrationState


@pytest.fixture
async def member(factory):
    return await factory.create_member(interests=["Agents", "Evals", "Robotics"])


@pytest.fixture
async def event(factory, member):
    event = await factory.create_event(title="Next")
    await factory.create_registration(member, event)
    return event


@pytest.fixture
def create_attendee(factory, event):
    async def create(name, interests, **registration_columns):
        attendee = await factory.create_member(name=name, interests=interests)
        await factory.create_registration(attendee, event, **registration_columns)
        return attendee

    return create


async def list_suggestions(client, event):
    response = await client.get(f"/events/{event.id}/suggestions")
    return [(item["member"]["name"], item["sharedInterests"]) for item in response.json()["items"]]


async def test_suggestion_names_shared_interests_without_case(client, event, create_attendee):
    await create_attendee("Mei", ["evals", "Voice"])

    assert await list_suggestions(client, event) == [("Mei", ["evals"])]


async def test_more_shared_interests_rank_higher(client, event, create_attendee):
    await create_attendee("Omar", ["Agents"])
    await create_attendee("Mei", ["Agents", "Evals"])

    suggestions = await list_suggestions(client, event)

    assert suggestions == [("Mei", ["Evals", "Agents"]), ("Omar", ["Agents"])]


async def test_rare_interest_outranks_common_ones(client, event, create_attendee):
    for name in ("Omar", "Hana", "Sam"):
        await create_attendee(name, ["Agents", "Evals"])
    await create_attendee("Mei", ["Robotics"])

    suggestions = await list_suggestions(client, event)

    assert suggestions[0] == ("Mei", ["Robotics"])


async def test_attendee_without_a_shared_interest_is_left_out(client, event, create_attendee):
    await create_attendee("Mei", ["Voice"])

    assert await list_suggestions(client, event) == []


async def test_saved_attendee_is_left_out(client, event, create_attendee):
    mei = await create_attendee("Mei", ["Evals"])
    await client.put(f"/saved/{mei.id}")

    assert await list_suggestions(client, event) == []


async def test_member_who_cancelled_is_left_out(client, event, create_attendee):
    await create_attendee("Mei", ["Evals"], state=RegistrationState.CANCELLED)

    assert await list_suggestions(client, event) == []


async def test_at_most_ten_are_suggested(client, event, create_attendee):
    for number in range(11):
        await create_attendee(f"Attendee {number}", ["Evals"])

    assert len(await list_suggestions(client, event)) == 10


async def test_unknown_event_is_not_found(client):
    response = await client.get(f"/events/{uuid4()}/suggestions")

    assert response.status_code == 404


async def test_next_event_is_the_earliest_that_the_member_will_attend(
    client, member, factory, create_attendee
):
    await create_attendee("Mei", ["Evals"])
    await factory.create_event(title="Not registered", starts_in=timedelta(days=1))
    for days, is_cancelled in ((-1, False), (2, True), (14, False)):
        other = await factory.create_event(starts_in=timedelta(days), is_cancelled=is_cancelled)
        await factory.create_registration(member, other)

    suggestions = (await client.get("/suggestions")).json()

    assert suggestions["event"]["title"] == "Next"
    assert [item["member"]["name"] for item in suggestions["items"]] == ["Mei"]


async def test_member_without_a_next_event_gets_no_suggestions(client):
    response = await client.get("/suggestions")

    assert response.json() == {"event": None, "items": []}
