from datetime import datetime

from sqlalchemy import bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.members.locking import lock_member
from centroid.members.me_schemas import Me, MeUpdate
from centroid.members.schemas import MemberDetails
from centroid.models.members import Member, generate_qr_token
from centroid.models.points import ALL_TIME_PERIOD, PointTotal

POINTS_LOOKUP = select(PointTotal.points).where(
    PointTotal.member_id == bindparam("member_id"), PointTotal.period == ALL_TIME_PERIOD
)


async def get_me(session: AsyncSession, member: Member) -> Me:
    points = await session.scalar(POINTS_LOOKUP, {"member_id": member.id})
    return Me(
        **vars(MemberDetails.model_validate(member)),
        email=member.email,
        qr_token=member.qr_token,
        points=points or 0,
        is_organizer=member.is_organizer,
        is_profile_complete=member.profile_completed_at is not None,
        hidden_from_lists=member.hidden_from_lists,
        reminders_enabled=member.reminders_enabled,
        news_enabled=member.news_enabled,
    )


async def update_me(session: AsyncSession, member: Member, changes: MeUpdate, now: datetime) -> Me:
    await lock_member(session, member.id)
    for field_name in changes.model_fields_set:
        setattr(member, field_name, getattr(changes, field_name))
    if member.name and member.profile_completed_at is None:
        member.profile_completed_at = now
    return await get_me(session, member)


async def rotate_qr_token(session: AsyncSession, member: Member) -> Me:
    await lock_member(session, member.id)
    member.qr_token = generate_qr_token()
    return await get_me(session, member)
