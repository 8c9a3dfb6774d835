from fastapi import APIRouter

from centroid.auth.dependencies import CurrentMember
from centroid.dependencies import Context, DatabaseSession
from centroid.models.points import ALL_TIME_PERIOD
from centroid.points import leaderboard, progress
from centroid.points.schemas import Leaderboard, LeaderboardPeriod, MemberProgress
from centroid.points.seasons import get_season

router = APIRouter(tags=["points"])


@router.get("/leaderboard")
async def get_leaderboard(
    viewer: CurrentMember,
    session: DatabaseSession,
    context: Context,
    period: LeaderboardPeriod = LeaderboardPeriod.SEASON,
) -> Leaderboard:
    season = get_season(context.clock.now(), context.settings.community_time_zone)
    return await leaderboard.get_leaderboard(
        session, viewer, season if period is LeaderboardPeriod.SEASON else ALL_TIME_PERIOD
    )


@router.get("/me/progress")
async def get_my_progress(viewer: CurrentMember, session: DatabaseSession) -> MemberProgress:
    return await progress.get_progress(session, viewer)
