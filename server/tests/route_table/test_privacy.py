"""Calls every route that can return members, and checks which of them show one subject."""

import pytest

from centroid.models.events import Speaker
from tests.members.helpers import upload_profile_photo
from tests.moderation.helpers import suspend_member
from tests.photos.helpers import create_started_event, upload_photo
from tests.route_table.operations import OPERATIONS, UNKNOWN_VALUES, send_valid_request
from tests.scans.helpers import scan_member

# The writes come last, because saving the subject removes them from suggestions.
READS = [operation for operation in OPERATIONS if operation.method == "GET"]
WRITE_IDS = {"scanMember", "savePerson", "restoreSavedPerson"}
WRITES = [operation for operation in OPERATIONS if operation.id in WRITE_IDS]

LIST_IDS = {
    "listEvents",
    "listAttendees",
    "searchMembers",
    "searchMemberGroup",
    "getMemberDiscovery",
    "listSuggestions",
    "getNextEventSuggestions",
}
SHOWN_WHILE_HIDDEN_IDS = {
    "getEvent",
    "getMemberProfile",
    "getProfilePhotoFile",
    "getLeaderboard",
    "listPhotos",
    "getPhotoFile",
    "listSavedPeople",
    "savePerson",
    "restoreSavedPerson",
    "scanMember",
}


class Community:
    """A subject who takes part in everything, a contact who saved them, and a stranger."""

    async def create(self, factory):
        self.subject = await factory.create_member(
            name="Subject Quill", company="Subject Labs", interests=["Evals", "Subject topic"]
        )
        self.viewers = [await factory.create_member(interests=["Evals"]) for _ in range(2)]
        self.event = await create_started_event(factory)
        for attendee in (self.subject, *self.viewers):
            await factory.create_registration(attendee, self.event)
        await factory.insert_row(
            Speaker(event_id=self.event.id, position=0, name="Keynote", member_id=self.subject.id)
        )
        self.subject_client = await factory.create_client(self.subject)
        self.viewer_clients = [await factory.create_client(viewer) for viewer in self.viewers]
        await scan_member(self.viewer_clients[0], self.subject)
        photo_url = (await upload_profile_photo(self.subject_client)).json()["photoUrl"]
        self.profile_photo_key = photo_url.removeprefix("/profile-photos/")
        self.photo_key = (await upload_photo(self.subject_client, self.event))["storageKey"]

    async def send_request(self, client, operation):
        is_profile_photo = operation.id == "getProfilePhotoFile"
        values = UNKNOWN_VALUES | {
            "event_id": self.event.id,
            "member_id": self.subject.id,
            "qr_token": self.subject.qr_token,
            "key": self.profile_photo_key if is_profile_photo else self.photo_key,
        }
        return await send_valid_request(client, operation, values, params={"q": "subject"})

    async def find_operations(self, clients, is_match):
        return {
            operation.id
            for operation in READS + WRITES
            for client in clients
            if is_match(await self.send_request(client, operation))
        }

    async def find_operations_that_show_the_subject(self):
        traces = ("Subject", str(self.subject.id), self.profile_photo_key, self.photo_key)

        def shows_subject(response):
            is_image = response.headers["content-type"] == "image/jpeg"
            return is_image or any(trace in response.text for trace in traces)

        return await self.find_operations(self.viewer_clients, shows_subject)


@pytest.fixture
async def community(factory):
    community = Community()
    await community.create(factory)
    return community


@pytest.fixture
def apply_state(community, factory, organizer_client):
    async def apply(state):
        subject, subject_client = community.subject, community.subject_client
        match state:
            case "hidden":
                await subject_client.patch("/me", json={"hiddenFromLists": True})
            case "blocked":
                for client in community.viewer_clients:
                    await client.put(f"/blocks/{subject.id}")
            case "blocking":
                for viewer in community.viewers:
                    await subject_client.put(f"/blocks/{viewer.id}")
            case "suspended":
                await suspend_member(organizer_client, subject)
            case "deleted":
                await subject_client.delete("/me")
            case "incomplete":
                await factory.update_row(subject, profile_completed_at=None)

    return apply


@pytest.mark.parametrize(
    ("state", "expected_ids"),
    [
        ("listed", LIST_IDS | SHOWN_WHILE_HIDDEN_IDS),
        ("hidden", SHOWN_WHILE_HIDDEN_IDS),
        ("blocked", {"listBlockedMembers", "getProfilePhotoFile"}),
        ("blocking", set()),
        ("suspended", set()),
        ("deleted", set()),
        ("incomplete", set()),
    ],
)
async def test_member_appears_only_where_their_state_allows(
    community, apply_state, state, expected_ids
):
    await apply_state(state)

    assert await community.find_operations_that_show_the_subject() == expected_ids


@pytest.mark.parametrize("state", ["blocking", "suspended", "deleted", "incomplete"])
async def test_invisible_member_looks_like_a_missing_one(community, apply_state, state):
    client = community.viewer_clients[0]
    profile_read = next(operation for operation in READS if operation.id == "getMemberProfile")
    await apply_state(state)

    for operation in (profile_read, *WRITES):
        invisible = await community.send_request(client, operation)
        missing = await send_valid_request(client, operation, UNKNOWN_VALUES)

        assert (invisible.status_code, invisible.json()) == (404, missing.json())


async def test_email_and_qr_token_reach_nobody_else(community, organizer_client):
    secrets = (community.subject.email, community.subject.qr_token)

    operation_ids = await community.find_operations(
        [*community.viewer_clients, organizer_client],
        lambda response: any(secret in response.text for secret in secrets),
    )

    assert operation_ids == set()


async def test_note_reaches_nobody_but_its_author(community, organizer_client):
    author_client, stranger_client = community.viewer_clients
    note = {"note": "Private words"}
    (await author_client.put(f"/saved/{community.subject.id}", json=note)).raise_for_status()

    operation_ids = await community.find_operations(
        [community.subject_client, stranger_client, organizer_client],
        lambda response: "Private words" in response.text,
    )

    assert operation_ids == set()
