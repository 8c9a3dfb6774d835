"""Who may see whom. Every statement that returns members filters by one of these conditions.

`viewer_id` may be `VIEWER_ID`, so that a frequent statement can be built once, at import, and
executed with `{"viewer_id": ...}`.
"""

from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    CompoundSelect,
    Uuid,
    all_,
    and_,
    bindparam,
    func,
    or_,
    select,
    union_all,
)

from centroid.models.members import Block, Member, MemberStatus

ViewerId = UUID | BindParameter[UUID]

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid)


def select_block_partner_ids(viewer_id: ViewerId) -> CompoundSelect[UUID]:
    """Select the members whom the viewer blocked, and those who blocked the viewer."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == viewer_id).correlate(None),
        select(Block.blocker_id).where(Block.blocked_id == viewer_id).correlate(None),
    )


def is_visible_to(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Match active members with a profile and no block between them and the viewer."""
    return and_(
        Member.status == MemberStatus.ACTIVE,
        Member.profile_completed_at.is_not(None),
        # With NOT IN, the planner overrates this filter and sorts every member for one page.
        Member.id != all_(func.array(select_block_partner_ids(viewer_id).scalar_subquery())),
    )


def select_invisible_member_ids(viewer_id: ViewerId) -> CompoundSelect[UUID]:
    """Select the members with a profile who fail `is_visible_to`, for counts without a join."""
    suspended_ids = select(Member.id).where(Member.status == MemberStatus.SUSPENDED).correlate(None)
    return union_all(select_block_partner_ids(viewer_id), suspended_ids)


def is_listed_for(viewer_id: ViewerId) -> ColumnElement[bool]:
    """Match visible members who are not hidden from lists. A hidden member sees themself."""
    return and_(is_visible_to(viewer_id), or_(~Member.hidden_from_lists, Member.id == viewer_id))
