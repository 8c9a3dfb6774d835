import base64
from operator import itemgetter

import pytest
from sqlalchemy import select

from centroid.core.errors import InvalidInputError
from centroid.core.pagination import Paginator
from centroid.models.members import Member

PAGINATOR = Paginator(Member.name, Member.created_at, Member.id, page_size=2)


async def fetch_id_page(database, cursor):
    async with database.open_session() as session:
        return await PAGINATOR.fetch_page(session, select(Member.id), cursor, itemgetter("id"))


async def test_pages_hold_each_tied_row_once(factory, database):
    members = [await factory.create_member(name="Sam Lee") for _ in range(3)]

    first_page = await fetch_id_page(database, None)
    second_page = await fetch_id_page(database, first_page.next_cursor)

    assert first_page.items + second_page.items == sorted(member.id for member in members)


async def test_full_last_page_has_no_cursor(factory, database):
    await factory.create_member()
    await factory.create_member()

    page = await fetch_id_page(database, None)

    assert page.next_cursor is None


@pytest.mark.parametrize("cursor", ["é", "abc", base64.urlsafe_b64encode(b"[1, 2]").decode()])
async def test_malformed_cursor_is_invalid_input(database, cursor):
    with pytest.raises(InvalidInputError):
        await fetch_id_page(database, cursor)
