"""Row locks on members.

Account deletion locks its member first and then every row that refers to them. To avoid a
deadlock with it, lock rows in this order: members, the rows that refer to them, events.
Inserting a row that refers to a member locks that member too.
"""

from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.members.errors import MemberNotFoundError
from centroid.models.members import Member, MemberStatus

LOCK_MEMBER_STATUS = (
    select(Member.status).where(Member.id == bindparam("member_id")).with_for_update(key_share=True)
)


async def lock_member(session: AsyncSession, member_id: UUID) -> Member:
    """Lock and reload the member's row, so that it cannot be deleted before it is written."""
    member = await session.get(
        Member, member_id, with_for_update={"key_share": True}, populate_existing=True
    )
    if member is None:
        raise MemberNotFoundError
    return member


async def lock_member_status(session: AsyncSession, member_id: UUID) -> MemberStatus | None:
    """Take the same lock as `lock_member`, and return None for a deleted member."""
    return (await session.scalars(LOCK_MEMBER_STATUS, {"member_id": member_id})).first()
