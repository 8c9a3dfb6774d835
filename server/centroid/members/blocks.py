from datetime import datetime
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.errors import InvalidInputError
from centroid.core.pagination import Page, Paginator
from centroid.members.errors import MemberNotFoundError
from centroid.members.summary import MEMBER_SUMMARY_COLUMNS, MemberSummary
from centroid.members.visibility import ViewerId, is_visible_to
from centroid.models.members import Block, Member, MemberStatus

PAGINATOR = Paginator(Block.created_at, Block.blocked_id, page_size=50, descending=True)


def is_blocked_by(blocker_id: ViewerId) -> ColumnElement[bool]:
    """Match the members in the blocker's Blocked members list."""
    blocked_ids = select(Block.blocked_id).where(Block.blocker_id == blocker_id).correlate(None)
    return and_(Member.id.in_(blocked_ids), Member.status == MemberStatus.ACTIVE)


async def list_blocked_members(
    session: AsyncSession, blocker_id: UUID, cursor: str | None
) -> Page[MemberSummary]:
    statement = (
        select(*MEMBER_SUMMARY_COLUMNS)
        .join(Block, Block.blocked_id == Member.id)
        .where(Block.blocker_id == blocker_id, Member.status == MemberStatus.ACTIVE)
    )
    return await PAGINATOR.fetch_page(session, statement, cursor, MemberSummary.model_validate)


async def block_member(
    session: AsyncSession, blocker_id: UUID, blocked_id: UUID, now: datetime
) -> None:
    if blocked_id == blocker_id:
        raise InvalidInputError({"member_id": "must be another member's id"})
    is_blockable = is_visible_to(blocker_id) | is_blocked_by(blocker_id)
    if not await session.scalar(select(Member.id).where(Member.id == blocked_id, is_blockable)):
        raise MemberNotFoundError
    await session.execute(
        insert(Block)
        .values(blocker_id=blocker_id, blocked_id=blocked_id, created_at=now)
        .on_conflict_do_nothing()
    )


async def unblock_member(session: AsyncSession, blocker_id: UUID, blocked_id: UUID) -> None:
    await session.execute(
        delete(Block).where(Block.blocker_id == blocker_id, Block.blocked_id == blocked_id)
    )
