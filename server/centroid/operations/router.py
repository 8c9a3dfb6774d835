from fastapi import APIRouter, Depends
from sqlalchemy import select

from centroid.auth.dependencies import get_organizer
from centroid.dependencies import Context, DatabaseSession
from centroid.operations import status
from centroid.operations.schemas import CommunityConfig, Health, ServerStatus

router = APIRouter()


@router.get("/config", tags=["config"])
async def get_config(context: Context) -> CommunityConfig:
    settings = context.settings
    return CommunityConfig(
        community_name=settings.community_name,
        time_zone=settings.community_time_zone.key,
        contact_email=settings.contact_email,
        privacy_url=str(settings.privacy_url),
        conduct_url=str(settings.conduct_url),
        is_google_sign_in_enabled=context.id_token_verifier is not None,
    )


@router.get("/health", tags=["config"])
async def get_health(session: DatabaseSession) -> Health:
    await session.execute(select(1))
    return Health(status="ok")


@router.get("/organizer/status", tags=["organizer"], dependencies=[Depends(get_organizer)])
async def get_server_status(session: DatabaseSession, context: Context) -> ServerStatus:
    return await status.get_server_status(session, context.clock.now())
