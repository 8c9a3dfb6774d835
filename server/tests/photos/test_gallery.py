from uuid import uuid4

from centroid.models.members import MemberStatus
from tests.photos.helpers import (
    create_started_event,
    insert_photo_rows,
    list_photo_files,
    list_photo_ids,
    upload_photo,
)


async def test_gallery_lists_the_newest_photo_first(client, clock, event):
    older = await upload_photo(client, event)
    clock.advance(seconds=1)
    newer = await upload_photo(client, event)

    assert await list_photo_ids(client, event) == [newer["id"], older["id"]]


async def test_gallery_omits_photos_of_other_events(factory, client, event):
    await upload_photo(client, await create_started_event(factory))

    assert await list_photo_ids(client, event) == []


async def test_gallery_of_an_unknown_event_is_not_found(client):
    response = await client.get(f"/events/{uuid4()}/photos")

    assert response.status_code == 404


async def test_pages_hold_each_photo_once(factory, client, member, event):
    await insert_photo_rows(factory, member, event, 31)
    url = f"/events/{event.id}/photos"

    first = (await client.get(url)).json()
    second = (await client.get(url, params={"cursor": first["nextCursor"]})).json()

    assert len({photo["id"] for photo in first["items"] + second["items"]}) == 31
    assert second["nextCursor"] is None


async def test_hidden_member_keeps_their_photo_credit(
    factory, client, member, viewer_client, event
):
    await upload_photo(client, event)
    await factory.update_row(member, hidden_from_lists=True)

    response = await viewer_client.get(f"/events/{event.id}/photos")

    assert response.json()["items"][0]["uploader"]["name"] == "Alex Moreno"


async def test_block_hides_photos_in_both_directions(
    factory, client, member, viewer_client, viewer, event
):
    member_photo = await upload_photo(client, event)
    viewer_photo = await upload_photo(viewer_client, event)

    await factory.create_block(viewer, member)

    assert await list_photo_ids(client, event) == [member_photo["id"]]
    assert await list_photo_ids(viewer_client, event) == [viewer_photo["id"]]


async def test_suspension_hides_photos(factory, client, member, viewer_client, event):
    await upload_photo(client, event)

    await factory.update_row(member, status=MemberStatus.SUSPENDED)

    assert await list_photo_ids(viewer_client, event) == []


async def test_deleting_a_photo_removes_it_and_its_files(client, context, event):
    photo = await upload_photo(client, event)

    response = await client.delete(f"/photos/{photo['id']}")

    assert response.status_code == 204
    assert await list_photo_ids(client, event) == []
    assert list_photo_files(context) == []


async def test_member_cannot_delete_another_members_photo(client, viewer_client, event):
    photo = await upload_photo(client, event)

    response = await viewer_client.delete(f"/photos/{photo['id']}")

    assert response.status_code == 403
    assert await list_photo_ids(client, event) == [photo["id"]]


async def test_gallery_takes_two_statements_for_any_number_of_uploaders(
    factory, client, event, count_queries
):
    for _ in range(5):
        await insert_photo_rows(factory, await factory.create_member(), event, 2)

    assert await count_queries(client.get(f"/events/{event.id}/photos")) == 2


async def test_gallery_of_a_non_public_event_is_not_found(factory, client, viewer_client, event):
    await upload_photo(client, event)

    await factory.update_row(event, is_public=False)

    assert (await viewer_client.get(f"/events/{event.id}/photos")).status_code == 404
