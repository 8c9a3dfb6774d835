import asyncio
from uuid import uuid4

import pytest

from tests.moderation.helpers import create_report, list_reports, post_report


async def test_report_reaches_the_queue(client, organizer_client, target):
    response = await post_report(client, "member", target.id, reason="other", text=" Rude 😠 ")

    [report] = await list_reports(organizer_client)
    assert response.status_code == 201
    assert (report["reason"], report["text"]) == ("other", "Rude 😠")
    assert (report["reporterName"], report["member"]["name"]) == ("Alex Moreno", "Tom Becker")


async def test_simultaneous_reports_of_one_target_make_one(client, organizer_client, target):
    await asyncio.gather(*(create_report(client, "member", target.id) for _ in range(4)))

    assert len(await list_reports(organizer_client)) == 1


async def test_repeat_report_without_text_keeps_the_earlier_text(client, organizer_client, target):
    await post_report(client, "member", target.id, text="Details")

    await post_report(client, "member", target.id, reason="harassment", text="  ")

    [report] = await list_reports(organizer_client)
    assert (report["reason"], report["text"]) == ("harassment", "Details")


async def test_target_can_be_reported_again_after_dismissal(client, organizer_client, target):
    report_id = await create_report(client, "member", target.id)
    await organizer_client.post(f"/organizer/reports/{report_id}/dismiss")

    await post_report(client, "member", target.id)

    assert len(await list_reports(organizer_client)) == 1


async def test_reporting_works_regardless_of_blocks(factory, client, member, target, photo):
    await factory.create_block(member, target)
    await factory.create_block(target, member)

    assert (await post_report(client, "member", target.id)).status_code == 201
    assert (await post_report(client, "photo", photo["id"])).status_code == 201


@pytest.mark.parametrize("target_type", ["member", "photo"])
async def test_unknown_target_is_not_found(client, target_type):
    assert (await post_report(client, target_type, uuid4())).status_code == 404


async def test_member_cannot_report_themself(client, member):
    response = await post_report(client, "member", member.id)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["targetId"])


async def test_text_limit_counts_code_points(client, target):
    assert (await post_report(client, "member", target.id, text="😠" * 500)).status_code == 201


@pytest.mark.parametrize(
    "fields", [{"text": "a" * 501}, {"text": "a\x00"}, {"reason": "boring"}, {"targetId": "1"}]
)
async def test_invalid_field_is_named(client, organizer_client, target, fields):
    response = await post_report(client, "member", target.id, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(fields))
    assert await list_reports(organizer_client) == []
