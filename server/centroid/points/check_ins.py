from datetime import datetime
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Text, Uuid, bindparam, literal, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from centroid.core.database import NOW
from centroid.models.points import CheckIn, PointKind
from centroid.points.badges import grant_earned_badges
from centroid.points.ledger import build_ledger_insert
from centroid.points.seasons import get_season
from centroid.realtime.publishing import publish_points_change

CHECK_IN_POINTS = 10

EVENT_ID = bindparam("check_in_event_id", type_=Uuid)
FIRST_ID = bindparam("first_id", type_=Uuid)
SECOND_ID = bindparam("second_id", type_=Uuid)

# A multi-row VALUES clause would be compiled again on every execution.
NEW_CHECK_INS = (
    insert(CheckIn)
    .from_select(
        ["event_id", "member_id", "via_member_id", "created_at"],
        union_all(
            select(EVENT_ID, FIRST_ID, SECOND_ID, NOW), select(EVENT_ID, SECOND_ID, FIRST_ID, NOW)
        ),
    )
    .on_conflict_do_nothing()
    .returning(CheckIn.id, CheckIn.member_id, CheckIn.event_id)
    .cte("new_check_ins")
)
CHECK_IN_AND_AWARD = build_ledger_insert(
    select(
        NEW_CHECK_INS.c.member_id,
        NEW_CHECK_INS.c.event_id,
        literal(PointKind.CHECK_IN.value),
        NEW_CHECK_INS.c.id,
        literal(CHECK_IN_POINTS),
        bindparam("award_season", type_=Text),
    )
)


async def check_in_pair(
    session: AsyncSession,
    event_id: UUID,
    member_ids: tuple[UUID, UUID],
    now: datetime,
    community_time_zone: ZoneInfo,
) -> set[UUID]:
    """Check in two members, each via the other, and return those whose check-in is new."""
    # Inserting in id order keeps simultaneous mutual scans from deadlocking.
    first_id, second_id = sorted(member_ids)
    parameters = {
        "check_in_event_id": event_id,
        "first_id": first_id,
        "second_id": second_id,
        "award_season": get_season(now, community_time_zone),
        "now": now,
    }
    awarded_ids = set(await session.scalars(CHECK_IN_AND_AWARD, parameters))
    if awarded_ids:
        await grant_earned_badges(session, PointKind.CHECK_IN, awarded_ids, now)
        await publish_points_change(session, awarded_ids)
    return awarded_ids
