from sqlalchemy import select

from centroid.models.points import CheckIn
from centroid.models.saved_people import SavedPerson


async def create_attendee(factory, *events, **columns):
    attendee = await factory.create_member(**columns)
    for event in events:
        await factory.create_registration(attendee, event)
    return attendee


async def scan_member(client, member):
    return await client.post("/scan", json={"qrToken": member.qr_token})


async def list_check_ins(factory):
    return await factory.fetch_all(select(CheckIn))


async def list_saved_people(factory):
    return await factory.fetch_all(select(SavedPerson))
